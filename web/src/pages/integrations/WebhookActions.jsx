import { ActionIcon, Button, Group, Menu } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useDeleteWebhook, useSendWebhookTest, useUpdateWebhook } from '@redlane/common/queries/webhooks';
import { Ellipsis, Pause, Pencil, Play, Send, Trash2 } from 'lucide-react';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useToast } from '../../hooks/useToast';
import { WebhookFormModal } from './WebhookFormModal';
import { WEBHOOK_LIST_URL } from './webhookFormat';

/** "Send test", or "Resume" while the webhook is paused. */
export function MainWebhookButton({ webhook: { id, active } }) {
  const { t } = useLocale();
  const { showSuccess, showError } = useToast();
  const testMutation = useSendWebhookTest(id);
  const updateMutation = useUpdateWebhook(id);

  const sendTest = () =>
    testMutation.mutateAsync().then(() => showSuccess(t('webhooks.testQueued')), showError);
  const resumeWebhook = () =>
    updateMutation.mutateAsync({ active: true }).then(() => showSuccess(t('webhooks.resumed')), showError);

  return (
    <Button
      variant="default"
      leftSection={active ? <Send size={16} /> : <Play size={16} />}
      loading={testMutation.isPending || updateMutation.isPending}
      onClick={active ? sendTest : resumeWebhook}
    >
      {t(active ? 'webhooks.sendTest' : 'webhooks.resume')}
    </Button>
  );
}

function useConfirmedActions({ id, url }) {
  const { t } = useLocale();
  const navigate = useNavigate();
  const requestConfirmation = useConfirmation();
  const { showSuccess, showError } = useToast();
  const updateMutation = useUpdateWebhook(id);
  const deleteMutation = useDeleteWebhook(id);

  async function confirmAndPause() {
    const isConfirmed = await requestConfirmation({
      title: t('webhooks.pauseTitle'),
      message: t('webhooks.pauseMessage'),
      confirmLabel: t('webhooks.pause'),
    });
    if (!isConfirmed) return;
    await updateMutation
      .mutateAsync({ active: false })
      .then(() => showSuccess(t('webhooks.paused')), showError);
  }

  function handleDeleted() {
    showSuccess(t('webhooks.deleted'));
    navigate(WEBHOOK_LIST_URL, { replace: true });
  }

  async function confirmAndDelete() {
    const isConfirmed = await requestConfirmation({
      title: t('webhooks.deleteTitle'),
      message: t('webhooks.deleteMessage', { host: new URL(url).host }),
      confirmLabel: t('actions.delete'),
    });
    if (isConfirmed) await deleteMutation.mutateAsync().then(handleDeleted, showError);
  }

  return {
    confirmAndPause,
    confirmAndDelete,
    isPending: updateMutation.isPending || deleteMutation.isPending,
  };
}

function MoreActionsMenu({ webhook }) {
  const { t } = useLocale();
  const { confirmAndPause, confirmAndDelete, isPending } = useConfirmedActions(webhook);

  return (
    <Menu position="bottom-end" withInitialFocusPlaceholder={false}>
      <Menu.Target>
        <ActionIcon variant="default" size={36} aria-label={t('webhooks.moreActions')} loading={isPending}>
          <Ellipsis size={16} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {webhook.active && (
          <Menu.Item leftSection={<Pause size={16} />} onClick={confirmAndPause}>
            {t('webhooks.pause')}
          </Menu.Item>
        )}
        <Menu.Item
          c="var(--color-primary-text)"
          leftSection={<Trash2 size={16} />}
          onClick={confirmAndDelete}
        >
          {t('actions.delete')}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}

export function WebhookActions({ webhook }) {
  const { t } = useLocale();
  const { showSuccess } = useToast();
  const [isEditing, setIsEditing] = useState(false);

  function handleSaved() {
    showSuccess(t('webhooks.saved'));
    setIsEditing(false);
  }

  return (
    <Group gap="sm" wrap="nowrap">
      <MainWebhookButton webhook={webhook} />
      <Button variant="default" leftSection={<Pencil size={16} />} onClick={() => setIsEditing(true)}>
        {t('actions.edit')}
      </Button>
      <MoreActionsMenu webhook={webhook} />
      {isEditing && (
        <WebhookFormModal webhook={webhook} onSaved={handleSaved} onClose={() => setIsEditing(false)} />
      )}
    </Group>
  );
}
