import { Alert } from 'react-native';

export const dialogs = {
  /** Resolves to true when the user confirms. Without `cancelLabel`, the dialog only informs. */
  requestConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive = false }) {
    return new Promise((resolve) => {
      const cancelButton = { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) };
      const confirmButton = {
        text: confirmLabel,
        style: isDestructive ? 'destructive' : 'default',
        onPress: () => resolve(true),
      };
      const buttons = cancelLabel ? [cancelButton, confirmButton] : [confirmButton];
      Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
    });
  },
};
