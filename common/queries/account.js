import { useMutation, useQuery } from '@tanstack/react-query';
import { useApiClient } from '../api/ApiClientContext';
import {
  changePassword,
  getSignUpStatus,
  requestPasswordReset,
  setPassword,
  updateAccount,
} from '../api/auth';
import { updateOrganization } from '../api/organizations';

// The account and its organization live in each app's session store: the caller passes these results to it.

export function useUpdateAccount() {
  const client = useApiClient();
  return useMutation({ mutationFn: (changes) => updateAccount(client, changes) });
}

export function useUpdateOrganization(organizationId) {
  const client = useApiClient();
  return useMutation({ mutationFn: (changes) => updateOrganization(client, organizationId, changes) });
}

export function useRequestPasswordReset() {
  const client = useApiClient();
  return useMutation({ mutationFn: (values) => requestPasswordReset(client, values) });
}

export function useSetPassword() {
  const client = useApiClient();
  return useMutation({ mutationFn: (values) => setPassword(client, values) });
}

export function useChangePassword() {
  const client = useApiClient();
  return useMutation({ mutationFn: (values) => changePassword(client, values) });
}

export function useSignUpStatus() {
  const client = useApiClient();
  return useQuery({ queryKey: ['signUpStatus'], queryFn: () => getSignUpStatus(client) });
}
