import { Text } from '@mantine/core';
import { LIMITS, WEBHOOK_DELIVERY_STATUS_VALUES } from '@redlane/common/api/generated/constants';
import { formatTimelineTime } from '@redlane/common/format/timeline';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useDeliveries } from '@redlane/common/queries/webhooks';
import { Send } from 'lucide-react';
import { DataTable, StackedCell } from '../../components/DataTable';
import { EmptyState, NoMatchState } from '../../components/EmptyState';
import { FilterChips } from '../../components/FilterChips';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { DeliveryBadge } from './badges';
import { MainWebhookButton } from './WebhookActions';
import { formatAttemptResult, formatEventType } from './webhookFormat';

function AttemptsCell({ delivery: { attemptCount, nextAttemptAt }, isPaused }) {
  const locale = useLocale();
  const { t } = locale;

  return (
    <>
      {t('deliveries.attemptCount', { count: attemptCount })}
      {nextAttemptAt && attemptCount > 0 && !isPaused && (
        <Text size="xs" c="var(--color-text-secondary)">
          {t('deliveries.nextAttempt', { time: formatTimelineTime(locale, nextAttemptAt) })}
        </Text>
      )}
    </>
  );
}

function buildColumns({ t, formatDateTime }, webhook) {
  return [
    {
      header: t('deliveries.event'),
      renderCell: ({ payload: { type } }) => (
        <StackedCell primary={formatEventType(t, type)} secondary={type} />
      ),
    },
    { header: t('deliveries.time'), width: '18%', renderCell: ({ createdAt }) => formatDateTime(createdAt) },
    {
      header: t('deliveries.result'),
      width: '19%',
      renderCell: ({ attempts }) =>
        attempts.length > 0 ? formatAttemptResult(t, attempts.at(-1)) : t('deliveries.queued'),
    },
    {
      header: t('deliveries.attempts'),
      width: '23%',
      renderCell: (delivery) => <AttemptsCell delivery={delivery} isPaused={!webhook.active} />,
    },
    {
      header: t('integrations.status'),
      width: 110,
      renderCell: (delivery) => <DeliveryBadge delivery={delivery} />,
    },
  ];
}

export function DeliveryTable({ webhook, selectedId }) {
  const locale = useLocale();
  const { t } = locale;
  const { filters, setFilters, clearFilters } = useUrlFilters({ status: null });
  const status = WEBHOOK_DELIVERY_STATUS_VALUES.includes(filters.status) ? filters.status : null;
  const deliveriesQuery = useDeliveries(webhook.id, { status });

  const statusOptions = [
    { value: null, label: t('filters.all') },
    ...WEBHOOK_DELIVERY_STATUS_VALUES.map((value) => ({ value, label: t(`deliveries.statuses.${value}`) })),
  ];
  const emptyLog = (
    <EmptyState
      icon={Send}
      title={t('deliveries.emptyTitle')}
      message={t('deliveries.emptyMessage', { count: LIMITS.webhookLogRetentionDays })}
    >
      <MainWebhookButton webhook={webhook} />
    </EmptyState>
  );

  return (
    <DataTable
      label={t('deliveries.title')}
      query={deliveriesQuery}
      filters={filters}
      chips={
        <FilterChips
          label={t('integrations.status')}
          options={statusOptions}
          value={status}
          onChange={(value) => setFilters({ status: value })}
        />
      }
      columns={buildColumns(locale, webhook)}
      getRecordUrl={({ id }) => `?${new URLSearchParams({ ...(status && { status }), delivery: id })}`}
      selectedId={selectedId}
      emptyState={status ? <NoMatchState onClearFilters={clearFilters} /> : emptyLog}
    />
  );
}
