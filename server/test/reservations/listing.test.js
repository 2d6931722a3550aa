import { beforeAll, describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/apiClient.js';
import { bookReservation, buildWindow, postAction } from '../support/reservationFixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';

async function listNumbers(caller, query) {
  const { items } = await requireSuccess(caller.get('/reservations', query));
  return items.map((reservation) => reservation.number);
}

/** 1001 is assigned today, 1002 is requested across midnight, 1003 is cancelled on 14 January. */
async function createSchedule() {
  const testOrganization = await createTestOrganization({ mode: 'b2b' });
  const { dispatcher, requester, createClient, createDriver, createVehicle } = testOrganization;
  const client = await createClient('Andina Labs');
  const driver = await createDriver({ displayName: 'Lucía Ramos' });
  const vehicle = await createVehicle({ plate: 'SCA 1937' });

  await bookReservation(requester, { pickupAddress: 'Teatro Solís' });
  const overnightWindow = { startAt: '2027-01-12T22:30:00Z', endAt: '2027-01-12T23:30:00Z' };
  await bookReservation(dispatcher, { assignMode: 'manual', clientId: client.id, ...overnightWindow });
  const lastValues = {
    assignMode: 'manual',
    destAddress: 'Hall 100% Bio',
    ...buildWindow('09:00', '10:00', '2027-01-14'),
  };
  await postAction(dispatcher, await bookReservation(dispatcher, lastValues), 'cancel', { reason: 'Strike' });
  return { ...testOrganization, client, driver, vehicle };
}

let schedule;
beforeAll(async () => {
  schedule = await createSchedule();
});

describe('GET /reservations', () => {
  it.each([
    [{}, [1001, 1002, 1003]],
    [{ order: 'desc' }, [1003, 1002, 1001]],
    [{ status: 'requested' }, [1002]],
    [{ status: 'open' }, [1001, 1002]],
    [{ status: 'assigned,cancelled' }, [1001, 1003]],
    [{ date: '2027-01-12' }, [1001, 1002]],
    [{ date: '2027-01-13' }, [1002]],
    [{ fromDate: '2027-01-13' }, [1002, 1003]],
    [{ toDate: '2027-01-13' }, [1001, 1002]],
    [{ q: 'R-1002' }, [1002]],
    [{ q: '1003' }, [1003]],
    [{ q: 'SOLIS' }, [1001]],
    [{ q: 'te' }, [1001]],
    [{ q: '100% b' }, [1003]],
    [{ q: 'bio 100' }, [1003]],
    [{ q: "\\ ' & :*" }, []],
    [{ q: 'a_d' }, []],
    [{ q: '---' }, []],
    [{ q: 'andina' }, [1002]],
    [{ q: 'lucia' }, [1001]],
    [{ q: 'sca-19' }, [1001]],
    [{ q: 'clignancourt', status: 'requested' }, [1002]],
  ])('filters by %j', async (query, expectedNumbers) => {
    expect(await listNumbers(schedule.dispatcher, query)).toEqual(expectedNumbers);
  });

  it.each([
    ['client', [1002]],
    ['driver', [1001]],
    ['vehicle', [1001]],
    ['requester', [1001]],
  ])('filters by %s', async (recordType, expectedNumbers) => {
    const query = { [`${recordType}Id`]: schedule[recordType].id };

    expect(await listNumbers(schedule.dispatcher, query)).toEqual(expectedNumbers);
  });

  it.each([
    { status: 'lost' },
    { date: '12/01/2027' },
    { driverId: '7' },
    { cursor: 'x' },
    { hasAlerts: 'maybe' },
  ])('names the invalid filter in %j', async (query) => {
    const response = await schedule.dispatcher.get('/reservations', query);

    expect(Object.keys(response.body.fieldErrors)).toEqual(Object.keys(query));
  });

  it('lists each reservation as its detail', async () => {
    const [listedReservation] = (await schedule.dispatcher.get('/reservations')).body.items;

    expect((await schedule.dispatcher.get(`/reservations/${listedReservation.id}`)).body).toEqual(
      listedReservation,
    );
  });

  it.each(['asc', 'desc'])(
    'pages through equal starts in %s order without a gap or a repeat',
    async (order) => {
      const { requester } = await createTestOrganization();
      await Promise.all(Array.from({ length: 5 }, () => bookReservation(requester)));

      const firstPage = (await requester.get('/reservations', { order, limit: 3 })).body;
      const remainingNumbers = await listNumbers(requester, { order, cursor: firstPage.nextCursor });

      const numbers = [...firstPage.items.map((reservation) => reservation.number), ...remainingNumbers];
      expect(numbers.sort()).toEqual([1001, 1002, 1003, 1004, 1005]);
    },
  );

  it("lists a trip at 00:30 under that date of the organization's zone", async () => {
    const { requester } = await createTestOrganization();

    const { startAt } = await bookReservation(requester, {
      startAt: '2027-05-31T18:30:00-04:00',
      endAt: '2027-06-01T01:30:00+02:00',
    });

    expect(startAt).toBe('2027-05-31T22:30:00.000Z');
    expect(await listNumbers(requester, { date: '2027-06-01' })).toEqual([1001]);
    expect(await listNumbers(requester, { date: '2027-05-31' })).toEqual([]);
  });
});

describe('GET /reservations/counts', () => {
  it("counts a day's reservations by status", async () => {
    const response = await schedule.dispatcher.get('/reservations/counts', { date: '2027-01-12' });

    expect(response.body).toEqual({
      requested: 1,
      assigned: 1,
      in_progress: 0,
      completed: 0,
      cancelled: 0,
      open: 2,
      total: 2,
    });
  });

  it('applies the other filters to a period', async () => {
    const query = { fromDate: '2027-01-01', toDate: '2027-01-31', q: 'bio' };

    expect((await schedule.dispatcher.get('/reservations/counts', query)).body).toMatchObject({
      cancelled: 1,
      total: 1,
    });
  });

  it.each([{}, { fromDate: '2027-01-01' }, { fromDate: '2027-01-01', toDate: '2027-02-01' }])(
    'refuses the unbounded or too long period %j',
    async (query) => {
      expect((await schedule.dispatcher.get('/reservations/counts', query)).status).toBe(422);
    },
  );
});
