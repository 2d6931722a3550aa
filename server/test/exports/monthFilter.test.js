import { describe, expect, it } from 'vitest';
import { createClientHistory } from './statementFixtures.js';

async function listNumbers(caller, month) {
  return (await caller.get('/reservations', { month })).body.items.map(({ number }) => number);
}

describe("the reservation list's month filter", () => {
  it('puts a trip across midnight in the month of its start only', async () => {
    const { dispatcher, insertTrip } = await createClientHistory();
    const number = await insertTrip('2026-12-31T23:30:00+01:00');

    expect(await listNumbers(dispatcher, '2026-12')).toEqual([number]);
    expect(await listNumbers(dispatcher, '2027-01')).toEqual([]);
  });

  it('bounds a month by its local midnights across a daylight saving change', async () => {
    const { dispatcher, insertTrip } = await createClientHistory();
    await insertTrip('2026-02-28T23:59:59+01:00');
    const firstNumber = await insertTrip('2026-03-01T00:00:00+01:00');
    const lastNumber = await insertTrip('2026-03-31T23:59:59+02:00');
    await insertTrip('2026-04-01T00:00:00+02:00');

    expect(await listNumbers(dispatcher, '2026-03')).toEqual([firstNumber, lastNumber]);
  });

  it('is a period that can be counted', async () => {
    const { dispatcher, insertTrip } = await createClientHistory();
    await insertTrip('2026-12-10T09:00:00+01:00');

    const response = await dispatcher.get('/reservations/counts', { month: '2026-12' });

    expect(response.body).toMatchObject({ completed: 1, total: 1 });
  });

  it.each(['2026-13', '2026-1', '0000-01', '2026-12-01'])('refuses %s', async (month) => {
    const { dispatcher } = await createClientHistory();

    expect((await dispatcher.get('/reservations', { month })).body.fieldErrors).toEqual({ month: 'invalid' });
  });
});
