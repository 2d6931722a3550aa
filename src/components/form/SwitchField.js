import { SwitchRow } from '../SwitchRow';
import { Field } from './Field';
import { useFormField } from './useFormField';

export function SwitchField({ name, label, description, isDisabled }) {
  const { value, setValue, errorMessage, containerRef } = useFormField(name);

  return (
    <Field ref={containerRef} errorMessage={errorMessage}>
      <SwitchRow
        label={label}
        description={description}
        value={value}
        onChange={setValue}
        isDisabled={isDisabled}
      />
    </Field>
  );
}
