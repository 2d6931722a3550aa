import { Anchor, Group, Text, Title } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useWebhook } from '@redlane/common/queries/webhooks';
import { ChevronLeft, Pause, Webhook } from 'lucide-react';
import { Link } from 'react-router';
import { z } from 'zod';
import { IconTile } from '../../components/Badge';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { QueryState } from '../../components/QueryState';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { WebhookBadge } from './badges';
import { DeliveryPanel } from './DeliveryPanel';
import { DeliveryTable } from './DeliveryTable';
import classes from './integrations.module.css';
import { WebhookActions } from './WebhookActions';
import { formatEventType, getWebhookName, groupEventTypes, WEBHOOK_LIST_URL } from './webhookFormat';

const deliveryIdSchema = z.guid().catch(null);

function WebhookSummary({ webhook }) {
  const { t } = useLocale();
  const eventNames = groupEventTypes(webhook.eventTypes).flatMap(([, types]) =>
    types.map((type) => formatEventType(t, type)),
  );

  return (
    <Panel className={classes.summary}>
      <Group gap="md">
        <Group flex="1 1 260px" miw={0} gap="md" wrap="nowrap">
          <IconTile icon={Webhook} tone={webhook.active ? 'info' : 'neutral'} />
          <div style={{ minWidth: 0 }}>
            <Group gap="sm" wrap="nowrap">
              <Title order={2} lineClamp={1}>
                {getWebhookName(webhook)}
              </Title>
              <WebhookBadge webhook={webhook} />
            </Group>
            <Text truncate c="var(--color-text-secondary)" title={webhook.url}>
              {webhook.url}
            </Text>
          </div>
        </Group>
        <WebhookActions webhook={webhook} />
      </Group>
      <Text c="var(--color-text-secondary)" lineClamp={2}>
        <Text span fw={600} c="var(--color-text)" mr="sm">
          {t('webhooks.eventCount', { count: eventNames.length })}
        </Text>
        {eventNames.join(', ')}
      </Text>
      {!webhook.active && <Notice icon={Pause} message={t('webhooks.pausedNotice')} />}
    </Panel>
  );
}

/** A webhook above its delivery log, with the open delivery beside them. */
export function WebhookPage({ webhookId }) {
  const { t } = useLocale();
  const webhookQuery = useWebhook(webhookId);
  const webhook = webhookQuery.error?.isAccessDenied ? undefined : webhookQuery.data;
  const { filters, setFilters } = useUrlFilters({ delivery: null });
  const deliveryId = deliveryIdSchema.parse(filters.delivery);

  const deliveryPanel = webhook && deliveryId && (
    <DeliveryPanel
      key={deliveryId}
      webhook={webhook}
      deliveryId={deliveryId}
      onClose={() => setFilters({ delivery: null })}
    />
  );

  return (
    <Page detail={deliveryPanel}>
      <Anchor component={Link} to={WEBHOOK_LIST_URL} c="var(--color-text-secondary)" mr="auto">
        <Group component="span" gap="xs">
          <ChevronLeft size={16} aria-hidden />
          {t('webhooks.backToList')}
        </Group>
      </Anchor>
      <QueryState query={webhookQuery}>
        {() => (
          <>
            <WebhookSummary webhook={webhook} />
            <DeliveryTable webhook={webhook} selectedId={deliveryId} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
