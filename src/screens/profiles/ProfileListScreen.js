import { summarizePrivileges } from '@redlane/common/format/privileges';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useProfiles } from '@redlane/common/queries/profiles';
import { spacing } from '@redlane/common/theme';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { HeaderButton } from '../../components/HeaderButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRowCards } from '../../components/Skeleton';
import { Text } from '../../components/Text';

function ProfileCard({ profile, onPress }) {
  const { t } = useLocale();
  const editableIcon = profile.isAdministrator ? ShieldCheck : Shield;

  return (
    <Card>
      <ListRow
        leading={profile.canEdit ? <IconTile icon={editableIcon} tone="accent" /> : <IconTile icon={Lock} />}
        title={profile.name}
        subtitle={summarizePrivileges(t, profile)}
        trailing={<Badge label={t('profiles.userCount', { count: profile.userCount })} />}
        onPress={onPress}
      />
    </Card>
  );
}

/** It has no empty state: the Administrator profile cannot be deleted. */
export function ProfileListScreen({ navigation }) {
  const { t } = useLocale();
  const profilesQuery = useProfiles();

  return (
    <Screen query={profilesQuery}>
      <ScreenHeader
        right={
          <HeaderButton
            icon={Plus}
            label={t('actions.new')}
            accessibilityLabel={t('profiles.add')}
            onPress={() => navigation.navigate('ProfileForm')}
          />
        }
      />
      <PagedList
        query={profilesQuery}
        header={
          <Text color="textSecondary" style={styles.introduction}>
            {t('profiles.introduction')}
          </Text>
        }
        skeleton={<SkeletonRowCards />}
        renderItem={({ item }) => (
          <ProfileCard
            profile={item}
            onPress={() => navigation.navigate('ProfileForm', { profileId: item.id })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { paddingVertical: spacing.xs } });
