import {
  DEMO_DRIVER_VEHICLE,
  MAINTENANCE_VEHICLE,
  RETIRED_VEHICLE,
  SIMULATED_VEHICLES,
  SPARE_VEHICLES,
} from '../organization/vehicles.js';
import { getAddress, ROUTES } from '../simulator/routes.js';
import { getRelativeDate } from '../simulator/timetable.js';

const DEPOT = getAddress('Vilardebó 1564');

const SAVED_ADDRESSES = [
  { name: 'Meridian depot', address: DEPOT },
  { name: 'Airport arrivals', address: getAddress('Aeropuerto de Carrasco') },
  { name: 'Bus terminal', address: getAddress('Terminal Tres Cruces') },
  {
    name: 'Austral Pharma head office',
    address: getAddress('Avenida General Rivera 6784'),
    clientName: 'Austral Pharma',
  },
  {
    name: 'Austral Pharma plant',
    address: getAddress('Camino Maldonado 5915'),
    clientName: 'Austral Pharma',
  },
  { name: 'Edison substation', address: getAddress('Camino Edison 4020'), clientName: 'Río Plata Energy' },
  { name: 'Ceibo campus', address: getAddress('Facultad de Ingeniería'), clientName: 'Ceibo Software' },
];

function buildVehicle({ dueInDays, ...fields }, position, seedTime) {
  const [nextServiceDate, insuranceExpiry] = dueInDays.map((dayOffset) =>
    getRelativeDate(seedTime, dayOffset),
  );
  return { ...fields, nextServiceDate, insuranceExpiry, lastLat: position.lat, lastLng: position.lng };
}

/** Parks the vehicles at the routes' pickups, so that automatic assignment uses all of them. */
export async function seedVehicles({ administrator, seedTime }) {
  const activeVehicles = [DEMO_DRIVER_VEHICLE, ...SIMULATED_VEHICLES, ...SPARE_VEHICLES, MAINTENANCE_VEHICLE];
  const vehicleIdsByPlate = new Map();
  for (const [index, vehicle] of activeVehicles.entries()) {
    const { id } = await administrator.post(
      '/vehicles',
      buildVehicle(vehicle, ROUTES[index].pickup, seedTime),
    );
    vehicleIdsByPlate.set(vehicle.plate, id);
  }
  await administrator.post('/vehicles', {
    ...buildVehicle(RETIRED_VEHICLE, DEPOT, seedTime),
    status: 'retired',
  });
  return vehicleIdsByPlate;
}

export async function moveVehicleToMaintenance({ administrator, vehicleIdsByPlate }) {
  const vehicleId = vehicleIdsByPlate.get(MAINTENANCE_VEHICLE.plate);
  const { lat, lng } = getAddress('Joanico 3205');
  await administrator.patch(`/vehicles/${vehicleId}`, { status: 'maintenance', lastLat: lat, lastLng: lng });
}

export async function seedSavedAddresses({ administrator, clientIdsByName }) {
  for (const { name, address, clientName } of SAVED_ADDRESSES) {
    const { label, lat, lng } = address;
    const clientId = clientIdsByName.get(clientName);
    await administrator.post('/saved-addresses', { name, address: label, lat, lng, clientId });
  }
}
