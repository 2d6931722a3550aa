import { createContext } from '../../src/context.js';
import { solveDayPlan } from '../../src/services/dayPlans.js';
import { requireSuccess } from '../support/apiClient.js';
import { bookReservation, buildWindow, getPositionNorthOfPickup } from '../support/reservationFixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';

export const DATE = '2027-01-12';

/** Runs this plan's job alone, so that the organization's other jobs stay pending. */
export async function createSolvedPlan({ dispatcher, dependencies, organization }, date = DATE) {
  const { id } = await requireSuccess(dispatcher.post('/day-plans', { date }));
  await solveDayPlan(createContext(dependencies), { orgId: organization.id, dayPlanId: id });
  return requireSuccess(dispatcher.get(`/day-plans/${id}`));
}

export function applyPlan(caller, dayPlan) {
  return caller.post(`/day-plans/${dayPlan.id}/apply`);
}

/** Books a trip between two points of one meridian, given in km north of PICKUP. */
export function bookTrip(caller, [startTime, endTime, date], { fromKm = 0, toKm = 0, ...overrides } = {}) {
  const pickup = getPositionNorthOfPickup(fromKm);
  const destination = getPositionNorthOfPickup(toKm);
  return bookReservation(caller, {
    ...buildWindow(startTime, endTime, date),
    pickupLat: pickup.lat,
    destLat: destination.lat,
    ...overrides,
  });
}

/** An organization with one driver for each vehicle. The vehicles stand `positionsKm` north of PICKUP. */
export async function createFleet(positionsKm) {
  const testOrganization = await createTestOrganization();
  const vehicles = [];
  const drivers = [];
  for (const positionKm of positionsKm) {
    vehicles.push(await testOrganization.createVehicle({ position: getPositionNorthOfPickup(positionKm) }));
    drivers.push(await testOrganization.createDriver({ displayName: `Driver ${drivers.length + 1}` }));
  }
  return { ...testOrganization, vehicles, drivers };
}

/** Two simultaneous trips that automatic assignment gives 14 km of approach. Swapping their vehicles leaves 6. */
export async function createSwappableDay() {
  const fleet = await createFleet([0, 10]);
  const firstTrip = await bookTrip(fleet.requester, ['10:00', '11:00'], { fromKm: 4 });
  const secondTrip = await bookTrip(fleet.requester, ['10:00', '11:00'], { fromKm: 0 });
  return { ...fleet, firstTrip, secondTrip };
}
