import Mail from 'lucide-react-native/icons/mail';
import { TextField } from './TextField';

export function EmailField(textFieldProps) {
  return (
    <TextField
      icon={Mail}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...textFieldProps}
    />
  );
}
