import { useMutation, useQuery } from '@tanstack/react-query';
import { useApiClient } from '../api/ApiClientContext';
import { applyDayPlan, createDayPlan, getDayPlan } from '../api/dayPlans';

const POLL_INTERVAL_MS = 500;

/** Takes `{ date }` and resolves to `{ id }`, for useDayPlan. */
export function useCreateDayPlan() {
  const client = useApiClient();
  return useMutation({ mutationFn: (values) => createDayPlan(client, values) });
}

/** Runs once `dayPlanId` is known, and polls while the plan is pending. */
export function useDayPlan(dayPlanId) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['dayPlans', dayPlanId],
    queryFn: () => getDayPlan(client, dayPlanId),
    enabled: Boolean(dayPlanId),
    refetchInterval: ({ state }) => state.data?.status === 'pending' && POLL_INTERVAL_MS,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

/** It fails with `day_plan_stale` when the day has changed. */
export function useApplyDayPlan(dayPlanId) {
  const client = useApiClient();
  return useMutation({ mutationFn: () => applyDayPlan(client, dayPlanId) });
}
