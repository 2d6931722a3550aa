import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useProfile } from '@redlane/common/queries/profiles';
import Lock from 'lucide-react-native/icons/lock';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonFields } from '../../components/Skeleton';
import { PrivilegeToggles } from './PrivilegeToggles';
import { ProfileForm } from './ProfileForm';

function ExistingProfile({ profileId }) {
  const { t } = useLocale();
  const profileQuery = useProfile(profileId);

  function renderProfile(profile) {
    if (profile.canEdit) return <ProfileForm profile={profile} />;

    return (
      <Screen query={profileQuery}>
        <ScreenHeader title={profile.name} />
        <ScrollContent>
          <Notice tone="info" icon={Lock} message={t('profileForm.readOnly')} />
          <PrivilegeToggles privileges={profile.privileges} />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <QueryState query={profileQuery} skeleton={<SkeletonFields />}>
      {renderProfile}
    </QueryState>
  );
}

/** Opens `route.params.profileId`, or a new profile without it. */
export function ProfileFormScreen({ route }) {
  const profileId = route.params?.profileId;
  return profileId ? <ExistingProfile profileId={profileId} /> : <ProfileForm />;
}
