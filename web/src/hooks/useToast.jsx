import { notifications } from '@mantine/notifications';
import { describeError } from '@redlane/common/format/errors';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Check, TriangleAlert } from 'lucide-react';

const PROBLEM_VISIBILITY_MS = 8000;

export function useToast() {
  const { t } = useLocale();
  const commonOptions = { withBorder: true, closeButtonProps: { 'aria-label': t('actions.close') } };

  function showSuccess(title, message = null) {
    notifications.show({ ...commonOptions, title, message, color: 'green', icon: <Check size={16} /> });
  }

  function showWarning(title, message = null) {
    notifications.show({
      ...commonOptions,
      title,
      message,
      icon: <TriangleAlert size={16} />,
      autoClose: PROBLEM_VISIBILITY_MS,
    });
  }

  const showError = (error) => showWarning(describeError(t, error));

  return { showSuccess, showWarning, showError };
}
