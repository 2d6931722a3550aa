import { useState } from 'react';
import { PickerSheet } from '../PickerSheet';
import { Field } from './Field';
import { PickerButton } from './PickerButton';
import { useFormField } from './useFormField';

/**
 * A choice from a PickerSheet, to which `options`, `query` and `search` go.
 * `initialLabel` names the form's first value when `options` may not hold it.
 */
export function SelectField({
  name,
  label,
  isOptional,
  hint,
  placeholder,
  initialLabel,
  isDisabled,
  onSelect,
  options,
  query,
  search,
}) {
  const { value, setValue, errorMessage, containerRef } = useFormField(name);
  const [isOpen, setIsOpen] = useState(false);
  const [lastChoice, setLastChoice] = useState({ value, label: initialLabel });
  const selectedOption = [...options, lastChoice].find((option) => option.value === value);

  function closePicker() {
    setIsOpen(false);
    search?.setText('');
  }

  function selectOption(option) {
    setLastChoice(option);
    setValue(option.value);
    onSelect?.(option);
    closePicker();
  }

  return (
    <Field ref={containerRef} label={label} isOptional={isOptional} hint={hint} errorMessage={errorMessage}>
      <PickerButton
        label={label}
        text={selectedOption?.label}
        placeholder={placeholder}
        isInvalid={Boolean(errorMessage)}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          options={options}
          query={query}
          search={search}
          selectedValue={value}
          onSelect={selectOption}
          onClose={closePicker}
        />
      )}
    </Field>
  );
}
