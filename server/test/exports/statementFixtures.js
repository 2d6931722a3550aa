import sql from 'sql-template-tag';
import { buildInsertValues } from '../../src/models/sqlFragments.js';
import { buildReservation } from '../support/reservationFixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';

const HOUR_MS = 3_600_000;

/** A business-to-business organization with a `client`, its `coordinator`, and functions that store past trips. */
export async function createClientHistory(options) {
  const testOrganization = await createTestOrganization({ mode: 'b2b', ...options });
  const { db, organization, requester, createClient, createDriver, createUser, createVehicle } =
    testOrganization;
  const client = await createClient('Société Nortec');
  const vehicle = await createVehicle();
  const driver = await createDriver({ displayName: 'Marco Silva' });
  let nextNumber = 1001;

  /** Stores a completed trip of one hour that ran as booked, and returns its number. */
  async function insertTrip(startAt, overrides) {
    const endAt = new Date(Date.parse(startAt) + HOUR_MS);
    const values = {
      ...buildReservation({ startAt, endAt, startedAt: startAt, completedAt: endAt }),
      orgId: organization.id,
      number: nextNumber++,
      clientId: client.id,
      requesterId: requester.id,
      vehicleId: vehicle.id,
      driverId: driver.id,
      status: 'completed',
      distanceKm: 10,
      createdAt: startAt,
      updatedAt: startAt,
      ...overrides,
    };
    await db.executeStatement(sql`INSERT INTO reservations ${buildInsertValues(values)}`);
    return values.number;
  }

  /** Stores `tripCount` completed trips of 10 km that all start at `startAt`. */
  async function insertTrips(startAt, tripCount) {
    const number = await insertTrip(startAt);
    const copiedColumns = sql`
      org_id, client_id, requester_id, purpose, pickup_address, pickup_lat, pickup_lng, dest_address, dest_lat,
      dest_lng, start_at, end_at, passengers, assign_mode, vehicle_id, driver_id, status, started_at, completed_at,
      distance_km, created_at, updated_at`;
    await db.executeStatement(sql`
      INSERT INTO reservations (number, ${copiedColumns})
      SELECT number + index, ${copiedColumns} FROM reservations, generate_series(1, ${tripCount - 1}) AS index
      WHERE org_id = ${organization.id} AND number = ${number}`);
    nextNumber += tripCount;
  }

  const coordinator = await createUser({ privileges: ['reservations.viewAll'], clientId: client.id });
  return { ...testOrganization, client, vehicle, driver, coordinator, insertTrip, insertTrips };
}
