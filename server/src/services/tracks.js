import { findTrack, lockTrack, updateTrack } from '../models/tracks.js';
import { findPlausiblePath, samplePoints } from '../rules/track.js';
import { roundToThousandths } from '../rules/tripProgress.js';
import { LIMITS } from '../schemas/limits.js';
import { findVisibleReservation } from './reservationAccess.js';

function measureTrack({ pings, deletedDistanceKm }) {
  const { points, distanceKm } = findPlausiblePath(pings);
  return { points, distanceKm: roundToThousandths(deletedDistanceKm + distanceKm) };
}

export async function getTrack(context, reservationId) {
  await findVisibleReservation(context, reservationId);
  const { points, distanceKm } = measureTrack(await findTrack(context.db, reservationId));
  return { trackPoints: samplePoints(points, LIMITS.maxTrackPoints), distanceKm };
}

/** Sets an ended trip's `distanceKm`, which stays null if it never had a ping. `db` is a transaction. */
export async function storeTripDistance(db, reservationId) {
  await lockTrack(db, reservationId);
  const track = await findTrack(db, reservationId);
  if (track.pings.length === 0 && !track.pingsDeletedBefore) return;
  await updateTrack(db, reservationId, { distanceKm: measureTrack(track).distanceKm });
}
