import { getUserBadgeStatus } from '@redlane/common/format/users';
import { StatusBadge } from '../../components/Badge';

export function UserStatusBadge({ user }) {
  return <StatusBadge status={getUserBadgeStatus(user)} />;
}
