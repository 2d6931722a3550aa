import { describe, expect, it } from 'vitest';
import {
  bookReservation,
  buildReservation,
  buildWindow,
  createAssignedReservation,
} from '../support/reservationFixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';

describe('POST /reservations', () => {
  it('answers with the requester, the vehicle and the driver', async () => {
    const { reservation, requester, vehicle, driver } = await createAssignedReservation();

    expect(reservation).toMatchObject({
      ...buildReservation(),
      status: 'assigned',
      version: 1,
      requester: { id: requester.id, displayName: 'Requester' },
      vehicle: { id: vehicle.id, plate: vehicle.plate, seats: 9 },
      driver: { id: driver.id, displayName: 'Driver' },
      earliestStartAt: '2027-01-12T07:30:00.000Z',
    });
  });

  it('answers with the same record as the detail', async () => {
    const { reservation, requester } = await createAssignedReservation();

    expect((await requester.get(`/reservations/${reservation.id}`)).body).toEqual(reservation);
  });

  it('leaves a manual reservation requested', async () => {
    const { reservation } = await createAssignedReservation({ assignMode: 'manual' });

    expect(reservation).toMatchObject({ status: 'requested', vehicle: null, unassignedCause: null });
  });

  it('numbers reservations per organization', async () => {
    const first = await createTestOrganization();
    const second = await createTestOrganization();

    const numbers = [];
    for (const { requester } of [first, first, second])
      numbers.push((await bookReservation(requester)).number);

    expect(numbers).toEqual([1001, 1002, 1001]);
  });

  it('needs reservations.create', async () => {
    const { supervisor } = await createTestOrganization();

    expect((await supervisor.post('/reservations', buildReservation())).status).toBe(403);
  });

  it.each([
    ['an end before the start', buildWindow('10:00', '09:00'), { endAt: 'end_before_start' }],
    ['an end at the start', buildWindow('10:00', '10:00'), { endAt: 'end_before_start' }],
    ['more than 24 hours', { endAt: '2027-01-13T08:00:01Z' }, { endAt: 'window_too_long' }],
    ['a start 6 minutes ago', buildWindow('07:54', '09:00'), { startAt: 'start_in_past' }],
    ['a time without an offset', { startAt: '2027-01-12T09:00:00' }, { startAt: 'invalid' }],
    ['no passenger', { passengers: 0 }, { passengers: 'too_small' }],
    ['a pickup without coordinates', { pickupLat: undefined }, { pickupLat: 'required' }],
    ['a destination without coordinates', { destLng: null }, { destLng: 'invalid' }],
    ['a blank address', { destAddress: ' ' }, { destAddress: 'required' }],
    ['notes past the limit', { notes: 'x'.repeat(2001) }, { notes: 'too_big' }],
  ])('refuses %s and stores nothing', async (_, invalidValues, fieldErrors) => {
    const { requester } = await createTestOrganization();

    const response = await requester.post('/reservations', buildReservation(invalidValues));

    expect(response.status).toBe(422);
    expect(response.body.fieldErrors).toEqual(fieldErrors);
    expect((await bookReservation(requester)).number).toBe(1001);
  });

  it.each([
    ['exactly 24 hours', { endAt: '2027-01-13T08:00:00Z' }],
    ['a start 5 minutes ago', buildWindow('07:55', '09:00')],
  ])('accepts %s', async (_, values) => {
    const { requester } = await createTestOrganization();

    expect((await requester.post('/reservations', buildReservation(values))).status).toBe(201);
  });
});

describe('requester and client of a new reservation', () => {
  it('lets a dispatcher book for a client user, whose client it takes', async () => {
    const { dispatcher, createClient, createUser } = await createTestOrganization({ mode: 'b2b' });
    const client = await createClient('Nortec');
    const clientUser = await createUser({ clientId: client.id });

    const reservation = await bookReservation(dispatcher, { requesterId: clientUser.id });

    expect(reservation).toMatchObject({
      requesterId: clientUser.id,
      clientId: client.id,
      clientName: 'Nortec',
    });
  });

  it("sets a client user's own client, whatever the body says", async () => {
    const { createClient, createUser } = await createTestOrganization({ mode: 'b2b' });
    const ownClient = await createClient('Nortec');
    const otherClient = await createClient('Costa Bank');
    const clientUser = await createUser({ clientId: ownClient.id });

    const reservation = await bookReservation(clientUser, { clientId: otherClient.id });

    expect(reservation.clientId).toBe(ownClient.id);
  });

  it('refuses a booking for someone else without reservations.assign', async () => {
    const { requester, technician } = await createTestOrganization();

    const response = await requester.post('/reservations', buildReservation({ requesterId: technician.id }));

    expect(response.status).toBe(403);
  });

  it('refuses a requester of another organization', async () => {
    const { dispatcher } = await createTestOrganization();
    const { requester } = await createTestOrganization();

    const response = await dispatcher.post('/reservations', buildReservation({ requesterId: requester.id }));

    expect(response.body.fieldErrors).toEqual({ requesterId: 'unknown_requester' });
  });

  it('refuses a client of another organization', async () => {
    const { dispatcher } = await createTestOrganization({ mode: 'b2b' });
    const client = await (await createTestOrganization({ mode: 'b2b' })).createClient('Nortec');

    const response = await dispatcher.post('/reservations', buildReservation({ clientId: client.id }));

    expect(response.body.fieldErrors).toEqual({ clientId: 'unknown_client' });
  });

  it('refuses a client in internal mode', async () => {
    const { dispatcher, createClient } = await createTestOrganization();
    const client = await createClient('Nortec');

    const response = await dispatcher.post('/reservations', buildReservation({ clientId: client.id }));

    expect(response.body.fieldErrors).toEqual({ clientId: 'unknown_client' });
  });
});
