import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useFormState } from 'react-hook-form';
import { useDevice } from './useRuntime';

/** Asks before the close button, the back gesture or Android's back button discards unsaved input. */
export function useDiscardGuard({ form, isSubmittingRef }) {
  const { t } = useLocale();
  const { dialogs } = useDevice();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });

  function confirmDiscard() {
    return dialogs.requestConfirmation({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSubmittingRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}

/** Returns the function that closes a guarded form at once, for when its record is gone. */
export function useCloseWithoutConfirmation({ isSubmittingRef }) {
  const navigation = useNavigation();

  return function closeForm() {
    isSubmittingRef.current = true;
    // The user may have left during the request, and goBack closes whichever screen is on top.
    if (navigation.isFocused()) navigation.goBack();
  };
}
