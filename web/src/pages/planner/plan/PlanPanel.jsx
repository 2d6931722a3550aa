import { Button, CloseButton, Group, Loader, Stack, Text, Title } from '@mantine/core';
import { describeError } from '@redlane/common/format/errors';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { RefreshCw, TriangleAlert } from 'lucide-react';
import { Badge } from '../../../components/Badge';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { useFocusRestore } from '../../../hooks/useFocusRestore';
import { usePageAction } from '../../../hooks/usePageAction';
import { PlanDetails } from './PlanDetails';
import classes from './PlanPanel.module.css';

function focusPanel(element) {
  element?.focus();
}

function PendingState() {
  const { t } = useLocale();

  return (
    <Stack role="status" flex={1} align="center" justify="center" gap="sm" p="xl" ta="center">
      <Loader color="var(--color-text-secondary)" />
      <Text fw={600}>{t('dayPlan.pendingTitle')}</Text>
      <Text c="var(--color-text-secondary)">{t('dayPlan.pendingMessage')}</Text>
    </Stack>
  );
}

function ProblemState({ optimizer: { status, error, optimizeDay } }) {
  const { t } = useLocale();

  return (
    <Stack role="alert" flex={1}>
      <EmptyState
        icon={status === 'stale' ? RefreshCw : TriangleAlert}
        title={t(status === 'stale' ? 'dayPlan.staleTitle' : 'dayPlan.failedTitle')}
        message={error ? describeError(t, error) : t('dayPlan.failedMessage')}
      >
        <Button variant="default" onClick={optimizeDay}>
          {t('dayPlan.optimizeAgain')}
        </Button>
      </EmptyState>
    </Stack>
  );
}

function PlanActions({ optimizer: { dayPlan, error, isApplying, apply, discard } }) {
  const { t } = useLocale();
  usePageAction();

  return (
    <Stack gap="sm" p="lg" pt="md" className={classes.actions}>
      {error && <Notice tone="danger" message={describeError(t, error)} />}
      <Text size="xs" c="dimmed">
        {t('dayPlan.applyHint')}
      </Text>
      <Group gap="sm">
        <Button variant="default" px="md" disabled={isApplying} onClick={discard}>
          {t('dayPlan.discard')}
        </Button>
        <Button flex="1 0 auto" px="md" loading={isApplying} onClick={apply}>
          {t('dayPlan.apply', { count: dayPlan.changes.length })}
        </Button>
      </Group>
    </Stack>
  );
}

/** `optimizer` comes from useDayOptimizer. */
export function PlanPanel({ optimizer, onSelectChange }) {
  const { t } = useLocale();
  const { status, dayPlan, discard } = optimizer;
  const hasChanges = status === 'ready' && dayPlan.changes.length > 0;
  useFocusRestore();

  return (
    <aside ref={focusPanel} tabIndex={-1} aria-label={t('dayPlan.optimize')} className={classes.panel}>
      <Group gap="sm" wrap="nowrap" className={classes.section}>
        <Title order={2}>{t('dayPlan.optimize')}</Title>
        {hasChanges && <Badge tone="accent">{t('dayPlan.preview')}</Badge>}
        <CloseButton ml="auto" aria-label={t('actions.close')} onClick={discard} />
      </Group>
      {status === 'pending' && <PendingState />}
      {(status === 'stale' || status === 'failed') && <ProblemState optimizer={optimizer} />}
      {status === 'ready' && <PlanDetails dayPlan={dayPlan} onSelectChange={onSelectChange} />}
      {hasChanges && <PlanActions optimizer={optimizer} />}
    </aside>
  );
}
