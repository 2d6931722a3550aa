import { Group, Input, NumberInput, SegmentedControl, Select, Switch, Textarea } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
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
