import { useLocale } from '../locales/LocaleProvider';
import { useChangePassword } from '../queries/account';
import { createChangePasswordFormSchema } from '../schemas/auth';
import { useSchemaForm } from './useSchemaForm';

export function useChangePasswordForm({ showSuccess, onClose }) {
  const { t } = useLocale();
  const passwordMutation = useChangePassword();
  const schemaForm = useSchemaForm(createChangePasswordFormSchema, { currentPassword: '', newPassword: '' });

  async function saveValues(values) {
    await passwordMutation.mutateAsync(values);
    showSuccess(t('settings.passwordChanged'));
    onClose();
  }

  return { schemaForm, saveValues };
}
