import { useLocale } from '@redlane/common/locales/LocaleProvider';
import Phone from 'lucide-react-native/icons/phone';
import { TextField } from './TextField';

export function PhoneField(textFieldProps) {
  const { t } = useLocale();
  return (
    <TextField
      name="phone"
      label={t('user.phone')}
      isOptional
      icon={Phone}
      inputMode="tel"
      {...textFieldProps}
    />
  );
}
