import { useMutation } from '@tanstack/react-query';
import { useApiClient } from '../api/ApiClientContext';
import { createApiKey, listApiKeys, revokeApiKey } from '../api/apiKeys';
import { usePagedQuery } from './usePagedQuery';

export function useApiKeys(filters) {
  return usePagedQuery(['apiKeys'], listApiKeys, filters);
}

export function useCreateApiKey() {
  const client = useApiClient();
  return useMutation({ mutationFn: (values) => createApiKey(client, values) });
}

export function useRevokeApiKey(apiKeyId) {
  const client = useApiClient();
  return useMutation({ mutationFn: () => revokeApiKey(client, apiKeyId) });
}
