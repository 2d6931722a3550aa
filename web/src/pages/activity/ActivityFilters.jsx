import { Select } from '@mantine/core';
import { RECORD_TYPE_VALUES } from '@redlane/common/api/generated/constants';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { PersonSelect } from '../../components/form/RecordSelect';
import { DateFilter } from '../../components/DateFilter';

const ALL_RECORD_TYPES = 'all';

export function ActivityFilters({ filters, onChange }) {
  const { t } = useLocale();
  const recordTypeOptions = [
    { value: ALL_RECORD_TYPES, label: t('consoleActivity.allRecordTypes') },
    ...RECORD_TYPE_VALUES.map((value) => ({ value, label: t(`activity.recordTypes.${value}`) })),
  ];

  return (
    <>
      <DateFilter value={filters.date} onChange={(date) => onChange({ date })} />
      <PersonSelect
        w={200}
        aria-label={t('activity.filters.actor')}
        emptyLabel={t('activity.filters.everyone')}
        value={filters.actorId}
        onChange={(actorId) => onChange({ actorId })}
      />
      <Select
        w={200}
        aria-label={t('activity.filters.recordType')}
        data={recordTypeOptions}
        allowDeselect={false}
        checkIconPosition="right"
        maxDropdownHeight={360}
        value={filters.recordType ?? ALL_RECORD_TYPES}
        onChange={(value) => onChange({ recordType: value === ALL_RECORD_TYPES ? null : value })}
      />
    </>
  );
}
