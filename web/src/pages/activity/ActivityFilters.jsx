import { Select, TextInput } from '@mantine/core';
import { RECORD_TYPE_VALUES } from '@redlane/common/api/generated/constants';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useState } from 'react';
import { PersonSelect } from '../../components/form/RecordSelect';

const ALL_RECORD_TYPES = 'all';

/** Reports only a whole date or none: a year passes through 0002 and 0020 while it is typed. */
function DateFilter({ value, onChange }) {
  const { t } = useLocale();
  const [typedDate, setTypedDate] = useState(null);

  function changeDate({ target }) {
    setTypedDate(target.value);
    if (target.validity.valid) onChange(target.value || null);
  }

  return (
    <TextInput
      type="date"
      w={160}
      min="2000-01-01"
      max="2199-12-31"
      aria-label={t('activity.filters.date')}
      value={typedDate ?? value ?? ''}
      onChange={changeDate}
      onBlur={() => setTypedDate(null)}
    />
  );
}

export function ActivityFilters({ filters, onChange }) {
  const { t } = useLocale();
  const recordTypeOptions = [
    { value: ALL_RECORD_TYPES, label: t('consoleActivity.allRecordTypes') },
    ...RECORD_TYPE_VALUES.map((value) => ({ value, label: t(`activity.recordTypes.${value}`) })),
  ];

  return (
    <>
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
      <DateFilter value={filters.date} onChange={(date) => onChange({ date })} />
    </>
  );
}
