import { Button } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Lock, UserX } from 'lucide-react';
import { Link } from 'react-router';
import { DetailList, DetailRow, DetailSection } from '../../components/DetailPanel';
import { Notice } from '../../components/Notice';
import { useAccount } from '../../hooks/useAccount';
import { InviteSection } from './InviteSection';

function UserFacts({ user }) {
  const { t, formatDate, getDate } = useLocale();
  const [mailboxName, domainName] = user.email.split('@');

  return (
    <DetailList>
      <DetailRow label={t('user.email')}>
        {mailboxName}
        <wbr />@{domainName}
      </DetailRow>
      <DetailRow label={t('user.phone')}>{user.phone ?? t('userDetail.noPhone')}</DetailRow>
      <DetailRow label={t('user.profile')}>{user.profileName}</DetailRow>
      {user.clientName && <DetailRow label={t('user.client')}>{user.clientName}</DetailRow>}
      {user.isDriver && <DetailRow label={t('user.isDriver')}>{t('userForm.driverDescription')}</DetailRow>}
      <DetailRow label={t('settings.language')}>{t(`languages.${user.language}`)}</DetailRow>
      <DetailRow label={t('user.createdAt')}>{formatDate(getDate(user.createdAt))}</DetailRow>
    </DetailList>
  );
}

export function UserDetails({ user }) {
  const { t } = useLocale();
  const canViewActivity = useAccount().hasPrivilege('activity.view');
  // A change of these fields revokes the link that the invite section may be showing.
  const inviteKey = [user.email, user.profileId, user.clientId].join();

  return (
    <>
      {!user.active && <Notice icon={UserX} message={t('userDetail.deactivatedNotice')} />}
      {!user.canEdit && <Notice tone="info" icon={Lock} message={t('userDetail.locked')} />}
      <DetailSection>
        <UserFacts user={user} />
      </DetailSection>
      {user.canEdit && user.status === 'invited' && <InviteSection key={inviteKey} user={user} />}
      {canViewActivity && user.status !== 'invited' && (
        <DetailSection>
          <Button variant="default" px="md" mr="auto" component={Link} to={`/activity?actorId=${user.id}`}>
            {t('consoleUsers.viewActivity')}
          </Button>
        </DetailSection>
      )}
    </>
  );
}
