import { Group, Text } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useWebhooks } from '@redlane/common/queries/webhooks';
import { Webhook } from 'lucide-react';
import { IconTile } from '../../components/Badge';
import { DataTable, StackedCell } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { WebhookBadge } from './badges';
import { getWebhookName, getWebhookUrl, groupEventTypes } from './webhookFormat';

function buildColumns({ t, formatDateTime, formatNumber }) {
  return [
    {
      header: t('webhooks.destination'),
      width: '38%',
      renderCell: (webhook) => (
        <Group gap="md" wrap="nowrap">
          <IconTile icon={Webhook} tone={webhook.active ? 'info' : 'neutral'} />
          <StackedCell primary={getWebhookName(webhook)} secondary={webhook.url} />
        </Group>
      ),
    },
    {
      header: t('webhooks.events'),
      renderCell: ({ eventTypes }) => (
        <StackedCell
          primary={t('webhooks.eventCount', { count: eventTypes.length })}
          secondary={groupEventTypes(eventTypes)
            .map(([recordType]) => t(`activity.recordTypes.${recordType}`))
            .join(', ')}
        />
      ),
    },
    {
      header: t('webhooks.lastAttempt'),
      width: '20%',
      renderCell: ({ lastAttemptAt, pendingCount }) => (
        <>
          {lastAttemptAt ? formatDateTime(lastAttemptAt) : <Text c="dimmed">{t('webhooks.noAttempt')}</Text>}
          {pendingCount > 0 && (
            <Text size="xs" c="var(--color-text-secondary)">
              {t('webhooks.pendingCount', { number: formatNumber(pendingCount) })}
            </Text>
          )}
        </>
      ),
    },
    {
      header: t('integrations.status'),
      width: 110,
      renderCell: (webhook) => <WebhookBadge webhook={webhook} />,
    },
  ];
}

export function WebhookTable({ addButton }) {
  const locale = useLocale();
  const { t } = locale;
  const webhooksQuery = useWebhooks();

  return (
    <DataTable
      label={t('webhooks.title')}
      query={webhooksQuery}
      columns={buildColumns(locale)}
      getRecordUrl={getWebhookUrl}
      emptyState={
        <EmptyState icon={Webhook} title={t('webhooks.emptyTitle')} message={t('webhooks.emptyMessage')}>
          {addButton}
        </EmptyState>
      }
    />
  );
}
