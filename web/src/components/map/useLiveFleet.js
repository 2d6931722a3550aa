import { countByStatus } from '@redlane/common/map/clusters';
import { filterByStatus, searchVehicles } from '@redlane/common/map/vehicleSearch';
import { useVehiclePositions } from '@redlane/common/queries/positions';
import { useReservation } from '@redlane/common/queries/reservations';
import { useDeferredValue, useMemo } from 'react';

const NO_VEHICLES = [];

/**
 * The `vehicles` that match `status` and `q`, the `selectedVehicle` whether or not it matches, and its `reservation`
 * once loaded. Positions render as a deferred update, so that a large fleet never delays typing or a drag.
 */
export function useLiveFleet({ status, q = '', selectedId }) {
  const query = useVehiclePositions({ refetchInterval: false });
  const allVehicles = useDeferredValue(query.data?.items ?? NO_VEHICLES);
  const vehicles = useMemo(
    () => searchVehicles(filterByStatus(allVehicles, status), q),
    [allVehicles, status, q],
  );
  const statusCounts = useMemo(() => countByStatus(allVehicles), [allVehicles]);
  const selectedVehicle = allVehicles.find(({ id }) => id === selectedId);
  const reservationId = selectedVehicle?.trip?.reservationId;
  const { data: reservation } = useReservation(reservationId, { enabled: Boolean(reservationId) });
  const isLoaded = allVehicles !== NO_VEHICLES;

  return { query, isLoaded, allVehicles, vehicles, statusCounts, selectedVehicle, reservation };
}
