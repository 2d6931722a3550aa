import { insertPingBatch } from '../models/pingBatches.js';
import { findVehiclePositionsJson } from '../models/vehiclePositions.js';
import { storeTripDistance } from './tracks.js';

function listReservationIds(outcomes) {
  return [...new Set(outcomes.map((outcome) => outcome.reservationId))];
}

function listRejections(outcomes) {
  return outcomes
    .filter((outcome) => outcome.rejectionCode)
    .map(({ index, rejectionCode }) => ({ index, code: rejectionCode }))
    .sort((first, second) => first.index - second.index);
}

function publishAcceptedPings({ liveUpdates, organization }, pings, outcomes) {
  const rejectedIndexes = new Set(listRejections(outcomes).map(({ index }) => index));
  const acceptedPings = pings.filter(({ index }) => !rejectedIndexes.has(index));
  liveUpdates.publishPositions(organization.id, listReservationIds(acceptedPings));
}

/** @param {(object | null)[]} pings Null stands for a malformed ping. */
export async function storePings(context, pings) {
  const validPings = pings.map((ping, index) => ping && { index, ...ping }).filter(Boolean);
  const invalidOutcomes = pings.flatMap((ping, index) =>
    ping ? [] : [{ index, rejectionCode: 'invalid_ping' }],
  );
  const outcomes = await insertPingBatch(context, validPings);
  publishAcceptedPings(context, validPings, outcomes);

  // Duplicates count as late pings too, so that a retry repairs a failure between the two writes.
  const endedTripOutcomes = outcomes.filter((outcome) => outcome.isTripEnded);
  const latePingOutcomes = endedTripOutcomes.filter((outcome) => !outcome.rejectionCode);
  for (const reservationId of listReservationIds(latePingOutcomes)) {
    await context.db.runTransaction((db) => storeTripDistance(db, reservationId));
  }

  return {
    rejected: listRejections([...invalidOutcomes, ...outcomes]),
    endedReservationIds: listReservationIds(endedTripOutcomes),
  };
}

/** Resolves to JSON text. Without `vehicleIds`, it lists the whole fleet. */
export async function listVehiclePositions(context, vehicleIds) {
  return `{"items":${await findVehiclePositionsJson(context, vehicleIds)}}`;
}
