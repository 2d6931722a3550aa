import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOffline } from '../../hooks/useRuntime';
import { Button } from '../Button';
import { FormLayout } from './FormLayout';
import { SubmitError } from './SubmitError';

/** A form that the server saves. `submission` comes from useFormSubmit. */
export function FormScreen({ submission, submitLabel, children }) {
  const { t } = useLocale();
  const isOffline = useIsOffline();
  useDiscardGuard(submission);

  const footer = (
    <>
      <SubmitError submission={submission} />
      <Button
        label={submitLabel}
        onPress={submission.submitForm}
        isBusy={submission.isSubmitting}
        isDisabled={isOffline}
      />
    </>
  );

  return (
    <FormLayout form={submission.form} footer={footer} offlineMessage={t('form.needsConnection')}>
      {children}
    </FormLayout>
  );
}
