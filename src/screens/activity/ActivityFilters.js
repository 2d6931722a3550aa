import { RECORD_TYPE_VALUES } from '@redlane/common/api/generated/constants';
import { getNoonOfDate } from '@redlane/common/format/calendar';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { usePeople } from '@redlane/common/queries/users';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Chip } from '../../components/Chip';
import { ListToolbar } from '../../components/ListToolbar';
import { PickerSheet } from '../../components/PickerSheet';
import { useDevice } from '../../hooks/useRuntime';
import { useSearchText } from '../../hooks/useSearchText';
import { useTheme } from '../../theme/ThemeProvider';

export const NO_FILTERS = { actor: null, recordType: null, date: null };

function ActorPicker({ actor, onSelect, onClose }) {
  const { t } = useLocale();
  const search = useSearchText();
  const peopleQuery = usePeople({ q: search.q });
  const personOptions = (peopleQuery.data ?? []).map((person) => ({
    value: person.id,
    label: person.displayName,
    description: person.clientName,
    person,
  }));

  return (
    <PickerSheet
      title={t('activity.filters.actor')}
      options={[{ value: null, label: t('activity.filters.everyone'), person: null }, ...personOptions]}
      query={peopleQuery}
      search={search}
      selectedValue={actor?.id ?? null}
      onSelect={({ person }) => onSelect(person)}
      onClose={onClose}
    />
  );
}

function RecordTypePicker({ recordType, onSelect, onClose }) {
  const { t } = useLocale();
  const typeOptions = RECORD_TYPE_VALUES.map((value) => ({
    value,
    label: t(`activity.recordTypes.${value}`),
  }));

  return (
    <PickerSheet
      title={t('activity.filters.recordType')}
      options={[{ value: null, label: t('filters.all') }, ...typeOptions]}
      selectedValue={recordType}
      onSelect={({ value }) => onSelect(value)}
      onClose={onClose}
    />
  );
}

function DatePicker({ date, onSelect, onClose }) {
  const { t, getDate, timeZone } = useLocale();
  const { DateTimePicker } = useDevice();

  return (
    <DateTimePicker
      title={t('activity.filters.date')}
      mode="date"
      value={getNoonOfDate(date ?? getDate(), timeZone)}
      onConfirm={(instant) => onSelect(getDate(instant))}
      onCancel={onClose}
    />
  );
}

/** `filters` is shaped like NO_FILTERS; its `actor` is `{ id, displayName }`. */
export function ActivityFilters({ filters, onChange }) {
  const { t, formatRelativeDay } = useLocale();
  const { colors } = useTheme();
  const [openFilter, setOpenFilter] = useState(null);
  const { actor, recordType, date } = filters;
  const selectedLabels = {
    actor: actor?.displayName,
    recordType: recordType && t(`activity.recordTypes.${recordType}`),
    date: date && formatRelativeDay(date),
  };
  const pickerProps = {
    onClose: () => setOpenFilter(null),
    onSelect(value) {
      onChange({ ...filters, [openFilter]: value });
      setOpenFilter(null);
    },
  };

  return (
    <>
      <ListToolbar>
        <Chip
          label={t('filters.all')}
          isSelected={!actor && !recordType && !date}
          onPress={() => onChange(NO_FILTERS)}
        />
        {Object.entries(selectedLabels).map(([name, selectedLabel]) => (
          <Chip
            key={name}
            label={selectedLabel ?? t(`activity.filters.${name}`)}
            isSelected={Boolean(selectedLabel)}
            trailing={<ChevronDown size={14} color={selectedLabel ? colors.onSolid : colors.textSecondary} />}
            onPress={() => setOpenFilter(name)}
          />
        ))}
      </ListToolbar>
      {openFilter === 'actor' && <ActorPicker actor={actor} {...pickerProps} />}
      {openFilter === 'recordType' && <RecordTypePicker recordType={recordType} {...pickerProps} />}
      {openFilter === 'date' && <DatePicker date={date} {...pickerProps} />}
    </>
  );
}
