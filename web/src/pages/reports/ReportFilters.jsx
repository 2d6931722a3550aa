import { Group, Select } from '@mantine/core';
import { REPORT_TYPE_VALUES } from '@redlane/common/api/generated/constants';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { FilterChips } from '../../components/FilterChips';
import { PersonSelect } from '../../components/form/RecordSelect';
import { SearchInput } from '../../components/SearchInput';
import { useAccount } from '../../hooks/useAccount';
import { DateFilter } from '../../components/DateFilter';

function AuthorFilter({ value, onChange }) {
  const { t } = useLocale();
  const { user, hasPrivilege } = useAccount();
  const inputProps = { w: 168, 'aria-label': t('reportList.filters.author'), value, onChange };
  const canListPeople = hasPrivilege('reservations.assign', 'reservations.viewAll', 'activity.view');

  if (!hasPrivilege('reports.viewAll', 'reports.review')) return null;
  if (canListPeople) return <PersonSelect emptyLabel={t('reportTable.allAuthors')} {...inputProps} />;
  return (
    <Select
      placeholder={t('reportTable.allAuthors')}
      data={[{ value: user.id, label: t('reportList.filters.mine') }]}
      {...inputProps}
    />
  );
}

export function ReportFilters({ filters, setFilters }) {
  const { t } = useLocale();

  return (
    <>
      <SearchInput
        placeholder={t('reportList.searchPlaceholder')}
        value={filters.q}
        onChange={(q) => setFilters({ q })}
      />
      <DateFilter value={filters.date} onChange={(date) => setFilters({ date })} />
      <AuthorFilter value={filters.authorId} onChange={(authorId) => setFilters({ authorId })} />
    </>
  );
}

export function ReportChips({ filters, setFilters }) {
  const { t } = useLocale();
  const typeOptions = [
    { value: null, label: t('filters.all') },
    ...REPORT_TYPE_VALUES.map((value) => ({ value, label: t(`reportList.types.${value}`) })),
  ];
  const approvalOptions = [
    { value: 'false', label: t('reportList.filters.notApproved') },
    { value: 'true', label: t('report.approved') },
  ];

  return (
    <Group justify="space-between" gap="sm">
      <FilterChips
        label={t('report.type')}
        options={typeOptions}
        value={filters.type}
        onChange={(type) => setFilters({ type })}
      />
      <FilterChips
        label={t('reportList.filters.approval')}
        options={approvalOptions}
        value={filters.approved}
        onChange={(approved) => setFilters({ approved: approved === filters.approved ? null : approved })}
      />
    </Group>
  );
}
