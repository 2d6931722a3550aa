import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApiClient } from '../api/ApiClientContext';
import { createUser, getUser, listPeople, listUsers, renewInvite, updateUser } from '../api/users';
import { startFromListedRecord } from './listedRecord';
import { usePagedQuery } from './usePagedQuery';

export function useUsers(filters, options) {
  return usePagedQuery(['users'], listUsers, filters, options);
}

export function useUser(userId) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['users', userId],
    queryFn: () => getUser(client, userId),
    ...startFromListedRecord(useQueryClient(), ['users'], userId),
  });
}

export function useCreateUser() {
  const client = useApiClient();
  return useMutation({ mutationFn: (values) => createUser(client, values) });
}

export function useUpdateUser(userId) {
  const client = useApiClient();
  return useMutation({ mutationFn: (changes) => updateUser(client, userId, changes) });
}

export function useRenewInvite(userId) {
  const client = useApiClient();
  return useMutation({ mutationFn: () => renewInvite(client, userId) });
}

/** The names for pickers and filters. Unlike `useUsers`, it does not need users.manage. */
export function usePeople(filters, options) {
  return usePagedQuery(['people'], listPeople, filters, options);
}
