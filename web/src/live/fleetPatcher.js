const FLEET_QUERY_KEY = ['vehiclePositions'];

/**
 * Writes changed vehicles into the live map's cached fleet. Returns false when the fleet must be fetched again: the
 * server orders it by plate, and a response that is under way may predate the change.
 */
export function patchFleet(queryClient, changedVehicles) {
  const { data: fleet, fetchStatus } = queryClient.getQueryState(FLEET_QUERY_KEY) ?? {};
  if (!fleet) return false;

  const changedVehiclesById = new Map(changedVehicles.map((vehicle) => [vehicle.id, vehicle]));
  const items = fleet.items.map((vehicle) => changedVehiclesById.get(vehicle.id) ?? vehicle);
  queryClient.setQueryData(FLEET_QUERY_KEY, { items });

  const samePlateVehicles = fleet.items.filter(
    ({ id, plate }) => changedVehiclesById.get(id)?.plate === plate,
  );
  return fetchStatus === 'idle' && samePlateVehicles.length === changedVehicles.length;
}
