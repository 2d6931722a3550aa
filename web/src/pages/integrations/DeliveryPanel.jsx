import { Button, Group, Text } from '@mantine/core';
import { LIMITS } from '@redlane/common/api/generated/constants';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useDelivery, useResendDelivery } from '@redlane/common/queries/webhooks';
import { CircleCheck, CircleX, RotateCw } from 'lucide-react';
import { StackedCell } from '../../components/DataTable';
import { DetailList, DetailPanel, DetailRow, DetailSection } from '../../components/DetailPanel';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { useToast } from '../../hooks/useToast';
import { DeliveryBadge } from './badges';
import classes from './integrations.module.css';
import { formatAttemptResult, formatEventType } from './webhookFormat';

function AttemptRow({ attempt }) {
  const { t, formatRelativeDay, getDate, formatInstant, formatNumber } = useLocale();
  const { failure, attemptedAt, durationMs } = attempt;
  const Icon = failure ? CircleX : CircleCheck;

  return (
    <Group gap="sm" wrap="nowrap" align="flex-start">
      <Icon size={18} color={failure ? 'var(--color-primary-text)' : 'var(--marker-available)'} aria-hidden />
      <StackedCell
        primary={formatAttemptResult(t, attempt)}
        secondary={`${formatRelativeDay(getDate(attemptedAt))} ${formatInstant(attemptedAt, 'HH:mm:ss')}`}
      />
      <Text size="xs" c="dimmed" ml="auto">
        {t('deliveries.duration', { value: formatNumber(durationMs) })}
      </Text>
    </Group>
  );
}

function DeliveryDetails({ delivery: { id, createdAt, nextAttemptAt, attempts, payload }, isPaused }) {
  const { t, formatDateTime } = useLocale();
  const failure = attempts.at(-1)?.failure;

  return (
    <>
      {failure && (
        <Notice
          tone="danger"
          message={t(`deliveries.failures.${failure}.hint`, { seconds: LIMITS.webhookTimeoutSeconds })}
        />
      )}
      <DetailList>
        <DetailRow label={t('deliveries.time')}>{formatDateTime(createdAt)}</DetailRow>
        {nextAttemptAt && (
          <DetailRow label={t('deliveries.nextAttemptLabel')}>
            {isPaused ? t('webhooks.statuses.paused') : formatDateTime(nextAttemptAt)}
          </DetailRow>
        )}
        <DetailRow label={t('deliveries.id')}>{id}</DetailRow>
      </DetailList>
      <DetailSection title={t('deliveries.payload')}>
        <pre className={classes.code}>{JSON.stringify(payload, null, 2)}</pre>
      </DetailSection>
      <DetailSection title={t('deliveries.attempts')}>
        {attempts.length === 0 && <Text c="dimmed">{t('deliveries.queued')}</Text>}
        {attempts.toReversed().map((attempt) => (
          <AttemptRow key={attempt.attemptedAt} attempt={attempt} />
        ))}
      </DetailSection>
    </>
  );
}

function ResendButton({ webhookId, deliveryId }) {
  const { t } = useLocale();
  const { showSuccess, showError } = useToast();
  const resendMutation = useResendDelivery(webhookId, deliveryId);
  const resendDelivery = () =>
    resendMutation.mutateAsync().then(() => showSuccess(t('deliveries.resent')), showError);

  return (
    <Button
      variant="default"
      leftSection={<RotateCw size={16} />}
      loading={resendMutation.isPending}
      onClick={resendDelivery}
    >
      {t('deliveries.resend')}
    </Button>
  );
}

export function DeliveryPanel({ webhook, deliveryId, onClose }) {
  const { t } = useLocale();
  const deliveryQuery = useDelivery(webhook.id, deliveryId);
  const delivery = deliveryQuery.error?.isAccessDenied ? undefined : deliveryQuery.data;

  return (
    <DetailPanel
      title={delivery && formatEventType(t, delivery.payload.type)}
      badge={delivery && <DeliveryBadge delivery={delivery} />}
      footer={delivery && webhook.active && <ResendButton webhookId={webhook.id} deliveryId={deliveryId} />}
      onClose={onClose}
    >
      <QueryState query={deliveryQuery}>
        {() => <DeliveryDetails delivery={delivery} isPaused={!webhook.active} />}
      </QueryState>
    </DetailPanel>
  );
}
