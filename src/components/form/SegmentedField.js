import { SegmentedControl } from '../SegmentedControl';
import { Field } from './Field';
import { useFormField } from './useFormField';

/** With `isLabelHidden`, only a screen reader gets the label. */
export function SegmentedField({ name, label, isLabelHidden, hint, options }) {
  const { value, setValue, errorMessage, containerRef } = useFormField(name);

  return (
    <Field ref={containerRef} label={isLabelHidden ? null : label} hint={hint} errorMessage={errorMessage}>
      <SegmentedControl label={label} options={options} value={value} onChange={setValue} />
    </Field>
  );
}
