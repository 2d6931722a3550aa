import sql from 'sql-template-tag';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { buildVehicleLine, listErrors, VEHICLE_HEADER } from './importFixtures.js';
import { bookTrip, createFleetOrganization } from './vehicleImportFixtures.js';

describe('POST /imports/vehicles', () => {
  it('adds a vehicle and records its event', async () => {
    const { importVehicles, listVehicles, listEvents, dispatcher } = await createFleetOrganization();

    const { body } = await importVehicles([VEHICLE_HEADER, buildVehicleLine('AB-123')]);

    const [vehicle] = await listVehicles();
    expect(body).toMatchObject({ createdCount: 1, updatedCount: 0, errors: [] });
    expect(vehicle).toMatchObject({
      plate: 'AB-123',
      make: 'Citroën',
      mileageKm: 12_500,
      status: 'available',
    });
    expect(await listEvents(vehicle.id)).toMatchObject([{ type: 'vehicle.created', actorId: dispatcher.id }]);
  });

  it('writes nothing in a dry run', async () => {
    const { importVehicles, listVehicles } = await createFleetOrganization();

    const { body } = await importVehicles([VEHICLE_HEADER, buildVehicleLine('A1')], { dryRun: true });

    expect([body.createdCount, await listVehicles()]).toEqual([1, []]);
  });

  it('refuses a mistyped dryRun', async () => {
    const { importVehicles, listVehicles } = await createFleetOrganization();

    const { status } = await importVehicles([VEHICLE_HEADER, buildVehicleLine('A1')], { dryrun: true });

    expect([status, await listVehicles()]).toEqual([422, []]);
  });

  it('imports the valid rows, and reports the others by row and column', async () => {
    const { importVehicles, listVehicles } = await createFleetOrganization();
    const lines = [VEHICLE_HEADER, ...['A-1', '', 'a 1'].map(buildVehicleLine), 'B2,Ford,,1800,Coal,5,0'];

    const response = await importVehicles(lines);

    expect(listErrors(response)).toEqual([
      [3, 'Plate', 'required'],
      [4, 'Plate', 'duplicate_key'],
      [5, 'Year', 'out_of_range'],
      [5, 'Fuel', 'unknown_choice'],
      [5, 'Model', 'required'],
    ]);
    expect(response.body).toMatchObject({ createdCount: 1, rejectedCount: 3 });
    expect(await listVehicles()).toMatchObject([{ plate: 'A-1' }]);
  });

  it('names the row, the value and the fix of an ambiguous date', async () => {
    const { importVehicles } = await createFleetOrganization();

    const { body } = await importVehicles([
      `${VEHICLE_HEADER},Next service`,
      `${buildVehicleLine('A1')},03/04/2027`,
    ]);

    expect(body.errors[0].message).toMatch(
      /^Row 2, column Next service, value "03\/04\/2027".*dateOrder=dayFirst/,
    );
  });

  it('updates by plate, and only the fields whose cells are filled', async () => {
    const { importVehicles, createVehicle, listVehicles, listEvents } = await createFleetOrganization();
    const vehicle = await createVehicle({
      plate: 'AB-123',
      nextServiceDate: '2030-01-01',
      status: 'retired',
    });

    const { body } = await importVehicles(['Plate,Make,Mileage,Next service', 'ab 123,,30000,'], {
      'default.make': 'Ford',
      'default.seats': '2',
    });

    expect(body).toMatchObject({ createdCount: 0, updatedCount: 1 });
    expect(await listVehicles()).toEqual([{ ...vehicle, mileageKm: 30_000 }]);
    expect((await listEvents(vehicle.id))[1].newValues).toEqual({ mileageKm: 30_000 });
  });

  it('records no event for an unchanged row', async () => {
    const { importVehicles, listVehicles, listEvents } = await createFleetOrganization();
    const lines = [VEHICLE_HEADER, buildVehicleLine('A1')];
    await importVehicles(lines);

    const { body } = await importVehicles(lines);

    expect(body).toMatchObject({ createdCount: 0, updatedCount: 0, unchangedCount: 1 });
    expect(await listEvents((await listVehicles())[0].id)).toHaveLength(1);
  });

  it('adds each vehicle once when two imports run at the same time', async () => {
    const { importVehicles } = await createFleetOrganization();
    const lines = [VEHICLE_HEADER, buildVehicleLine('A1')];

    const responses = await Promise.all([importVehicles(lines), importVehicles(lines)]);

    expect(responses.map(({ body }) => body.createdCount).sort()).toEqual([0, 1]);
  });

  it('saves no row when a later statement fails', async () => {
    const { importVehicles, listVehicles, db } = await createFleetOrganization({
      logger: createLogger('silent'),
    });
    await db.executeStatement(
      sql`ALTER TABLE events ADD CONSTRAINT failure CHECK (record_label <> 'FAIL-1')`,
    );
    onTestFinished(() => db.executeStatement(sql`ALTER TABLE events DROP CONSTRAINT failure`));

    const { status } = await importVehicles([VEHICLE_HEADER, ...['A1', 'FAIL-1'].map(buildVehicleLine)]);

    expect([status, await listVehicles()]).toEqual([500, []]);
  });

  it.each(['Seats\nA1,1', 'Status\nA1,Retired'])(
    'counts and keeps the trips that %j affects',
    async (text) => {
      const testOrganization = await createFleetOrganization();
      const { importVehicles, createVehicle, dispatcher } = testOrganization;
      await createVehicle({ plate: 'A1' });
      const { id } = await bookTrip(testOrganization);

      const { body } = await importVehicles([`Plate,${text}`]);

      expect(body.affectedTripCount).toBe(1);
      expect((await dispatcher.get(`/reservations/${id}`)).body).toMatchObject({
        status: 'assigned',
        alerts: ['vehicle_unavailable'],
      });
    },
  );
});
