import { describeError } from '@redlane/common/format/errors';
import { joinDetails } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import Toast from 'react-native-toast-message';
import { announceMessage } from './useAnnouncement';
import { useDevice } from './useRuntime';

const PROBLEM_VISIBILITY_MS = 6000;

export function useToast() {
  const { t } = useLocale();
  const { haptics } = useDevice();

  function showSuccess(message, detail) {
    haptics.signalSuccess();
    announceMessage(joinDetails(message, detail));
    Toast.show({ type: 'success', text1: message, text2: detail });
  }

  function showWarning(message, detail) {
    haptics.signalError();
    announceMessage(joinDetails(message, detail));
    Toast.show({ type: 'warning', text1: message, text2: detail, visibilityTime: PROBLEM_VISIBILITY_MS });
  }

  const showError = (error) => showWarning(describeError(t, error));

  return { showSuccess, showWarning, showError };
}
