import { randomUUID } from 'node:crypto';
import { createSolvedPlan } from '../dayPlans/dayPlanFixtures.js';
import { createIntegrationRecords } from '../integrations/integrationFixtures.js';
import { requireSuccess } from '../support/apiClient.js';
import { createImage, createReport, uploadPhoto } from '../support/reportFixtures.js';
import { bookReservation, buildWindow, PICKUP } from '../support/reservationFixtures.js';
import { bookSeries } from '../support/seriesFixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';

/** Part of every record's name, so that a response which leaks a name without its id is caught too. */
export const PRIVATE_TEXT = 'Confidential';

export const PHOTO_CONTENT = await createImage().jpeg().toBuffer();

export function buildPing({ activeTrip, clock }) {
  return { reservationId: activeTrip.id, ...PICKUP, recordedAt: clock.now().toISOString() };
}

async function createPeople({ administrator, createClient, createUser, createDriver }) {
  const client = await createClient(PRIVATE_TEXT);
  return {
    client,
    profile: await requireSuccess(administrator.post('/profiles', { name: PRIVATE_TEXT, privileges: [] })),
    clientUser: await createUser({ displayName: PRIVATE_TEXT, clientId: client.id }),
    invitedUser: await createUser({ displayName: PRIVATE_TEXT, passwordHash: null }),
    driver: await createDriver({ displayName: PRIVATE_TEXT }),
  };
}

/** Each trip takes the only driver and vehicle that are free when it is booked. */
async function createTrips({ administrator, clock, createVehicle, createDriver }, { client, clientUser }) {
  const bookTrip = (requester, startTime) =>
    bookReservation(requester, {
      clientId: client.id,
      pickupAddress: PRIVATE_TEXT,
      ...buildWindow(startTime, '09:00'),
    });

  const vehicle = await createVehicle({ make: PRIVATE_TEXT });
  const reservation = await bookTrip(administrator, '08:10');

  const activeVehicle = await createVehicle({ make: PRIVATE_TEXT });
  const activeDriver = await createDriver({ displayName: PRIVATE_TEXT });
  const activeTrip = await bookTrip(clientUser, '08:00');
  await requireSuccess(activeDriver.post(`/reservations/${activeTrip.id}/start`));
  await requireSuccess(activeDriver.post('/positions', { pings: [buildPing({ activeTrip, clock })] }));
  return { vehicle, reservation, activeVehicle, activeDriver, activeTrip };
}

async function createOtherRecords({ administrator }, { client, driver }, { reservation }) {
  const report = await createReport(driver, {
    title: PRIVATE_TEXT,
    reservationId: reservation.id,
    photoIds: [randomUUID()],
  });
  await requireSuccess(uploadPhoto(driver, report, { content: PHOTO_CONTENT }));
  const savedAddress = { name: PRIVATE_TEXT, address: PRIVATE_TEXT, ...PICKUP, clientId: client.id };
  const absence = { driverId: driver.id, fromDate: '2027-02-01', toDate: '2027-02-02' };
  const series = await bookSeries(administrator, {
    clientId: client.id,
    pickupAddress: PRIVATE_TEXT,
    assignMode: 'manual',
    endDate: '2027-01-18',
  });
  return {
    report,
    series,
    occurrence: series.reservation,
    savedAddress: await requireSuccess(administrator.post('/saved-addresses', savedAddress)),
    absence: await requireSuccess(administrator.post('/absences', absence)),
  };
}

/** A business-to-business organization with a record of every type. Those that have a client belong to `client`. */
export async function createScenario() {
  const testOrganization = await createTestOrganization({ mode: 'b2b' });
  const people = await createPeople(testOrganization);
  const trips = await createTrips(testOrganization, people);
  const records = { ...people, ...trips, ...(await createOtherRecords(testOrganization, people, trips)) };
  [records.notification] = (await requireSuccess(people.driver.get('/notifications'))).items;
  Object.assign(records, await createIntegrationRecords(testOrganization, PRIVATE_TEXT));
  records.dayPlan = await createSolvedPlan(testOrganization);
  return { ...testOrganization, ...records, privateIds: Object.values(records).map((record) => record.id) };
}

/** The record that a field such as `vehicleId` refers to, in a body or a query. */
export function getReferencedId(scenario, field) {
  const recordsByField = {
    actorId: scenario.administrator,
    authorId: scenario.driver,
    clientId: scenario.client,
    driverId: scenario.driver,
    profileId: scenario.profile,
    requesterId: scenario.clientUser,
    reservationId: scenario.reservation,
    seriesId: scenario.series,
    vehicleId: scenario.vehicle,
  };
  if (!recordsByField[field]) throw new Error(`The scenario has no record for the field ${field}`);
  return recordsByField[field].id;
}
