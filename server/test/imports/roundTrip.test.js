import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { postFile } from './importFixtures.js';
import { bookTrip, createFleetOrganization } from './vehicleImportFixtures.js';

describe.each([
  { format: 'csv', language: 'en' },
  { format: 'csv', language: 'fr' },
  { format: 'xlsx', language: 'en' },
  { format: 'xlsx', language: 'fr' },
])('in $format and $language', (query) => {
  async function exportFleet() {
    const testOrganization = await createFleetOrganization();
    const { createVehicle, db, downloadFile } = testOrganization;
    await createVehicle({
      plate: '007',
      make: '=1+1',
      model: '-',
      nextServiceDate: '2030-04-03',
      position: { lat: 48.85, lng: -1.5 },
    });
    const { id } = await bookTrip(testOrganization);
    await db.executeStatement(
      sql`UPDATE reservations SET status = 'in_progress', started_at = now() WHERE id = ${id}`,
    );
    await createVehicle({
      plate: '+33 A',
      make: "'=Škoda",
      model: 'A; "B", C',
      fuel: 'electric',
      status: 'retired',
    });
    return { ...testOrganization, file: await downloadFile('/exports/vehicles', query) };
  }

  it('an exported list, with a vehicle in use, changes nothing', async () => {
    const { importVehicles, listVehicles, file } = await exportFleet();

    const { body } = await importVehicles(file);

    expect((await listVehicles()).map(({ status }) => status)).toContain('in_use');
    expect(body).toMatchObject({ unchangedCount: 2, errors: [] });
  });

  it('an exported list gives another organization the same vehicles', async () => {
    const source = await exportFleet();
    const target = await createFleetOrganization();

    await target.importVehicles(source.file);

    const pickFields = ({ id, orgId, status, lastLat, lastLng, lastSeenAt, ...fields }) => fields;
    expect((await target.listVehicles()).map(pickFields)).toEqual(
      (await source.listVehicles()).map(pickFields),
    );
  });

  it.each([
    ['vehicles', []],
    ['users', ['firstName']],
  ])('the template for %s has a matched header for each field', async (resource, expectedFields) => {
    const { downloadFile, administrator } = await createFleetOrganization();
    const template = await downloadFile(`/imports/${resource}/template`, query);

    const { body } = await postFile(administrator, `${resource}/columns`, template);

    expect(body.fields.filter(({ column }) => !column).map(({ name }) => name)).toEqual(expectedFields);
  });
});
