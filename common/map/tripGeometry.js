function isRecordedAfter(point, otherPoint) {
  return !otherPoint || new Date(point.recordedAt) > new Date(otherPoint.recordedAt);
}

/** Each source is in time order, and adds only the points that are newer than those before it. */
function mergeTracks(sources) {
  return sources.reduce(
    (track, points) => track.concat(points.filter((point) => isRecordedAfter(point, track.at(-1)))),
    [],
  );
}

/**
 * What a map draws for a reservation: `pickup`, `destination`, the recorded `track`, the vehicle's `position`,
 * `nextLeg` from the vehicle to its next stop, and `plannedLeg` between the stops until the pickup is reached.
 * The last three are null when they do not apply.
 *
 * @param {object[]} [sources.trackPoints] From the server.
 * @param {object[]} [sources.localTrackPoints] Recorded by this phone, and perhaps not sent yet.
 */
export function getTripGeometry(reservation, { trackPoints = [], localTrackPoints = [] } = {}) {
  const { status, progress } = reservation;
  const pickup = { lat: reservation.pickupLat, lng: reservation.pickupLng };
  const destination = { lat: reservation.destLat, lng: reservation.destLng };
  const track = mergeTracks([trackPoints, localTrackPoints, progress ? [progress] : []]);

  if (status !== 'in_progress' || track.length === 0) {
    const plannedLeg = track.length > 1 ? null : [pickup, destination];
    return { pickup, destination, track, position: null, nextLeg: null, plannedLeg };
  }

  const position = { headingDegrees: progress?.headingDegrees ?? null, ...track.at(-1) };
  const isPickupReached = Boolean(reservation.pickupReachedAt);
  return {
    pickup,
    destination,
    track,
    position,
    nextLeg: [position, isPickupReached ? destination : pickup],
    plannedLeg: isPickupReached ? null : [pickup, destination],
  };
}
