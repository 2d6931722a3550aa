import { describe, expect, it } from 'vitest';
import { buildReservation, buildWindow, createAssignedReservation } from '../support/reservationFixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';

const KEY_HEADER = { 'Idempotency-Key': 'first-tap' };

function bookWithKey(caller, overrides) {
  return caller.post('/reservations', buildReservation(overrides), KEY_HEADER);
}

describe('Idempotency-Key', () => {
  it('answers a repeat with the first response, even when the start has passed', async () => {
    const { requester, clock } = await createTestOrganization();
    const firstResponse = await bookWithKey(requester);
    clock.advanceBy({ hours: 3 });

    const repeatResponse = await bookWithKey(requester);

    expect(repeatResponse.status).toBe(201);
    expect(repeatResponse.body).toEqual(firstResponse.body);
  });

  it('creates one reservation from concurrent repeats', async () => {
    const { requester } = await createTestOrganization();

    const responses = await Promise.all(Array.from({ length: 5 }, () => bookWithKey(requester)));

    const { items } = (await requester.get('/reservations')).body;
    expect(items).toHaveLength(1);
    expect(responses.map((response) => response.body.id)).toEqual(Array(5).fill(items[0].id));
  });

  it('is refused with another body', async () => {
    const { requester } = await createTestOrganization();
    await bookWithKey(requester);

    const response = await bookWithKey(requester, { passengers: 3 });

    expect(response).toMatchObject({ status: 422, body: { code: 'idempotency_key_reused' } });
  });

  it('is scoped to its caller', async () => {
    const { requester, technician } = await createTestOrganization();
    await bookWithKey(requester);

    expect((await bookWithKey(technician)).body).toMatchObject({ number: 1002, requesterId: technician.id });
  });

  it('is scoped to its path', async () => {
    const { dispatcher, reservation } = await createAssignedReservation();
    await bookWithKey(dispatcher);

    const response = await dispatcher.post(
      `/reservations/${reservation.id}/unassign`,
      { version: 1 },
      KEY_HEADER,
    );

    expect(response.body).toMatchObject({ id: reservation.id, status: 'requested' });
  });

  it('is not stored by a failure', async () => {
    const { requester } = await createTestOrganization();
    await bookWithKey(requester, buildWindow('10:00', '09:00'));

    expect((await bookWithKey(requester)).status).toBe(201);
  });

  it('makes a repeated cancellation a success, not a version conflict', async () => {
    const { requester, reservation } = await createAssignedReservation();
    const cancelWithKey = () =>
      requester.post(`/reservations/${reservation.id}/cancel`, { version: 1, reason: 'Ill' }, KEY_HEADER);
    await cancelWithKey();

    expect((await cancelWithKey()).body).toMatchObject({ status: 'cancelled', version: 2 });
  });
});
