import { useLocale } from '../locales/LocaleProvider';
import { useCreateUser, useUpdateUser } from '../queries/users';
import { createUserFormSchema, getUserFormValues } from '../schemas/users';
import { useSchemaForm } from './useSchemaForm';

/** The form that edits `user`, or invites someone without it. `onSaved` gets the server's copy. */
export function useUserForm(user, { showSuccess, onSaved }) {
  const { t, language } = useLocale();
  const createMutation = useCreateUser();
  const updateMutation = useUpdateUser(user?.id);
  const schemaForm = useSchemaForm(createUserFormSchema, {
    ...getUserFormValues(user),
    ...(!user && { language }),
  });

  async function saveValues(values) {
    const savedUser = await (user ? updateMutation : createMutation).mutateAsync(values);
    const { displayName: name, email } = savedUser;
    showSuccess(t(user ? 'userForm.saved' : 'userForm.invited', { name, email }));
    await onSaved(savedUser);
  }

  return { schemaForm, saveValues };
}
