import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { startOfMinute } from 'date-fns/startOfMinute';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useDevice } from '../../hooks/useRuntime';
import { Field } from './Field';
import { PickerButton } from './PickerButton';
import { useFormField } from './useFormField';

/** The value is an ISO time or null. It is shown and picked in the organization's time zone. */
export function DateTimeField({ name, label, isOptional, hint, onSelect }) {
  const { t, getDate, formatRelativeDay, formatTime } = useLocale();
  const { DateTimePicker } = useDevice();
  const { value, setValue, errorMessage, containerRef } = useFormField(name);
  const [pickerValue, setPickerValue] = useState(null);

  function confirmTime(instant) {
    const isoTime = startOfMinute(instant).toISOString();
    setPickerValue(null);
    setValue(isoTime);
    onSelect?.(isoTime);
  }

  return (
    <Field ref={containerRef} label={label} hint={hint} errorMessage={errorMessage}>
      <PickerButton
        label={label}
        text={value && formatRelativeDay(getDate(value))}
        emphasis={value && formatTime(value)}
        placeholder={t('form.notSet')}
        icon={Clock}
        isInvalid={Boolean(errorMessage)}
        onPress={() => setPickerValue(value ? new Date(value) : new Date())}
        onClear={isOptional ? () => setValue(null) : undefined}
      />
      {pickerValue && (
        <DateTimePicker
          title={label}
          mode="datetime"
          value={pickerValue}
          onConfirm={confirmTime}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </Field>
  );
}
