import { DEMO_LOGINS, SIMULATED_DRIVERS } from '../organization/users.js';
import { DEMO_DRIVER_VEHICLE, SIMULATED_VEHICLES } from '../organization/vehicles.js';
import { advanceTrip } from './driving.js';
import { getPostponedWindow, isForDemoDriver } from './planning.js';

export async function bookTrip({ dispatcher, ledger, userIdsByName }, booking) {
  const reservation = await dispatcher.post('/reservations', {
    ...booking.fields,
    requesterId: userIdsByName.get(booking.requester.displayName),
    assignMode: 'manual',
  });
  await ledger.insertEntry(reservation, booking);
}

/** Picks the best-ranked free vehicle and driver among the simulator's own. Without both, the trip stays as it is. */
async function assignTrip({ dispatcher, ledger, userIdsByName, now }, trip) {
  const [allowedVehicles, allowedDrivers] = isForDemoDriver(trip, now)
    ? [[DEMO_DRIVER_VEHICLE], [DEMO_LOGINS.driver]]
    : [SIMULATED_VEHICLES, SIMULATED_DRIVERS];
  const plates = allowedVehicles.map(({ plate }) => plate);
  const driverIds = allowedDrivers.map(({ displayName }) => userIdsByName.get(displayName));

  const { vehicles, drivers } = await dispatcher.get(`/reservations/${trip.id}/candidates`);
  const freeVehicles = vehicles.filter(({ unavailableReason }) => !unavailableReason);
  const vehicle = freeVehicles.find(({ plate }) => plates.includes(plate));
  const driver = drivers.find(({ id, unavailableReason }) => !unavailableReason && driverIds.includes(id));
  if (!vehicle || !driver) return;

  const assignment = { version: trip.version, vehicleId: vehicle.id, driverId: driver.id };
  const assignedTrip = await dispatcher.post(`/reservations/${trip.id}/assign`, assignment);
  await ledger.updateVersion(assignedTrip);
  if (trip.kind !== 'regular') return;

  // "Optimize day" leaves manual trips alone.
  const changes = { version: assignedTrip.version, assignMode: 'auto' };
  await ledger.updateVersion(await dispatcher.patch(`/reservations/${trip.id}`, changes));
}

async function cancelTrip({ dispatcher }, { id, version }) {
  await dispatcher.post(`/reservations/${id}/cancel`, { version, reason: 'No longer needed.' });
}

async function postponeTrip(context, trip) {
  const changes = { version: trip.version, ...getPostponedWindow(trip, context.now) };
  try {
    await context.ledger.updateVersion(await context.dispatcher.patch(`/reservations/${trip.id}`, changes));
  } catch (error) {
    if (error.status !== 409) throw error;
    // Its vehicle or driver is booked in the new window. After a person's edit, the stale version fails this too.
    await cancelTrip(context, trip);
  }
}

async function driveTrip({ sessions, now }, trip) {
  await advanceTrip(sessions.getClient(trip.simulatedDriver), trip, now);
}

export const ACTION_HANDLERS = {
  assign: assignTrip,
  cancel: cancelTrip,
  postpone: postponeTrip,
  drive: driveTrip,
};
