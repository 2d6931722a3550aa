import { useApiClient } from '../api/ApiClientContext';
import { listReservations } from '../api/reservations';

/** Returns a function that resolves to whether `{ vehicleId }` or `{ driverId }` has trips that it can no longer take. */
export function useCheckAffectedReservations() {
  const client = useApiClient();

  return async function checkAffectedReservations(resource) {
    const alert = resource.vehicleId ? 'vehicle_unavailable' : 'driver_unavailable';
    const { items } = await listReservations(client, { ...resource, alert, limit: 1 });
    return items.length > 0;
  };
}
