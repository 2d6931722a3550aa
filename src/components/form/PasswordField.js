import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { spacing } from '@redlane/common/theme';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../IconButton';
import { TextField } from './TextField';

/** `isNew` lets the phone's password manager suggest a password instead of filling one in. */
export function PasswordField({ isNew, ...textFieldProps }) {
  const { t } = useLocale();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      icon={Lock}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'form.hidePassword' : 'form.showPassword')}
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        />
      }
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({ toggle: { marginRight: -spacing.md, marginVertical: -1 } });
