import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Badge, StatusBadge } from '../../components/Badge';

/** The status `invited` covers every user without a password, also one who was imported without an invite. */
export function UserStatusBadge({ user: { status, isInviteDeferred } }) {
  const { t } = useLocale();
  if (status === 'invited' && isInviteDeferred) return <Badge>{t('invite.deferredStatus')}</Badge>;
  return <StatusBadge status={status} />;
}
