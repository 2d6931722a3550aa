import { Anchor, Group } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useUsers } from '@redlane/common/queries/users';
import { Link } from 'react-router';
import { StackedCell } from '../../components/DataTable';
import { DetailSection } from '../../components/DetailPanel';
import { QueryState, SkeletonRows } from '../../components/QueryState';
import { UserAvatar } from '../../components/UserAvatar';
import { useAccount } from '../../hooks/useAccount';
import { UserStatusBadge } from './UserStatusBadge';

const MEMBER_LIMIT = 5;

function MemberRow({ user }) {
  return (
    <Anchor component={Link} to={`/users/${user.id}`} c="inherit" fw={400} underline="never">
      <Group gap="md" wrap="nowrap">
        <UserAvatar name={user.displayName} />
        <StackedCell primary={user.displayName} secondary={user.email} />
        {user.status !== 'active' && <UserStatusBadge user={user} />}
      </Group>
    </Anchor>
  );
}

/** The first users of `filters`, `{ profileId }` or `{ clientId }`, for those who may open them. */
export function MembersSection({ filters }) {
  const { t } = useLocale();
  const canManageUsers = useAccount().hasPrivilege('users.manage');
  const usersQuery = useUsers({ ...filters, limit: MEMBER_LIMIT }, { enabled: canManageUsers });
  if (!canManageUsers || usersQuery.data?.length === 0) return null;

  return (
    <DetailSection title={t('sections.users')}>
      <QueryState query={usersQuery} skeleton={<SkeletonRows rowCount={1} />}>
        {(users) => users.map((user) => <MemberRow key={user.id} user={user} />)}
      </QueryState>
      {usersQuery.hasNextPage && (
        <Anchor component={Link} to={`/users?${new URLSearchParams(filters)}`}>
          {t('consoleUsers.viewAll')}
        </Anchor>
      )}
    </DetailSection>
  );
}
