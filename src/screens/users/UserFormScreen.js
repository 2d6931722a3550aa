import { LANGUAGE_VALUES } from '@redlane/common/api/generated/constants';
import { useUserForm } from '@redlane/common/forms/useUserForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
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

/** Returns the function that leaves the form after a save. `user` is missing for an invite. */
function useSavedUserHandler(navigation, user) {
  const { session } = useRuntime();
  const ownUserId = useAccount().user.id;
  const openAffectedTrips = useOpenAffectedTrips();

  return async function handleSavedUser({ id, isDriver }) {
    if (!user) return navigation.replace('UserDetail', { userId: id });

    navigation.goBack();
    if (id === ownUserId) await session.refreshAccount();
    if (user.isDriver && !isDriver) await openAffectedTrips({ driverId: id });
  };
}

/** Edits `route.params.user`, or invites someone without it. */
export function UserFormScreen({ navigation, route }) {
  const user = route.params?.user;
  const { t } = useLocale();
  const onSaved = useSavedUserHandler(navigation, user);
  const { schemaForm, saveValues } = useUserForm(user, { ...useToast(), onSaved });
  const submission = useFormSubmit(schemaForm, saveValues);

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
