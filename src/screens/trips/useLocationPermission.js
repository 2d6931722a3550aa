import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useDevice } from '../../hooks/useRuntime';

/**
 * Returns a function that explains position sharing and then lets the system ask, only when the system would.
 * It resolves to false when the driver dismisses the explanation, and to true whatever they answer the system.
 */
export function useLocationPermission() {
  const { t } = useLocale();
  const { location, dialogs } = useDevice();

  return async function requestLocationPermission() {
    if ((await location.getAccess()) !== 'askable') return true;
    // Apple's guidelines allow one button here: the refusal belongs to the system's dialog.
    const shouldContinue = await dialogs.requestConfirmation({
      title: t('sharing.explanationTitle'),
      message: t('sharing.explanationMessage'),
      confirmLabel: t('sharing.continue'),
    });
    if (shouldContinue) await location.requestPermission();
    return shouldContinue;
  };
}
