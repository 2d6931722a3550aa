import { Button, Group, Text, TextInput } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useRenewInvite } from '@redlane/common/queries/users';
import { Link2, Send } from 'lucide-react';
import { useState } from 'react';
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

function useInviteActions(user) {
  const { t } = useLocale();
  const { showSuccess } = useToast();
  const copyUrl = useCopyLink(t('consoleUsers.linkCopied'));
  const renewMutation = useRenewInvite(user.id);

  async function resendInvite() {
    await renewMutation.mutateAsync();
    showSuccess(t('userForm.invited', { email: user.email }));
  }

  async function copyLink() {
    // Copying twice must not revoke the link that was copied first.
    const { url } = renewMutation.data ?? (await renewMutation.mutateAsync());
    await copyUrl(url);
  }

  return { invite: renewMutation.data, resendInvite, copyLink };
}

export function InviteSection({ user }) {
  const { t } = useLocale();
  const { showError } = useToast();
  const { invite, resendInvite, copyLink } = useInviteActions(user);
  const [busyActionName, setBusyActionName] = useState(null);

  function getActionProps(actionName, performAction) {
    async function runAction() {
      if (busyActionName) return;
      setBusyActionName(actionName);
      await performAction().catch(showError);
      setBusyActionName(null);
    }
    return { variant: 'default', loading: busyActionName === actionName, onClick: runAction };
  }

  return (
    <DetailSection title={t(user.isInviteDeferred ? 'invite.deferredTitle' : 'invite.pendingTitle')}>
      <Text c="var(--color-text-secondary)">
        {t(user.isInviteDeferred ? 'invite.deferredMessage' : 'consoleUsers.inviteHint')}
      </Text>
      <Group gap="sm">
        <Button leftSection={<Send size={16} />} {...getActionProps('resend', resendInvite)}>
          {t(user.isInviteDeferred ? 'userForm.submitInvite' : 'invite.resend')}
        </Button>
        <Button leftSection={<Link2 size={16} />} {...getActionProps('copy', copyLink)}>
          {t('consoleUsers.copyLink')}
        </Button>
      </Group>
      {invite && <InviteLink invite={invite} />}
    </DetailSection>
  );
}
