import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FilterButton, FilterSheet } from '../../components/FilterSheet';
import { DateField } from '../../components/form/DateField';
import { SegmentedField } from '../../components/form/SegmentedField';
import { useAccount } from '../../hooks/useAccount';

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

  return (
    <FilterSheet
      form={form}
      applyLabel={t('reportList.filters.apply')}
      onApply={onApply}
      onClear={() => onApply(NO_FILTERS)}
      onClose={onClose}
    >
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
    </FilterSheet>
  );
}

export function ReportFilterButton({ filters, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function applyFilters(nextFilters) {
    setIsOpen(false);
    onChange(nextFilters);
  }

  return (
    <>
      <FilterButton filters={filters} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ReportFilterSheet filters={filters} onApply={applyFilters} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
