import { getTripGeometry } from './tripGeometry';

const PICKUP = { lat: 48.84, lng: 2.37 };
const DESTINATION = { lat: 48.86, lng: 2.29 };

function buildReservation(values) {
  const stops = {
    pickupLat: PICKUP.lat,
    pickupLng: PICKUP.lng,
    destLat: DESTINATION.lat,
    destLng: DESTINATION.lng,
  };
  return { ...stops, status: 'in_progress', progress: null, pickupReachedAt: null, ...values };
}

function buildPing(minute) {
  return { lat: 48.85, lng: 2.3 + minute / 100, recordedAt: `2027-01-12T09:0${minute}:00Z` };
}

describe('getTripGeometry', () => {
  it('joins the stops of a trip that has not started', () => {
    const geometry = getTripGeometry(buildReservation({ status: 'assigned' }));

    expect(geometry).toMatchObject({ plannedLeg: [PICKUP, DESTINATION], position: null, nextLeg: null });
  });

  it('leads to the pickup until it is reached', () => {
    const geometry = getTripGeometry(buildReservation({ progress: buildPing(1) }));

    expect(geometry).toMatchObject({ nextLeg: [buildPing(1), PICKUP], plannedLeg: [PICKUP, DESTINATION] });
  });

  it('leads to the destination after the pickup', () => {
    const reservation = buildReservation({
      progress: buildPing(1),
      pickupReachedAt: buildPing(0).recordedAt,
    });

    expect(getTripGeometry(reservation)).toMatchObject({
      nextLeg: [buildPing(1), DESTINATION],
      plannedLeg: null,
    });
  });

  it("extends the server's track with the phone's newer fixes only", () => {
    const { track } = getTripGeometry(buildReservation({ progress: buildPing(2) }), {
      trackPoints: [buildPing(1), buildPing(2)],
      localTrackPoints: [buildPing(2), buildPing(3)],
    });

    expect(track).toEqual([buildPing(1), buildPing(2), buildPing(3)]);
  });

  it("keeps the progress's heading for a track point, which has none", () => {
    const reservation = buildReservation({ progress: { ...buildPing(1), headingDegrees: 90 } });

    const { position } = getTripGeometry(reservation, { trackPoints: [buildPing(1), buildPing(2)] });

    expect(position).toEqual({ ...buildPing(2), headingDegrees: 90 });
  });

  it('has only the track for a completed trip', () => {
    const trackPoints = [buildPing(1), buildPing(2)];

    const geometry = getTripGeometry(buildReservation({ status: 'completed' }), { trackPoints });

    expect(geometry).toMatchObject({ track: trackPoints, position: null, nextLeg: null, plannedLeg: null });
  });
});
