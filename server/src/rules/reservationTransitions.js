import { subMinutes } from 'date-fns/subMinutes';
import { ApiError } from '../errors/ApiError.js';
import { hasAnyPrivilege, hasPrivilege } from './privileges.js';

export const MAX_EARLY_START_MINUTES = 30;

export const UNSTARTED_STATUSES = ['requested', 'assigned'];
export const OPEN_STATUSES = [...UNSTARTED_STATUSES, 'in_progress'];
export const RESERVATION_STATUSES = [...OPEN_STATUSES, 'completed', 'cancelled'];

const ROLE_PREDICATES = {
  dispatcher: (reservation, actor) => hasPrivilege(actor, 'reservations.assign'),
  requester: (reservation, actor) =>
    reservation.requesterId === actor.userId && hasPrivilege(actor, 'reservations.create'),
  driver: (reservation, actor) => reservation.driverId === actor.userId,
  reportAuthor: (reservation, actor) => hasPrivilege(actor, 'reports.write'),
};

/** For each action, the roles that may take it and the statuses in which they may. */
const STATUSES_BY_ACTION_AND_ROLE = {
  edit: { dispatcher: UNSTARTED_STATUSES, requester: UNSTARTED_STATUSES },
  assign: { dispatcher: UNSTARTED_STATUSES },
  unassign: { dispatcher: ['assigned'] },
  cancel: { dispatcher: OPEN_STATUSES, requester: UNSTARTED_STATUSES },
  start: { driver: ['assigned'] },
  complete: { driver: ['in_progress'], dispatcher: ['in_progress'] },
  addReport: { reportAuthor: ['assigned', 'in_progress', 'completed', 'cancelled'] },
};

export const RESERVATION_ACTIONS = Object.keys(STATUSES_BY_ACTION_AND_ROLE);

export const RESERVATION_READ_ALL_PRIVILEGES = ['reservations.viewAll', 'reservations.assign'];

export function canViewAllReservations(actor) {
  return hasAnyPrivilege(actor, RESERVATION_READ_ALL_PRIVILEGES);
}

export function isDispatcherOrRequester(reservation, actor) {
  return ROLE_PREDICATES.dispatcher(reservation, actor) || ROLE_PREDICATES.requester(reservation, actor);
}

function listRoles(reservation, actor) {
  return Object.keys(ROLE_PREDICATES).filter((role) => ROLE_PREDICATES[role](reservation, actor));
}

/** Ignores the clock, so that a cached copy stays right. */
export function listAllowedActions(reservation, actor) {
  const roles = listRoles(reservation, actor);
  return RESERVATION_ACTIONS.filter((action) =>
    roles.some((role) => STATUSES_BY_ACTION_AND_ROLE[action][role]?.includes(reservation.status)),
  );
}

/** Throws a 403 when the actor may never take `action` on this reservation, and a 409 when its status forbids it. */
export function assertActionAllowed(reservation, action, { actor }) {
  const permittedStatuses = listRoles(reservation, actor).flatMap(
    (role) => STATUSES_BY_ACTION_AND_ROLE[action][role] ?? [],
  );
  if (permittedStatuses.length === 0) {
    throw new ApiError('missing_privilege', `The caller may not ${action} reservation ${reservation.id}`);
  }
  if (!permittedStatuses.includes(reservation.status)) {
    throw new ApiError(
      'invalid_transition',
      `Cannot ${action} a reservation with status ${reservation.status}`,
    );
  }
}

export function getEarliestStartAt(reservation) {
  return subMinutes(reservation.startAt, MAX_EARLY_START_MINUTES);
}
