import { useNavigation } from '@react-navigation/native';
import { getUserBadgeStatus } from '@redlane/common/format/users';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useUser } from '@redlane/common/queries/users';
import { STATUS_TONES } from '@redlane/common/theme';
import Logs from 'lucide-react-native/icons/logs';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import UserX from 'lucide-react-native/icons/user-x';
import { Card, CardSection } from '../../components/Card';
import { CardAction, CardActions } from '../../components/CardActions';
import { DetailRow } from '../../components/DetailRow';
import { HeaderButton } from '../../components/HeaderButton';
import { Notice } from '../../components/Notice';
import { QueryErrorNotice } from '../../components/QueryError';
import { QueryState } from '../../components/QueryState';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonCards, SkeletonRowCards } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { useIsOffline } from '../../hooks/useRuntime';
import { ActivationButton } from './ActivationButton';
import { InviteCard } from './InviteCard';
import { UserSummary } from './UserSummary';

function IdentityCard({ user }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const callPhone = usePhoneCall();
  const canViewActivity = useAccount().hasPrivilege('activity.view');

  function navigateToActivity() {
    navigation.push('Activity', { actor: { id: user.id, displayName: user.displayName } });
  }

  return (
    <Card>
      <UserSummary user={user} />
      {Boolean(user.phone || canViewActivity) && (
        <CardActions>
          {user.phone && (
            <CardAction icon={Phone} label={t('userDetail.call')} onPress={() => callPhone(user.phone)} />
          )}
          {canViewActivity && (
            <CardAction icon={Logs} label={t('activity.title')} onPress={navigateToActivity} />
          )}
        </CardActions>
      )}
    </Card>
  );
}

function DetailsCard({ user }) {
  const { t, formatDate, getDate } = useLocale();

  return (
    <Card>
      <CardSection>
        <DetailRow
          label={t('user.status')}
          value={t(`status.${getUserBadgeStatus(user)}`)}
          tone={STATUS_TONES[getUserBadgeStatus(user)]}
        />
        <DetailRow label={t('user.phone')} value={user.phone ?? t('userDetail.noPhone')} />
        <DetailRow label={t('user.profile')} value={user.profileName} />
        {user.clientName && <DetailRow label={t('user.client')} value={user.clientName} />}
        {user.isDriver && <DetailRow label={t('user.isDriver')} value={t('userForm.driverDescription')} />}
        <DetailRow label={t('settings.language')} value={t(`languages.${user.language}`)} />
        <DetailRow label={t('user.createdAt')} value={formatDate(getDate(user.createdAt))} />
      </CardSection>
    </Card>
  );
}

function UserSkeleton() {
  return (
    <>
      <SkeletonRowCards cardCount={1} isRound />
      <SkeletonCards cardCount={1} lineCount={5} />
    </>
  );
}

export function UserDetailScreen({ navigation, route }) {
  const { t } = useLocale();
  const userQuery = useUser(route.params.userId);
  const isOffline = useIsOffline();
  const user = userQuery.data;

  function renderUser() {
    // A change of these fields revokes the code that the invite card may be showing.
    const inviteKey = [user.email, user.profileId, user.clientId].join();
    return (
      <ScrollContent>
        <QueryErrorNotice query={userQuery} />
        <IdentityCard user={user} />
        {!user.active && <Notice icon={UserX} message={t('userDetail.deactivatedNotice')} />}
        {user.canEdit && user.status === 'invited' && <InviteCard key={inviteKey} user={user} />}
        <DetailsCard user={user} />
        {user.canEdit ? (
          <ActivationButton user={user} />
        ) : (
          <Notice tone="info" icon={Lock} message={t('userDetail.locked')} />
        )}
        {user.canEdit && isOffline && (
          <Text variant="small" color="textSecondary">
            {t('userDetail.needsConnection')}
          </Text>
        )}
      </ScrollContent>
    );
  }

  return (
    <Screen query={userQuery}>
      <ScreenHeader
        right={
          user?.canEdit && (
            <HeaderButton
              icon={Pencil}
              label={t('actions.edit')}
              onPress={() => navigation.navigate('UserForm', { user })}
            />
          )
        }
      />
      <QueryState query={userQuery} skeleton={<UserSkeleton />}>
        {renderUser}
      </QueryState>
    </Screen>
  );
}
