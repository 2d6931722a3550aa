import { getDistanceKm, getStops } from '@redlane/common/map/travel';
import { isPingDue } from './pingSchedule';

const PICKUP_RADIUS_KM = 0.2;
// The system's first fix may be an old one from its cache. The server accepts 2 minutes before the start.
const MAX_FIX_LEAD_MS = 60_000;
const MAX_TRACK_POINTS = 2000;

/** Turns the fixes of one trip into queued pings, and into the track of the driver's own map. */
export function createTripRecorder(
  reservationId,
  { tripQueue, positionStore, connectionStore, requestSync },
) {
  const { pingQueue } = tripQueue;
  let trackPoints = pingQueue.listPings(reservationId).slice(-MAX_TRACK_POINTS);
  let lastFix = null;
  let lastPingFix = null;
  positionStore.setState({ reservationId, trackPoints });

  function convertToPoint({ lat, lng, speedKmh, headingDegrees, timestampMs }) {
    const recordedAt = new Date(connectionStore.getState().getServerTimeMs(timestampMs)).toISOString();
    return { lat, lng, speedKmh, headingDegrees, recordedAt };
  }

  async function queuePing(fix) {
    const point = convertToPoint(fix);
    const trip = tripQueue.findTrip(reservationId);
    const isAtPickup = getDistanceKm(point, getStops(trip.reservation).pickup) <= PICKUP_RADIUS_KM;
    lastPingFix = fix;
    trackPoints = [...trackPoints.slice(1 - MAX_TRACK_POINTS), point];
    await Promise.all([
      pingQueue.addPing(reservationId, point),
      isAtPickup &&
        !trip.pickupReachedAt &&
        tripQueue.updateTrip(reservationId, { pickupReachedAt: point.recordedAt }),
    ]);
  }

  async function recordFix(fix) {
    const trip = tripQueue.findTrip(reservationId);
    if (!trip || trip.isOver || (fix.lat === 0 && fix.lng === 0)) return;
    const point = convertToPoint(fix);
    if (Date.parse(trip.startedAt) - Date.parse(point.recordedAt) > MAX_FIX_LEAD_MS) return;

    lastFix = fix;
    if (!isPingDue(fix, lastPingFix)) return positionStore.setState({ trackPoints: [...trackPoints, point] });
    const writePromise = queuePing(fix);
    positionStore.setState({ trackPoints });
    await writePromise;
    requestSync();
  }

  /** At End, so that the vehicle's last position is where it was parked. */
  async function queueLastFix() {
    if (lastFix !== lastPingFix) await queuePing(lastFix);
  }

  return { reservationId, recordFix, queueLastFix };
}
