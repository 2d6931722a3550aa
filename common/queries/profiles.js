import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApiClient } from '../api/ApiClientContext';
import { createProfile, deleteProfile, getProfile, listProfiles, updateProfile } from '../api/profiles';
import { startFromListedRecord } from './listedRecord';
import { usePagedQuery } from './usePagedQuery';

export function useProfiles(filters, options) {
  return usePagedQuery(['profiles'], listProfiles, filters, options);
}

export function useProfile(profileId) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['profiles', profileId],
    queryFn: () => getProfile(client, profileId),
    ...startFromListedRecord(useQueryClient(), ['profiles'], profileId),
  });
}

export function useCreateProfile() {
  const client = useApiClient();
  return useMutation({ mutationFn: (values) => createProfile(client, values) });
}

export function useUpdateProfile(profileId) {
  const client = useApiClient();
  return useMutation({ mutationFn: (changes) => updateProfile(client, profileId, changes) });
}

export function useDeleteProfile(profileId) {
  const client = useApiClient();
  return useMutation({ mutationFn: () => deleteProfile(client, profileId) });
}
