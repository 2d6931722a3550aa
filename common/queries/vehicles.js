import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApiClient } from '../api/ApiClientContext';
import { createVehicle, getVehicle, listVehicles, updateVehicle } from '../api/vehicles';
import { startFromListedRecord } from './listedRecord';
import { usePagedQuery } from './usePagedQuery';

export function useVehicles(filters, options) {
  return usePagedQuery(['vehicles'], listVehicles, filters, options);
}

export function useVehicle(vehicleId, options) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['vehicles', vehicleId],
    queryFn: () => getVehicle(client, vehicleId),
    ...startFromListedRecord(useQueryClient(), ['vehicles'], vehicleId),
    ...options,
  });
}

export function useCreateVehicle() {
  const client = useApiClient();
  return useMutation({ mutationFn: (values) => createVehicle(client, values) });
}

export function useUpdateVehicle(vehicleId) {
  const client = useApiClient();
  return useMutation({ mutationFn: (changes) => updateVehicle(client, vehicleId, changes) });
}
