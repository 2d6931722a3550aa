/** @import { CreateVehicle, UpdateVehicle, Vehicle, VehiclePage, operations } from './generated/schema' */

/**
 * @param {operations['listVehicles']['parameters']['query']} query
 * @returns {Promise<VehiclePage>}
 */
export function listVehicles(client, query) {
  return client.get('/vehicles', { params: query });
}

/** @returns {Promise<Vehicle>} */
export function getVehicle(client, vehicleId) {
  return client.get(`/vehicles/${vehicleId}`);
}

/**
 * @param {CreateVehicle} values
 * @returns {Promise<Vehicle>}
 */
export function createVehicle(client, values) {
  return client.post('/vehicles', values);
}

/**
 * @param {UpdateVehicle} changes
 * @returns {Promise<Vehicle>}
 */
export function updateVehicle(client, vehicleId, changes) {
  return client.patch(`/vehicles/${vehicleId}`, changes);
}
