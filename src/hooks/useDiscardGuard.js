import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useFormState } from 'react-hook-form';
import { useDevice } from './useRuntime';

/** Returns the function that asks whether to discard typed input, and resolves to the answer. */
export function useDiscardConfirmation() {
  const { t } = useLocale();
  const { dialogs } = useDevice();

  return function confirmDiscard(title = t('form.discardTitle')) {
    return dialogs.requestConfirmation({
      title,
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
      isDestructive: true,
    });
  };
}

/** The close button and iOS's back gesture dispatch POP, and Android's back button an action without `source`. */
function isUserDismissal({ type, source }) {
  return type === 'POP' || source === undefined;
}

/**
 * Asks before the close button, the back gesture or Android's back button discards unsaved input.
 * During a save they do nothing: its failure would go unseen, and its `goBack` would close the screen below.
 */
export function useDiscardGuard({ form, isSubmitting, isSubmittingRef }) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const { isDirty } = useFormState({ control: form.control });

  usePreventRemove(isDirty || isSubmitting, async ({ data: { action } }) => {
    const canLeave = isSubmittingRef.current ? !isUserDismissal(action) : await confirmDiscard();
    if (canLeave) navigation.dispatch(action);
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
