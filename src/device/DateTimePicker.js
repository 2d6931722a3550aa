import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { useTheme } from '../theme/ThemeProvider';

function IosDateTimePicker({ title, mode, value, onConfirm, onCancel }) {
  const { t, language, timeZone } = useLocale();
  const { colors, isDark } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('actions.done')} onPress={() => onConfirm(selectedValue)} />}
    >
      <ScrollView alwaysBounceVertical={false}>
        <NativeDateTimePicker
          mode={mode}
          display="inline"
          value={selectedValue}
          onValueChange={(_, newValue) => setSelectedValue(newValue)}
          timeZoneName={timeZone}
          locale={language === 'fr' ? 'fr-FR' : 'en-GB'}
          accentColor={colors.primary}
          themeVariant={isDark ? 'dark' : 'light'}
          style={styles.iosPicker}
        />
      </ScrollView>
    </Sheet>
  );
}

/** Android has no combined dialog, so `datetime` asks for the date and then for the time. */
function AndroidDateTimePicker({ mode, value, onConfirm, onCancel }) {
  const { timeZone } = useLocale();
  const [step, setStep] = useState({ mode: 'date', value });

  const handleDismiss = useEffectEvent(() => onCancel());
  const handleValueChange = useEffectEvent((newValue) => {
    if (mode === 'datetime' && step.mode === 'date') setStep({ mode: 'time', value: newValue });
    else onConfirm(newValue);
  });

  // The library's component opens the dialog again on every render, which resets the user's selection.
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...step,
      timeZoneName: timeZone,
      is24Hour: true,
      onValueChange: (_, newValue) => handleValueChange(newValue),
      onDismiss: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(step.mode);
    };
  }, [step, timeZone]);

  return null;
}

/** Open while mounted. `mode` is 'date' or 'datetime'; `value` is a Date, shown in the organization's zone. */
export const DateTimePicker = Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;

const styles = StyleSheet.create({ iosPicker: { alignSelf: 'center' } });
