import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useDevice } from './useRuntime';
import { useToast } from './useToast';

/** Returns the function that calls a number. On a device that cannot call, it shows the number. */
export function usePhoneCall() {
  const { t } = useLocale();
  const { links } = useDevice();
  const { showWarning } = useToast();

  return (phoneNumber) =>
    links.callPhone(phoneNumber).catch(() => showWarning(t('states.callFailed'), phoneNumber));
}
