import { getNoonOfDate } from '@redlane/common/format/calendar';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useDevice } from '../../hooks/useRuntime';
import { Field } from './Field';
import { PickerButton } from './PickerButton';
import { useFormField } from './useFormField';

/** The value is a calendar date (YYYY-MM-DD) or null. */
export function DateField({ name, label, isOptional, hint, placeholder }) {
  const { t, timeZone, getDate, formatDate } = useLocale();
  const { DateTimePicker } = useDevice();
  const { value, setValue, errorMessage, containerRef } = useFormField(name);
  const [isOpen, setIsOpen] = useState(false);

  function confirmDate(instant) {
    setIsOpen(false);
    setValue(getDate(instant));
  }

  return (
    <Field ref={containerRef} label={label} hint={hint} errorMessage={errorMessage}>
      <PickerButton
        label={label}
        text={value && formatDate(value)}
        placeholder={placeholder ?? t('form.notSet')}
        icon={Calendar}
        isInvalid={Boolean(errorMessage)}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => setValue(null) : undefined}
      />
      {isOpen && (
        <DateTimePicker
          title={label}
          mode="date"
          value={getNoonOfDate(value ?? getDate(), timeZone)}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
