import {
  deletePingsBefore,
  findTrack,
  findTracksPastRetention,
  lockTrack,
  updateTrack,
} from '../models/tracks.js';
import { findPlausiblePath } from '../rules/track.js';
import { storeTripDistance } from './tracks.js';

const TRIPS_PER_PAGE = 200;

async function deleteExpiredPingsOfTrip(db, { id, cutoff }) {
  await lockTrack(db, id);
  const { status, pings, deletedDistanceKm } = await findTrack(db, id);
  const remainingPings = pings.filter((ping) => ping.recordedAt >= cutoff);
  const expiredDistanceKm =
    findPlausiblePath(pings).distanceKm - findPlausiblePath(remainingPings).distanceKm;

  await deletePingsBefore(db, id, cutoff);
  await updateTrack(db, id, {
    pingsDeletedBefore: cutoff,
    deletedDistanceKm: deletedDistanceKm + expiredDistanceKm,
  });
  if (status !== 'in_progress') await storeTripDistance(db, id);
}

/** One short transaction per trip, so that the job never holds back pings and resumes where it failed. */
export async function deleteExpiredPings({ db, now }) {
  let trips = [];
  do {
    trips = await findTracksPastRetention(db, {
      now,
      afterId: trips.at(-1)?.id ?? null,
      limit: TRIPS_PER_PAGE,
    });
    for (const trip of trips) {
      await db.runTransaction((transaction) => deleteExpiredPingsOfTrip(transaction, trip));
    }
  } while (trips.length === TRIPS_PER_PAGE);
}
