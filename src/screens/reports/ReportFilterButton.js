import { useLocale } from '@redlane/common/locales/LocaleProvider';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { DateField } from '../../components/form/DateField';
import { FormScrollView } from '../../components/form/FormScrollView';
import { SegmentedField } from '../../components/form/SegmentedField';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { useAccount } from '../../hooks/useAccount';
import { createStyles } from '../../theme/ThemeProvider';

export const NO_FILTERS = { authorId: null, approved: null, date: null };

function ReportFilterSheet({ filters, onApply, onClose }) {
  const { t } = useLocale();
  const { user, hasPrivilege } = useAccount();
  const form = useForm({ defaultValues: filters });
  const authorOptions = [
    { value: null, label: t('reportList.filters.everyone') },
    { value: user.id, label: t('reportList.filters.mine') },
  ];
  const approvalOptions = [
    { value: null, label: t('filters.all') },
    { value: false, label: t('reportList.filters.notApproved') },
    { value: true, label: t('report.approved') },
  ];
  const footer = (
    <>
      <Button label={t('reportList.filters.apply')} onPress={() => onApply(form.getValues())} />
      <Button variant="link" label={t('actions.clearFilters')} onPress={() => onApply(NO_FILTERS)} />
    </>
  );

  return (
    <Sheet title={t('filters.title')} onClose={onClose} footer={footer}>
      <FormScrollView form={form}>
        {hasPrivilege('reports.viewAll', 'reports.review') && (
          <SegmentedField name="authorId" label={t('reportList.filters.author')} options={authorOptions} />
        )}
        <SegmentedField name="approved" label={t('reportList.filters.approval')} options={approvalOptions} />
        <DateField
          name="date"
          label={t('reportList.filters.date')}
          placeholder={t('reportList.filters.anyDate')}
          isOptional
        />
      </FormScrollView>
    </Sheet>
  );
}

export function ReportFilterButton({ filters, onChange }) {
  const { t } = useLocale();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const count = Object.values(filters).filter((value) => value !== null).length;

  function applyFilters(nextFilters) {
    setIsOpen(false);
    onChange(nextFilters);
  }

  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        variant="outlined"
        label={count > 0 ? t('reportList.filters.active', { count }) : t('filters.title')}
        color={count > 0 ? 'onSolid' : 'text'}
        style={count > 0 && styles.active}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReportFilterSheet filters={filters} onApply={applyFilters} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  active: { backgroundColor: colors.slateRaised, borderColor: colors.slateRaised },
}));
