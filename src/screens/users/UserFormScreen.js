import { LANGUAGE_VALUES } from '@redlane/common/api/generated/constants';
import { useSchemaForm } from '@redlane/common/forms/useSchemaForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useCreateUser, useUpdateUser } from '@redlane/common/queries/users';
import { createUserFormSchema, getUserFormValues } from '@redlane/common/schemas/users';
import User from 'lucide-react-native/icons/user';
import { EmailField } from '../../components/form/EmailField';
import { FormScreen } from '../../components/form/FormScreen';
import { PhoneField } from '../../components/form/PhoneField';
import { SegmentedField } from '../../components/form/SegmentedField';
import { TextField } from '../../components/form/TextField';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAccount } from '../../hooks/useAccount';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { useOpenAffectedTrips } from '../fleet/useOpenAffectedTrips';
import { AccessFields } from './AccessFields';

function useSaveUser(navigation, user) {
  const { t } = useLocale();
  const { session } = useRuntime();
  const { showSuccess } = useToast();
  const ownUserId = useAccount().user.id;
  const openAffectedTrips = useOpenAffectedTrips();
  const createMutation = useCreateUser();
  const updateMutation = useUpdateUser(user?.id);

  async function inviteUser(values) {
    const { id, email } = await createMutation.mutateAsync(values);
    showSuccess(t('userForm.invited', { email }));
    navigation.replace('UserDetail', { userId: id });
  }

  async function editUser(values) {
    const { displayName, isDriver } = await updateMutation.mutateAsync(values);
    showSuccess(t('userForm.saved', { name: displayName }));
    navigation.goBack();
    if (user.id === ownUserId) await session.refreshAccount();
    if (user.isDriver && !isDriver) await openAffectedTrips({ driverId: user.id });
  }

  return user ? editUser : inviteUser;
}

/** Edits `route.params.user`, or invites someone without it. */
export function UserFormScreen({ navigation, route }) {
  const user = route.params?.user;
  const { t, language } = useLocale();
  const schemaForm = useSchemaForm(createUserFormSchema, {
    ...getUserFormValues(user),
    ...(!user && { language }),
  });
  const submission = useFormSubmit(schemaForm, useSaveUser(navigation, user));

  // Autofill is off, because it would offer the administrator's own name, address and number.
  return (
    <FormScreen submission={submission} submitLabel={t(user ? 'actions.save' : 'userForm.submitInvite')}>
      {user && <ScreenHeader title={t('userForm.editTitle')} />}
      <TextField
        name="displayName"
        label={t('user.displayName')}
        icon={User}
        autoComplete="off"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <EmailField name="email" label={t('user.email')} autoComplete="off" />
      <PhoneField autoComplete="off" />
      <AccessFields user={user} />
      {!user && (
        <SegmentedField
          name="language"
          label={t('userForm.language')}
          options={LANGUAGE_VALUES.map((value) => ({ value, label: t(`languages.${value}`) }))}
        />
      )}
    </FormScreen>
  );
}
