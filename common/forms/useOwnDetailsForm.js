import { useLocale } from '../locales/LocaleProvider';
import { useUpdateAccount } from '../queries/account';
import { createOwnDetailsFormSchema, getOwnDetailsFormValues } from '../schemas/auth';
import { useSchemaForm } from './useSchemaForm';

/** The form with which the signed-in `user` changes their name and phone number. */
export function useOwnDetailsForm(user, { refreshAccount, showSuccess, onClose }) {
  const { t } = useLocale();
  const updateMutation = useUpdateAccount();
  const schemaForm = useSchemaForm(createOwnDetailsFormSchema, getOwnDetailsFormValues(user));

  async function saveValues(values) {
    await updateMutation.mutateAsync(values);
    await refreshAccount();
    showSuccess(t('settings.ownDetailsSaved'));
    onClose();
  }

  return { schemaForm, saveValues };
}
