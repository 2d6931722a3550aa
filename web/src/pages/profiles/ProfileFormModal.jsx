import { useFormSubmit } from '@redlane/common/forms/useFormSubmit';
import { useProfileForm } from '@redlane/common/forms/useProfileForm';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Lock, Users } from 'lucide-react';
import { TextField } from '../../components/form/fields';
import { FormModal } from '../../components/form/FormModal';
import { Notice } from '../../components/Notice';
import { useAccount } from '../../hooks/useAccount';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { PrivilegesField } from './PrivilegesField';

function ImpactNotice({ profile: { isAdministrator, userCount }, isOwnProfile }) {
  const { t } = useLocale();
  if (isAdministrator) return <Notice tone="info" icon={Lock} message={t('profileForm.administrator')} />;

  return (
    <Notice
      tone={isOwnProfile ? 'warning' : 'info'}
      icon={Users}
      title={isOwnProfile && t('profileForm.ownProfile')}
      message={t(userCount > 0 ? 'profileForm.affected' : 'profileForm.unused', { count: userCount })}
    />
  );
}

/** Edits `profile`, or creates one without it. */
export function ProfileFormModal({ profile, onClose }) {
  const { t } = useLocale();
  const { refreshAccount } = useRuntime().session;
  const { showSuccess } = useToast();
  const isOwnProfile = useAccount().user.profileId === profile?.id;
  const { schemaForm, saveValues } = useProfileForm(profile, {
    isOwnProfile,
    refreshAccount,
    showSuccess,
    onClose,
  });
  const submission = useFormSubmit(schemaForm, saveValues);

  return (
    <FormModal
      size={profile?.isAdministrator ? 'md' : 'xl'}
      title={t(profile ? 'profileForm.editTitle' : 'profiles.add')}
      submission={submission}
      submitLabel={t(profile ? 'actions.save' : 'profileForm.create')}
      onClose={onClose}
    >
      <TextField name="name" label={t('profileForm.name')} autoComplete="off" data-autofocus />
      {profile && <ImpactNotice profile={profile} isOwnProfile={isOwnProfile} />}
      {!profile?.isAdministrator && <PrivilegesField />}
    </FormModal>
  );
}
