// `locale` comes from useLocale.

/** "SBC 4821 can no longer take 3 trips", from a useAffectedReservations query that has at least one. */
export function describeAffectedTrips({ t }, resource, { data: reservations, hasNextPage }) {
  const [{ vehicle, driver }] = reservations;
  return t(hasNextPage ? 'affectedTrips.summaryOfMany' : 'affectedTrips.summary', {
    name: resource.vehicleId ? vehicle.plate : driver.displayName,
    count: reservations.length,
  });
}

/** The outcome of POST /reservations/reassign, as `{ tone, title, detail }`. */
export function describeReassignment({ t }, { reassigned, unresolved }) {
  const isResolved = unresolved.length === 0;
  const emptyTitleKey = isResolved ? 'affectedTrips.emptyTitle' : 'affectedTrips.noneReassigned';

  return {
    tone: isResolved ? 'success' : 'warning',
    title: t(reassigned.length > 0 ? 'affectedTrips.reassignedCount' : emptyTitleKey, {
      count: reassigned.length,
    }),
    detail: t(isResolved ? 'affectedTrips.allResolved' : 'affectedTrips.unresolvedCount', {
      count: unresolved.length,
    }),
  };
}
