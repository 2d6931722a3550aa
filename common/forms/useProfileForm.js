import { useLocale } from '../locales/LocaleProvider';
import { useCreateProfile, useUpdateProfile } from '../queries/profiles';
import { createProfileFormSchema, getProfileFormValues } from '../schemas/profiles';
import { useRecordForm } from './useRecordForm';

/** The form that edits `profile`, or creates one without it. */
export function useProfileForm(profile, { isOwnProfile, refreshAccount, showSuccess, onClose }) {
  const { t } = useLocale();
  const createMutation = useCreateProfile();
  const updateMutation = useUpdateProfile(profile?.id);
  const schemaForm = useRecordForm(createProfileFormSchema, getProfileFormValues, profile);

  async function saveValues(values) {
    const { name } = await (profile ? updateMutation : createMutation).mutateAsync(values);
    showSuccess(t(profile ? 'profileForm.saved' : 'profileForm.created', { name }));
    onClose();
    if (isOwnProfile) await refreshAccount();
  }

  return { schemaForm, saveValues };
}
