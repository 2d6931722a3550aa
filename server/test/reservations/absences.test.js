import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/apiClient.js';
import { createTestOrganization } from '../support/testOrganization.js';

async function createOrganizationWithAbsence() {
  const testOrganization = await createTestOrganization();
  const driver = await testOrganization.createDriver();
  const postAbsence = (values) =>
    testOrganization.dispatcher.post('/absences', {
      driverId: driver.id,
      fromDate: '2027-01-13',
      toDate: '2027-01-15',
      ...values,
    });
  return { ...testOrganization, driver, postAbsence, absence: await requireSuccess(postAbsence()) };
}

describe('absences', () => {
  it('are listed by first day, across pages', async () => {
    const { dispatcher, absence, postAbsence } = await createOrganizationWithAbsence();
    await postAbsence({ fromDate: '2027-01-12', toDate: '2027-01-12' });
    const { nextCursor } = (await dispatcher.get('/absences', { limit: 1 })).body;

    expect((await dispatcher.get('/absences', { cursor: nextCursor })).body.items).toEqual([absence]);
  });

  it.each([
    [{ fromDate: '2027-01-15' }, 1],
    [{ fromDate: '2027-01-16' }, 0],
    [{ toDate: '2027-01-12' }, 0],
  ])('are filtered by %j', async (query, expectedCount) => {
    const { dispatcher } = await createOrganizationWithAbsence();

    expect((await dispatcher.get('/absences', query)).body.items).toHaveLength(expectedCount);
  });

  it('are visible to their driver, not to a colleague', async () => {
    const { driver, requester, absence } = await createOrganizationWithAbsence();

    expect((await driver.get('/absences')).body.items).toEqual([absence]);
    expect((await requester.get('/absences')).body.items).toEqual([]);
  });

  it('cannot end before they start', async () => {
    const { postAbsence } = await createOrganizationWithAbsence();

    expect((await postAbsence({ fromDate: '2027-02-01' })).body.fieldErrors).toEqual({
      toDate: 'before_first_day',
    });
  });

  it('cannot overlap for one driver', async () => {
    const { postAbsence } = await createOrganizationWithAbsence();

    expect((await postAbsence({ fromDate: '2027-01-15', toDate: '2027-01-20' })).body.code).toBe(
      'absence_overlap',
    );
  });

  it("cannot be set for another organization's driver", async () => {
    const { postAbsence } = await createOrganizationWithAbsence();
    const driver = await (await createTestOrganization()).createDriver();

    expect((await postAbsence({ driverId: driver.id })).body.fieldErrors).toEqual({
      driverId: 'unknown_driver',
    });
  });

  it('are deleted with an event', async () => {
    const { dispatcher, absence, listEvents } = await createOrganizationWithAbsence();

    await requireSuccess(dispatcher.delete(`/absences/${absence.id}`));

    expect((await dispatcher.get('/absences')).body.items).toEqual([]);
    expect(await listEvents(absence.id)).toMatchObject([
      { type: 'absence.created' },
      { type: 'absence.deleted' },
    ]);
  });

  it('cannot be deleted by their driver', async () => {
    const { driver, absence } = await createOrganizationWithAbsence();

    expect((await driver.delete(`/absences/${absence.id}`)).status).toBe(403);
  });

  it('cannot be deleted by another organization', async () => {
    const { absence } = await createOrganizationWithAbsence();
    const { dispatcher } = await createTestOrganization();

    expect((await dispatcher.delete(`/absences/${absence.id}`)).status).toBe(404);
  });
});
