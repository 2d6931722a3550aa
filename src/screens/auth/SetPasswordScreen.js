import { useSchemaForm } from '@redlane/common/forms/useSchemaForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useSetPassword } from '@redlane/common/queries/account';
import { createSetPasswordFormSchema } from '@redlane/common/schemas/auth';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { FormIntroduction } from '../../components/form/FormIntroduction';
import { FormScreen } from '../../components/form/FormScreen';
import { NewPasswordField } from '../../components/form/NewPasswordField';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRuntime } from '../../hooks/useRuntime';

/** `route.params.codeKind`, 'invite' or 'reset', only chooses the texts: either code is accepted. */
export function SetPasswordScreen({ route }) {
  const { codeKind, recipientEmail } = route.params;
  const { t } = useLocale();
  const { session } = useRuntime();
  const passwordMutation = useSetPassword();
  const schemaForm = useSchemaForm(createSetPasswordFormSchema, { code: '', password: '' });
  const submission = useFormSubmit(schemaForm, async (values) => {
    // The code works once, so a retry after a failed start of the session reuses its token.
    const { token } = passwordMutation.data ?? (await passwordMutation.mutateAsync(values));
    await session.start(token);
  });

  return (
    <FormScreen submission={submission} submitLabel={t(`setPassword.${codeKind}.submit`)}>
      <ScreenHeader title={t(`setPassword.${codeKind}.title`)} />
      {recipientEmail && (
        <Notice
          tone="success"
          icon={MailCheck}
          title={t('forgotPassword.sentTitle')}
          message={t('forgotPassword.sentMessage', { email: recipientEmail })}
        />
      )}
      <FormIntroduction text={t(`setPassword.${codeKind}.introduction`)} />
      <TextField
        name="code"
        label={t('setPassword.code')}
        hint={t('setPassword.codeHint')}
        placeholder="XXXX-XXXX-XXXX-XXXX"
        icon={KeyRound}
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => schemaForm.form.setFocus('password')}
      />
      <NewPasswordField name="password" label={t('setPassword.password')} onSubmit={submission.submitForm} />
    </FormScreen>
  );
}
