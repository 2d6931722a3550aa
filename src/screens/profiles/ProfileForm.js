import { useNavigation } from '@react-navigation/native';
import { useProfileForm } from '@redlane/common/forms/useProfileForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useController } from 'react-hook-form';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAccount } from '../../hooks/useAccount';
import { useCloseWithoutConfirmation } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { DeleteProfileButton } from './DeleteProfileButton';
import { PrivilegeToggles } from './PrivilegeToggles';

function ImpactNotice({ profile, isOwnProfile }) {
  const { t } = useLocale();
  const count = profile.userCount;
  if (profile.isAdministrator)
    return <Notice tone="info" icon={Lock} message={t('profileForm.administrator')} />;

  return (
    <Notice
      tone={isOwnProfile ? 'warning' : 'info'}
      icon={Users}
      title={isOwnProfile && t('profileForm.ownProfile')}
      message={count > 0 ? t('profileForm.affected', { count }) : t('profileForm.unused')}
    />
  );
}

function PrivilegesField({ isReadOnly }) {
  const { field } = useController({ name: 'privileges' });
  return <PrivilegeToggles privileges={field.value} onChange={isReadOnly ? undefined : field.onChange} />;
}

/** Edits `profile`, or creates one without it. */
export function ProfileForm({ profile }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { refreshAccount } = useRuntime().session;
  const isOwnProfile = useAccount().user.profileId === profile?.id;
  const { schemaForm, saveValues } = useProfileForm(profile, {
    ...useToast(),
    isOwnProfile,
    refreshAccount,
    onClose: navigation.goBack,
  });
  const submission = useFormSubmit(schemaForm, saveValues);
  const closeForm = useCloseWithoutConfirmation(submission);

  return (
    <FormScreen submission={submission} submitLabel={t(profile ? 'actions.save' : 'profileForm.create')}>
      <ScreenHeader title={t(profile ? 'profileForm.editTitle' : 'profiles.add')} />
      <TextField name="name" label={t('profileForm.name')} />
      {profile && <ImpactNotice profile={profile} isOwnProfile={isOwnProfile} />}
      <PrivilegesField isReadOnly={profile?.isAdministrator} />
      {profile && !profile.isAdministrator && <DeleteProfileButton profile={profile} onDeleted={closeForm} />}
    </FormScreen>
  );
}
