import { useMutation } from '@tanstack/react-query';
import { createAbsence, deleteAbsence, listAbsences } from '../api/absences';
import { useApiClient } from '../api/ApiClientContext';
import { usePagedQuery } from './usePagedQuery';

export function useAbsences(filters, options) {
  return usePagedQuery(['absences'], listAbsences, filters, options);
}

export function useCreateAbsence() {
  const client = useApiClient();
  return useMutation({ mutationFn: (values) => createAbsence(client, values) });
}

export function useDeleteAbsence(absenceId) {
  const client = useApiClient();
  return useMutation({ mutationFn: () => deleteAbsence(client, absenceId) });
}
