import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useApplyDayPlan, useCreateDayPlan, useDayPlan } from '@redlane/common/queries/dayPlans';
import { useMemo } from 'react';
import { useToast } from '../../../hooks/useToast';

const OUTDATED_PLAN_CODES = ['day_plan_stale', 'day_plan_not_ready'];

function getStatus(dayPlan, loadError, applyError) {
  if (OUTDATED_PLAN_CODES.includes(applyError?.code)) return 'stale';
  if (dayPlan?.status === 'ready' || dayPlan?.status === 'applied') return 'ready';
  return loadError || dayPlan?.status === 'failed' ? 'failed' : 'pending';
}

/** "Optimize day" for `date`. `status` is null without a plan, else pending, ready, stale or failed. */
export function useDayOptimizer(date) {
  const { t } = useLocale();
  const { showSuccess } = useToast();
  const creation = useCreateDayPlan();
  const isOpen = creation.variables?.date === date;
  const dayPlanId = isOpen ? creation.data?.id : undefined;
  const { data: dayPlan, error: queryError } = useDayPlan(dayPlanId);
  const application = useApplyDayPlan(dayPlanId);
  const loadError = creation.error ?? queryError;
  const status = isOpen ? getStatus(dayPlan, loadError, application.error) : null;
  const changes = status === 'ready' ? dayPlan.changes : null;
  const changesById = useMemo(
    () => new Map(changes?.map((change) => [change.reservationId, change])),
    [changes],
  );

  function optimizeDay() {
    application.reset();
    creation.mutate({ date });
  }

  function handleApplied() {
    showSuccess(t('dayPlan.applied', { count: changes.length }));
    creation.reset();
  }

  return {
    status,
    dayPlan,
    changesById,
    error: application.error ?? loadError,
    isApplying: application.isPending,
    optimizeDay,
    apply: () => application.mutate({}, { onSuccess: handleApplied }),
    discard: creation.reset,
  };
}
