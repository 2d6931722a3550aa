import { summarizePrivileges } from '@redlane/common/format/privileges';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useProfiles } from '@redlane/common/queries/profiles';
import { useAccount } from '../../hooks/useAccount';
import { RecordSelect } from './RecordSelect';

function useGrantableProfiles(filters, options) {
  const { hasPrivilege } = useAccount();
  const profilesQuery = useProfiles(filters, options);
  const isGrantable = ({ privileges }) => privileges.every((privilege) => hasPrivilege(privilege));
  return { ...profilesQuery, data: profilesQuery.data?.filter(isGrantable) };
}

/** Offers the profiles whose privileges the user holds. */
export function ProfileSelect(props) {
  const { t } = useLocale();
  const describeProfile = (profile) => ({
    label: profile.name,
    description: summarizePrivileges(t, profile),
  });
  return <RecordSelect useRecords={useGrantableProfiles} describeRecord={describeProfile} {...props} />;
}
