import { describeError } from '@redlane/common/format/errors';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Notice } from '../Notice';

/** Why a useFormSubmit failed, with Retry when another attempt can succeed. */
export function SubmitError({ submission: { submitError, submitForm } }) {
  const { t } = useLocale();
  if (!submitError) return null;

  return (
    <Notice
      isAnnounced
      tone="danger"
      message={describeError(t, submitError)}
      actionLabel={t('actions.retry')}
      onAction={submitError.isRetryable ? submitForm : undefined}
    />
  );
}
