import { joinDetails } from '@redlane/common/format/names';
import { formatTimeZone } from '@redlane/common/format/timeZones';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import Building2 from 'lucide-react-native/icons/building-2';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserPen from 'lucide-react-native/icons/user-pen';
import { Card, CardSection } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useDevice } from '../../hooks/useRuntime';
import { EmailSettingCard } from '../notifications/EmailSettingCard';
import { ReminderSettingsCard } from '../reminders/ReminderSettingsCard';
import { UserSummary } from '../users/UserSummary';
import { PreferencesCard } from './PreferencesCard';
import { SignOutButton } from './SignOutButton';
import { SyncCard } from './SyncCard';

function AboutCard() {
  const { t } = useLocale();
  const { appVersion } = useDevice();

  return (
    <Card>
      <CardSection>
        <Row isSpread>
          <Text weight="semibold">{t('appName')}</Text>
          <Text color="textSecondary" isTabular selectable>
            {t('settings.version')} {appVersion}
          </Text>
        </Row>
        <Text variant="caption" color="textTertiary">
          {t('settings.credits')}
        </Text>
      </CardSection>
    </Card>
  );
}

export function SettingsScreen({ navigation }) {
  const { t } = useLocale();
  const { user, organization, hasPrivilege } = useAccount();

  return (
    <Screen>
      <ScrollContent>
        <Card>
          <UserSummary user={user} />
          <ListRow
            leading={<IconTile icon={UserPen} />}
            title={t('settings.ownDetails')}
            subtitle={user.phone}
            onPress={() => navigation.navigate('OwnDetails')}
          />
          <ListRow
            leading={<IconTile icon={KeyRound} />}
            title={t('settings.changePassword')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <ListRow
            leading={<IconTile icon={Building2} />}
            title={t('settings.organization')}
            subtitle={joinDetails(organization.name, formatTimeZone(organization.timeZone))}
            onPress={
              hasPrivilege('organization.manage')
                ? () => navigation.navigate('OrganizationSettings')
                : undefined
            }
          />
        </Card>
        <SectionHeader title={t('notifications.title')} />
        <EmailSettingCard />
        {user.isDriver && <ReminderSettingsCard />}
        <SectionHeader title={t('settings.sections.phone')} />
        <SyncCard />
        <PreferencesCard />
        <SectionHeader title={t('settings.sections.about')} />
        <AboutCard />
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
