const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const STEP_MS = 15 * MINUTE_MS;

/** Uses Intl alone, so that it shares no calendar code with the server. */
function createDateFormatter(timeZone) {
  return new Intl.DateTimeFormat('sv-SE', { timeZone }).format;
}

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

function getOutcome({ status, vehicleId, startAt, updatedAt }, now) {
  if (status === 'requested' && startAt <= now) return 'unserved';
  if (status === 'cancelled' && !vehicleId && updatedAt >= startAt) return 'unserved';
  return ['completed', 'cancelled'].includes(status) ? status : 'open';
}

export function computeFigures(allReservations, { fromDate, toDate, timeZone, now }) {
  const formatDate = createDateFormatter(timeZone);
  const reservations = allReservations.filter(
    ({ startAt }) => formatDate(startAt) >= fromDate && formatDate(startAt) <= toDate,
  );
  const listWithOutcome = (outcome) => reservations.filter((row) => getOutcome(row, now) === outcome);
  const trips = listWithOutcome('completed');
  const distances = trips.map((trip) => trip.distanceKm).filter((distanceKm) => distanceKm !== null);
  const delaysMs = reservations.filter((row) => row.startedAt).map((row) => row.startedAt - row.startAt);
  const onTimeCount = delaysMs.filter((delayMs) => delayMs < 10 * MINUTE_MS).length;

  return {
    reservationCount: reservations.length,
    tripCount: trips.length,
    cancelledCount: listWithOutcome('cancelled').length,
    unservedCount: listWithOutcome('unserved').length,
    openCount: listWithOutcome('open').length,
    passengerCount: sumValues(trips.map((trip) => trip.passengers)),
    distanceKm: trips.length > 0 && distances.length === 0 ? null : sumValues(distances),
    unmeasuredTripCount: trips.length - distances.length,
    startedCount: delaysMs.length,
    onTimeCount,
    onTimeRatio: delaysMs.length > 0 ? onTimeCount / delaysMs.length : null,
  };
}

/** The first quarter of an hour around `date` whose local date satisfies `isReached`. */
function findFirstInstantMs(date, timeZone, isReached) {
  const formatDate = createDateFormatter(timeZone);
  let instantMs = Date.parse(date) - 24 * HOUR_MS;
  while (!isReached(formatDate(instantMs))) instantMs += STEP_MS;
  return instantMs;
}

/** Of one vehicle that is in the fleet throughout. */
export function computeUsage(reservations, { fromDate, toDate, timeZone, now }) {
  const startMs = findFirstInstantMs(fromDate, timeZone, (date) => date >= fromDate);
  const endMs = Math.min(
    now,
    findFirstInstantMs(toDate, timeZone, (date) => date > toDate),
  );
  const durationsMs = reservations
    .filter((trip) => trip.startedAt)
    .map((trip) => {
      const tripEnd = { completed: trip.completedAt, cancelled: trip.updatedAt, in_progress: now }[
        trip.status
      ];
      const countedEndMs = Math.min(tripEnd, endMs, trip.startAt.getTime() + 48 * HOUR_MS);
      return Math.max(0, countedEndMs - Math.max(trip.startedAt, startMs));
    });
  const tripMs = sumValues(durationsMs);
  return {
    tripHours: tripMs / HOUR_MS,
    utilization: endMs > startMs ? Math.min(1, tripMs / (endMs - startMs)) : null,
  };
}
