const HISTORY_STATUSES = ['all', 'completed', 'cancelled'];

/**
 * The selected status chip, and the query of useReservations.
 * Until a chip is chosen (`chosenStatus` is null), a search or a period also finds the trips that are over.
 */
export function resolveReservationFilters({ status: chosenStatus, q, ...filters }) {
  const hasPeriod = Boolean(filters.date || filters.month);
  const status = chosenStatus ?? (q || hasPeriod ? 'all' : 'open');
  return {
    status,
    query: {
      ...filters,
      q: q || null,
      status: status === 'all' ? null : status,
      order: HISTORY_STATUSES.includes(status) && !hasPeriod ? 'desc' : 'asc',
    },
  };
}

/** A client's own user never chooses: the server limits them to their client. */
export function canChooseClient({ organization, user, hasPrivilege }) {
  const canListClients = hasPrivilege('reservations.create', 'reservations.assign', 'reservations.viewAll');
  return organization.mode === 'b2b' && !user.clientId && canListClients;
}
