import { searchItems } from '../format/searchText';

/** The items of GET /vehicles/positions whose plate, make, model or driver hold every word of `text`. */
export function searchVehicles(vehicles, text) {
  return searchItems(vehicles, text, ({ plate, make, model, trip }) => [
    plate,
    make,
    model,
    trip?.driverName,
  ]);
}

/** Retired vehicles appear only when `status` asks for them, or when the map was opened on one. */
export function filterByStatus(vehicles = [], status, initialVehicleId) {
  if (status) return vehicles.filter((vehicle) => vehicle.status === status);
  return vehicles.filter((vehicle) => vehicle.status !== 'retired' || vehicle.id === initialVehicleId);
}
