import { describe, expect, it } from 'vitest';
import { createAssignedReservation, editReservation, postAction } from '../support/reservationFixtures.js';

describe('GET /reservations/:id/timeline', () => {
  it('tells the requester who did what', async () => {
    const { dispatcher, requester, reservation, vehicle } = await createAssignedReservation();
    const { body: edited } = await editReservation(requester, reservation, { passengers: 9 });
    await postAction(dispatcher, edited, 'cancel', { reason: 'No bus' });

    const response = await requester.get(`/reservations/${reservation.id}/timeline`);

    expect(response.body.items).toMatchObject([
      { type: 'reservation.created', actorName: 'Requester', occurredAt: reservation.createdAt },
      { type: 'reservation.assigned', actorName: null, vehiclePlate: vehicle.plate, driverName: 'Driver' },
      { type: 'reservation.updated', actorName: 'Requester', changedFields: ['passengers'] },
      { type: 'reservation.unassigned', actorName: null },
      { type: 'reservation.cancelled', actorName: 'Dispatcher', cancelReason: 'No bus' },
    ]);
  });

  it('follows its cursor', async () => {
    const { requester, reservation } = await createAssignedReservation();
    const path = `/reservations/${reservation.id}/timeline`;
    const { nextCursor } = (await requester.get(path, { limit: 1 })).body;

    const response = await requester.get(path, { cursor: nextCursor });

    expect(response.body).toMatchObject({ items: [{ type: 'reservation.assigned' }], nextCursor: null });
  });
});
