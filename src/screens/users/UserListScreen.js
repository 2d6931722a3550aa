import { USER_STATUS_VALUES } from '@redlane/common/api/generated/constants';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useUsers } from '@redlane/common/queries/users';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { HeaderButton } from '../../components/HeaderButton';
import { ListToolbar } from '../../components/ListToolbar';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRowCards } from '../../components/Skeleton';
import { useAccount } from '../../hooks/useAccount';
import { useSearchText } from '../../hooks/useSearchText';
import { UserCard } from './UserCard';

function FirstInviteState({ onInvite }) {
  const { t } = useLocale();

  return (
    <EmptyState scene="people" icon={Plus} title={t('users.aloneTitle')} message={t('users.aloneMessage')}>
      <Button icon={Plus} label={t('users.invite')} onPress={onInvite} />
    </EmptyState>
  );
}

export function UserListScreen({ navigation }) {
  const { t } = useLocale();
  const ownUserId = useAccount().user.id;
  const search = useSearchText();
  const [status, setStatus] = useState(null);
  const usersQuery = useUsers({ q: search.q, status });
  const isAlone = search.q === '' && status === null && usersQuery.data?.length === 1;

  const navigateToUserDetail = useCallback(
    (user) => navigation.navigate('UserDetail', { userId: user.id }),
    [navigation],
  );

  function navigateToInvite() {
    navigation.navigate('UserForm');
  }

  function clearFilters() {
    search.setText('');
    setStatus(null);
  }

  function renderUser({ item: user }) {
    return (
      <>
        <UserCard user={user} isSelf={user.id === ownUserId} onPress={navigateToUserDetail} />
        {isAlone && <FirstInviteState onInvite={navigateToInvite} />}
      </>
    );
  }

  return (
    <Screen query={usersQuery}>
      <ScreenHeader
        right={
          !isAlone && (
            <HeaderButton
              icon={Plus}
              label={t('users.inviteShort')}
              accessibilityLabel={t('users.invite')}
              onPress={navigateToInvite}
            />
          )
        }
      />
      {!isAlone && (
        <ListToolbar search={search} searchPlaceholder={t('users.searchPlaceholder')}>
          {[null, ...USER_STATUS_VALUES].map((value) => (
            <Chip
              key={value ?? 'all'}
              label={t(value ? `status.${value}` : 'filters.all')}
              isSelected={status === value}
              onPress={() => setStatus(value)}
            />
          ))}
        </ListToolbar>
      )}
      <PagedList
        query={usersQuery}
        skeleton={<SkeletonRowCards isRound />}
        renderItem={renderUser}
        emptyState={<NoMatchState scene="people" onClearFilters={clearFilters} />}
      />
    </Screen>
  );
}
