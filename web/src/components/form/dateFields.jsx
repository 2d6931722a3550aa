import { Group } from '@mantine/core';
import { TimePicker } from '@mantine/dates';
import { parseLocalDateTime } from '@redlane/common/format/calendar';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useState } from 'react';
import { DateInput } from './dateInputs';
import { useInputProps } from './textFields';

/** The value is a calendar date (YYYY-MM-DD) or null. */
export function DateField({ name, ...props }) {
  const { value, ...inputProps } = useInputProps(name, props);
  return <DateInput {...inputProps} value={value ?? null} />;
}

/** The value is an ISO time or null. It is shown and typed in the organization's time zone. */
export function DateTimeField({ name, onValueChange, ...props }) {
  const { t, timeZone, getDate, formatTime } = useLocale();
  const { value, onChange, ...inputProps } = useInputProps(name, props);
  // One part stays in its input while the other is being typed and the value is null.
  const [draft, setDraft] = useState({ date: null, time: '' });
  const { date, time } = value ? { date: getDate(value), time: formatTime(value) } : draft;

  function changeParts(parts) {
    const isComplete = parts.date && parts.time;
    const isoTime = isComplete
      ? parseLocalDateTime(`${parts.date}T${parts.time}`, timeZone).toISOString()
      : null;
    setDraft(parts);
    onChange(isoTime);
    onValueChange?.(isoTime);
  }

  function changeDate(newDate) {
    changeParts({ date: newDate, time: newDate && !time ? formatTime(Date.now()) : time });
  }

  function renderInputs(dateInput) {
    return (
      <Group gap="xs" wrap="nowrap">
        {dateInput}
        <TimePicker
          flex="none"
          hoursInputLabel={t('calendar.hours', { label: props.label })}
          minutesInputLabel={t('calendar.minutes', { label: props.label })}
          error={Boolean(inputProps.error)}
          value={time}
          onChange={(newTime) => changeParts({ date, time: newTime })}
        />
      </Group>
    );
  }

  return (
    <DateInput
      {...inputProps}
      styles={{ wrapper: { flex: 1 } }}
      inputContainer={renderInputs}
      value={date}
      onChange={changeDate}
    />
  );
}
