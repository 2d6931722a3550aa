import {
  Group,
  Input,
  NumberInput,
  SegmentedControl,
  Select,
  Switch,
  Textarea,
  TextInput,
} from '@mantine/core';
import { parseLocalDateTime } from '@redlane/common/format/calendar';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useState } from 'react';
import { useInputProps } from './textFields';

export { PasswordField, TextField, useInputProps } from './textFields';

// Each field reads its value and error from the surrounding Form. Other props go to the Mantine input.

/** Fields side by side, in equal columns. */
export function FieldRow({ children }) {
  return (
    <Group grow gap="md" align="flex-start" wrap="nowrap">
      {children}
    </Group>
  );
}

export function MultilineField({ name, ...props }) {
  return <Textarea autosize minRows={2} maxRows={12} {...useInputProps(name, props)} />;
}

/** The value is a number, and stays within `min` and `max`. */
export function CountField({ name, ...props }) {
  const inputProps = useInputProps(name, props);
  return (
    <NumberInput
      allowDecimal={false}
      {...inputProps}
      onBlur={() => inputProps.value === '' && inputProps.onChange(props.min)}
    />
  );
}

/** `options` are `{ value, label }`. The value is null when nothing is chosen. */
export function SelectField({ name, options, ...props }) {
  const { t } = useLocale();
  return (
    <Select
      data={options}
      allowDeselect={false}
      placeholder={t('form.choose')}
      nothingFoundMessage={t('states.noMatchTitle')}
      {...useInputProps(name, props)}
    />
  );
}

export function SegmentedField({ name, options, ...props }) {
  const { value, onChange, label, error, description } = useInputProps(name, props);
  return (
    <Input.Wrapper label={label} labelElement="div" error={error} description={description}>
      <SegmentedControl fullWidth aria-label={props.label} data={options} value={value} onChange={onChange} />
    </Input.Wrapper>
  );
}

export function SwitchField({ name, ...props }) {
  const { value, ...inputProps } = useInputProps(name, props);
  return <Switch checked={value} {...inputProps} />;
}

/** The value is a calendar date (YYYY-MM-DD) or null. */
export function DateField({ name, ...props }) {
  const { value, onChange, ...inputProps } = useInputProps(name, props);
  return (
    <TextInput
      type="date"
      max="2199-12-31"
      {...inputProps}
      value={value ?? ''}
      onChange={({ target }) => onChange(target.value || null)}
    />
  );
}

/** The value is an ISO time or null. It is shown and typed in the organization's time zone. */
export function DateTimeField({ name, onValueChange, ...props }) {
  const { timeZone, formatInstant } = useLocale();
  const { value, onChange, ...inputProps } = useInputProps(name, props);
  // A year is typed through 0002, 0020 and 0202, which must stay in the input without becoming the value.
  const [incompleteText, setIncompleteText] = useState('');

  function changeTime({ target }) {
    const isComplete = target.value !== '' && target.validity.valid;
    const isoTime = isComplete ? parseLocalDateTime(target.value, timeZone).toISOString() : null;
    setIncompleteText(isComplete ? '' : target.value);
    onChange(isoTime);
    onValueChange?.(isoTime);
  }

  return (
    <TextInput
      type="datetime-local"
      min="2000-01-01T00:00"
      max="2199-12-31T23:59"
      {...inputProps}
      value={value ? formatInstant(value, "yyyy-MM-dd'T'HH:mm") : incompleteText}
      onChange={changeTime}
    />
  );
}
