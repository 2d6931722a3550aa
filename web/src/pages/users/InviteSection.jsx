import { Button, Group, Text, TextInput } from '@mantine/core';
import { useInviteActions } from '@redlane/common/hooks/useInviteActions';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Link2, Send } from 'lucide-react';
import { DetailSection } from '../../components/DetailPanel';
import { useCopyLink } from '../../hooks/useCopyLink';
import { useToast } from '../../hooks/useToast';

function InviteLink({ invite: { url, code, expiresAt } }) {
  const { t, formatDate, getDate } = useLocale();
  const selectText = ({ target }) => target.select();

  return (
    <>
      <TextInput readOnly label={t('consoleUsers.inviteLink')} value={url} onFocus={selectText} />
      <TextInput
        readOnly
        label={t('consoleUsers.inviteCode')}
        description={t('invite.validUntil', { date: formatDate(getDate(expiresAt)) })}
        value={code}
        onFocus={selectText}
      />
    </>
  );
}

export function InviteSection({ user }) {
  const { t } = useLocale();
  const copyUrl = useCopyLink(t('consoleUsers.linkCopied'));
  const { invite, busyAction, resendInvite, shareInvite } = useInviteActions(user, {
    ...useToast(),
    deliverInvite: ({ url }) => copyUrl(url),
  });

  return (
    <DetailSection title={t(user.isInviteDeferred ? 'invite.deferredTitle' : 'invite.pendingTitle')}>
      <Text c="var(--color-text-secondary)">
        {t(user.isInviteDeferred ? 'invite.deferredMessage' : 'consoleUsers.inviteHint')}
      </Text>
      <Group gap="sm">
        <Button
          leftSection={<Send size={16} />}
          variant="default"
          loading={busyAction === 'resend'}
          onClick={resendInvite}
        >
          {t(user.isInviteDeferred ? 'userForm.submitInvite' : 'invite.resend')}
        </Button>
        <Button
          leftSection={<Link2 size={16} />}
          variant="default"
          loading={busyAction === 'share'}
          onClick={shareInvite}
        >
          {t('consoleUsers.copyLink')}
        </Button>
      </Group>
      {invite && <InviteLink invite={invite} />}
    </DetailSection>
  );
}
