import { describe, expect, it } from 'vitest';
import { assertActionAllowed, listAllowedActions } from '../../src/rules/reservationTransitions.js';

const ACTORS = {
  dispatcher: { userId: 'dispatcher', privileges: ['reservations.assign'] },
  requester: { userId: 'requester', privileges: ['reservations.create'] },
  'requester who lost reservations.create': { userId: 'requester', privileges: [] },
  driver: { userId: 'driver', privileges: ['reports.write'] },
  coordinator: { userId: 'coordinator', privileges: ['reservations.create', 'reservations.viewAll'] },
};

function buildReservationWithStatus(status) {
  return { status, requesterId: 'requester', driverId: status === 'requested' ? null : 'driver' };
}

describe('listAllowedActions', () => {
  it.each([
    ['dispatcher', 'requested', ['edit', 'assign', 'cancel']],
    ['dispatcher', 'assigned', ['edit', 'assign', 'unassign', 'cancel']],
    ['dispatcher', 'in_progress', ['cancel', 'complete']],
    ['dispatcher', 'completed', []],
    ['dispatcher', 'cancelled', []],
    ['requester', 'requested', ['edit', 'cancel']],
    ['requester', 'assigned', ['edit', 'cancel']],
    ['requester', 'in_progress', []],
    ['requester who lost reservations.create', 'assigned', []],
    ['driver', 'assigned', ['start', 'addReport']],
    ['driver', 'in_progress', ['complete', 'addReport']],
    ['driver', 'completed', ['addReport']],
    ['coordinator', 'assigned', []],
  ])('gives a %s on a reservation that is %s: %j', (role, status, expectedActions) => {
    expect(listAllowedActions(buildReservationWithStatus(status), ACTORS[role])).toEqual(expectedActions);
  });
});

describe('assertActionAllowed', () => {
  it.each([
    ['dispatcher', 'start', 'assigned', 'missing_privilege'],
    ['requester', 'cancel', 'in_progress', 'invalid_transition'],
    ['driver', 'complete', 'assigned', 'invalid_transition'],
  ])('refuses a %s to %s a reservation that is %s with %s', (role, action, status, code) => {
    expect(() =>
      assertActionAllowed(buildReservationWithStatus(status), action, { actor: ACTORS[role] }),
    ).toThrow(expect.objectContaining({ code }));
  });
});
