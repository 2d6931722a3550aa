import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useToast } from './useToast';

/** Returns a function that copies a link. The caller also shows the link, because a browser may refuse. */
export function useCopyLink(successMessage) {
  const { t } = useLocale();
  const { showSuccess, showWarning } = useToast();

  return async function copyLink(url) {
    try {
      await navigator.clipboard.writeText(url);
      showSuccess(successMessage);
    } catch {
      showWarning(t('consoleUsers.copyFailed'));
    }
  };
}
