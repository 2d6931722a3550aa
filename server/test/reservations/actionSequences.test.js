import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { requireSuccess } from '../support/apiClient.js';
import { buildReservation, postAction } from '../support/reservationFixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';

const RESOURCE_COUNT = 2;
const PROPERTY_TIMEOUT_MS = 240_000;

function buildStepWindow({ clock }, { startMinutes, durationMinutes }) {
  return {
    startAt: clock.getTimeAfter({ minutes: startMinutes }),
    endAt: clock.getTimeAfter({ minutes: startMinutes + durationMinutes }),
  };
}

/** Picks among the reservations that have one of `statuses`, so that most steps do something. */
function defineReservationAction(statuses, sendRequest) {
  return (fleet, step, reservations) => {
    const candidates = reservations.filter(({ status }) => statuses.includes(status));
    if (candidates.length === 0) return null;
    return sendRequest(fleet, candidates[step.reservationIndex % candidates.length], step);
  };
}

const ACTIONS = {
  book: (fleet, step) =>
    fleet.dispatcher.post(
      '/reservations',
      buildReservation({ assignMode: step.assignMode, ...buildStepWindow(fleet, step) }),
    ),
  move: defineReservationAction(['requested', 'assigned'], (fleet, { id, version }, step) =>
    fleet.dispatcher.patch(`/reservations/${id}`, { version, ...buildStepWindow(fleet, step) }),
  ),
  assign: defineReservationAction(
    ['requested', 'assigned'],
    ({ dispatcher, vehicles, drivers }, reservation, step) =>
      postAction(dispatcher, reservation, 'assign', {
        vehicleId: vehicles[step.vehicleIndex].id,
        driverId: drivers[step.driverIndex].id,
      }),
  ),
  unassign: defineReservationAction(['assigned'], ({ dispatcher }, reservation) =>
    postAction(dispatcher, reservation, 'unassign'),
  ),
  cancel: defineReservationAction(['assigned', 'in_progress'], ({ dispatcher }, reservation) =>
    postAction(dispatcher, reservation, 'cancel', { reason: 'Plans changed' }),
  ),
  start: defineReservationAction(['assigned'], ({ drivers }, reservation) =>
    postAction(
      drivers.find((driver) => driver.id === reservation.driverId),
      reservation,
      'start',
    ),
  ),
  complete: defineReservationAction(['in_progress'], ({ dispatcher }, reservation) =>
    postAction(dispatcher, reservation, 'complete'),
  ),
  setVehicleStatus: ({ dispatcher, vehicles, baseStatusesById }, { vehicleIndex, baseStatus }) => {
    baseStatusesById[vehicles[vehicleIndex].id] = baseStatus;
    return dispatcher.patch(`/vehicles/${vehicles[vehicleIndex].id}`, { status: baseStatus });
  },
  reassign: ({ dispatcher, vehicles }, { vehicleIndex }) =>
    dispatcher.post('/reservations/reassign', { vehicleId: vehicles[vehicleIndex].id }),
  advanceClock: ({ clock }, { durationMinutes }) => clock.advanceBy({ minutes: durationMinutes }),
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'book', 'book', 'start', 'start'),
  reservationIndex: fc.nat(10),
  vehicleIndex: fc.nat(RESOURCE_COUNT - 1),
  driverIndex: fc.nat(RESOURCE_COUNT - 1),
  startMinutes: fc.constantFrom(0, 15, 30, 60),
  durationMinutes: fc.constantFrom(15, 30, 60),
  assignMode: fc.constantFrom('auto', 'auto', 'manual'),
  baseStatus: fc.constantFrom('available', 'maintenance'),
});

async function createFleet() {
  const testOrganization = await createTestOrganization();
  const createResources = (createResource) =>
    Promise.all(Array.from({ length: RESOURCE_COUNT }, () => createResource()));
  const vehicles = await createResources(testOrganization.createVehicle);
  const drivers = await createResources(testOrganization.createDriver);
  const baseStatusesById = Object.fromEntries(vehicles.map(({ id }) => [id, 'available']));
  return { ...testOrganization, vehicles, drivers, baseStatusesById };
}

function isDoubleBooking(first, second) {
  const isResourceShared = first.vehicleId === second.vehicleId || first.driverId === second.driverId;
  const isOverlapping = first.startAt < second.endAt && second.startAt < first.endAt;
  const areBothRunning = first.status === 'in_progress' && second.status === 'in_progress';
  return isResourceShared && (isOverlapping || areBothRunning);
}

function expectNoDoubleBooking(reservations) {
  const bookings = reservations.filter(({ status }) => status === 'assigned' || status === 'in_progress');
  const doubleBookings = bookings.filter((first, index) =>
    bookings.slice(index + 1).some((second) => isDoubleBooking(first, second)),
  );
  expect(doubleBookings).toEqual([]);
}

async function expectVehicleStatuses({ dispatcher, baseStatusesById }, reservations) {
  const { items: vehicles } = await requireSuccess(dispatcher.get('/vehicles'));
  for (const { id, status } of vehicles) {
    const isOnTrip = reservations.some((trip) => trip.vehicleId === id && trip.status === 'in_progress');
    expect(status).toBe(isOnTrip ? 'in_use' : baseStatusesById[id]);
  }
}

it(
  'finds no double booking and no wrong vehicle status in random action sequences',
  async () => {
    const succeededActions = new Set();

    async function runSteps(steps) {
      const fleet = await createFleet();
      let reservations = [];
      for (const step of steps) {
        const response = await ACTIONS[step.action](fleet, step, reservations);
        if (!response) continue;
        expect(response.status).toBeLessThan(500);
        // The rules must refuse an overlap themselves: automatic assignment never reaches the constraint.
        if (step.action === 'book' || step.action === 'reassign') expect(response.ok).toBe(true);
        if (response.ok) succeededActions.add(step.action);

        const { items } = await requireSuccess(fleet.dispatcher.get('/reservations'));
        reservations = items.sort((first, second) => first.number - second.number);
        expectNoDoubleBooking(reservations);
        await expectVehicleStatuses(fleet, reservations);
      }
    }

    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 25, maxLength: 40 });
    await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), { seed: 20270112, numRuns: 15 });

    expect([...succeededActions, 'advanceClock'].sort()).toEqual(Object.keys(ACTIONS).sort());
  },
  PROPERTY_TIMEOUT_MS,
);
