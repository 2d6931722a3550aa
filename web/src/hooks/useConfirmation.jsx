import { Text } from '@mantine/core';
import { modals } from '@mantine/modals';
import { useLocale } from '@redlane/common/locales/LocaleProvider';

// Above a form's own modal.
const CONFIRMATION_Z_INDEX = 400;

/** Returns a function that asks, names the consequence in `message`, and resolves to the user's answer. */
export function useConfirmation() {
  const { t } = useLocale();

  return function requestConfirmation({ title, message, confirmLabel, cancelLabel = t('actions.cancel') }) {
    return new Promise((resolve) => {
      modals.openConfirmModal({
        title,
        children: <Text size="md">{message}</Text>,
        labels: { confirm: confirmLabel, cancel: cancelLabel },
        withCloseButton: false,
        groupProps: { gap: 'sm', mt: 'xl' },
        zIndex: CONFIRMATION_Z_INDEX,
        onConfirm: () => resolve(true),
        // In a later task: otherwise the dialog below would act on the same Escape key event.
        onClose: () => setTimeout(() => resolve(false)),
      });
    });
  };
}
