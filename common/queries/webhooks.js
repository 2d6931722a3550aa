import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApiClient } from '../api/ApiClientContext';
import {
  createWebhook,
  deleteWebhook,
  getDelivery,
  getWebhook,
  listDeliveries,
  listWebhooks,
  resendDelivery,
  sendWebhookTest,
  updateWebhook,
} from '../api/webhooks';
import { startFromListedRecord } from './listedRecord';
import { usePagedQuery } from './usePagedQuery';

const POLL_INTERVAL_MS = 2000;

/** A failed first load is not polled: each attempt would replace its message with a skeleton. */
function getPollInterval({ state: { data, error } }) {
  return data !== undefined && !error?.isAccessDenied && POLL_INTERVAL_MS;
}

// An attempt is not an event, so no live update announces its result.
const POLLING_OPTIONS = { refetchInterval: getPollInterval };

export function useWebhooks() {
  return usePagedQuery(['webhooks'], listWebhooks, {}, POLLING_OPTIONS);
}

export function useWebhook(webhookId) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['webhooks', webhookId],
    queryFn: () => getWebhook(client, webhookId),
    ...startFromListedRecord(useQueryClient(), ['webhooks'], webhookId),
    ...POLLING_OPTIONS,
  });
}

export function useCreateWebhook() {
  const client = useApiClient();
  return useMutation({ mutationFn: (values) => createWebhook(client, values) });
}

export function useUpdateWebhook(webhookId) {
  const client = useApiClient();
  return useMutation({ mutationFn: (changes) => updateWebhook(client, webhookId, changes) });
}

export function useDeleteWebhook(webhookId) {
  const client = useApiClient();
  return useMutation({ mutationFn: () => deleteWebhook(client, webhookId) });
}

export function useSendWebhookTest(webhookId) {
  const client = useApiClient();
  return useMutation({ mutationFn: () => sendWebhookTest(client, webhookId) });
}

export function useDeliveries(webhookId, filters) {
  return usePagedQuery(['webhookDeliveries'], listDeliveries, { webhookId, ...filters }, POLLING_OPTIONS);
}

export function useDelivery(webhookId, deliveryId) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['webhookDeliveries', deliveryId],
    queryFn: () => getDelivery(client, webhookId, deliveryId),
    ...startFromListedRecord(useQueryClient(), ['webhookDeliveries'], deliveryId),
    ...POLLING_OPTIONS,
  });
}

export function useResendDelivery(webhookId, deliveryId) {
  const client = useApiClient();
  return useMutation({ mutationFn: () => resendDelivery(client, webhookId, deliveryId) });
}
