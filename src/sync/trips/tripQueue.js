import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createEntryWriter } from './entryWriter';
import { createPingQueue } from './pingQueue';

const KEY_PREFIX = 'trip:';

// The server refuses a key that comes with another body, so `values` never change once queued.
const requestSchema = z.object({
  idempotencyKey: z.string(),
  values: z.looseObject({ occurredAt: z.string() }),
});

const tripSchema = z.object({
  /** The server's last known copy, so that the trip opens offline without the read cache. */
  reservation: z.looseObject({ id: z.string(), version: z.int() }),
  startedAt: z.string(),
  /** Null unless it waits to be sent. */
  startRequest: requestSchema.nullable(),
  endRequest: requestSchema.nullable(),
  /** The server has answered `trip_in_progress` to the Start. */
  isBlocked: z.boolean(),
  isOver: z.boolean(),
  isPositionShared: z.boolean(),
  pickupReachedAt: z.string().nullable(),
  /** The error code with which the server ended or refused the trip, until the driver has been told. */
  noticeCode: z.string().nullable(),
});

/** The record of a trip that runs on the server, unless `values` say otherwise. */
export function buildTrip(reservation, values) {
  return {
    reservation,
    startedAt: reservation.startedAt,
    startRequest: null,
    endRequest: null,
    isBlocked: false,
    isOver: false,
    isPositionShared: Boolean(reservation.positionShared),
    pickupReachedAt: null,
    noticeCode: null,
    ...values,
  };
}

function listQueuedActions({ reservation, startRequest, endRequest, isBlocked }) {
  return Object.entries({ start: startRequest, end: endRequest })
    .filter(([, request]) => request !== null)
    .map(([type, { idempotencyKey, values }]) => ({
      id: idempotencyKey,
      type,
      reservation,
      occurredAt: values.occurredAt,
      isBlocked,
    }));
}

function createTripStore() {
  return createStore(() => ({
    /** The trips that run, or have something left to send or to tell, in the order of their start. */
    trips: [],
    activeTrip: null,
    /** Each unsent Start and End: `{ id, type: 'start' | 'end', reservation, occurredAt, isBlocked }`. */
    queuedActions: [],
    pingCount: 0,
    /** The queued actions, plus one for all queued pings. */
    unsentCount: 0,
    /** Part of the queue is only in memory, because the phone refused a write. */
    hasStorageError: false,
  }));
}

/** The driver's trips and their pings, in memory and in storage. */
export async function createTripQueue(entryStorage) {
  const store = createTripStore();
  const saveEntry = createEntryWriter(entryStorage, (hasStorageError) => store.setState({ hasStorageError }));
  const pingQueue = await createPingQueue({ entryStorage, saveEntry, onChange: () => setTrips(getTrips()) });

  const getTrips = () => store.getState().trips;
  const findTrip = (reservationId) => getTrips().find((trip) => trip.reservation.id === reservationId);

  function setTrips(trips) {
    trips.sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt));
    const queuedActions = trips.flatMap(listQueuedActions);
    const pingCount = trips.reduce((sum, trip) => sum + pingQueue.countPings(trip.reservation.id), 0);
    const activeTrip = trips.find((trip) => !trip.isOver) ?? null;
    const unsentCount = queuedActions.length + Math.min(pingCount, 1);
    store.setState({ trips, activeTrip, queuedActions, pingCount, unsentCount });
  }

  /** Removes a trip that is over and has nothing left to send or to tell. */
  function saveTrip(trip) {
    const { id } = trip.reservation;
    const isSettled = trip.isOver && !trip.endRequest && !trip.noticeCode && pingQueue.countPings(id) === 0;
    const otherTrips = getTrips().filter((otherTrip) => otherTrip.reservation.id !== id);
    const writePromise = saveEntry(KEY_PREFIX + id, isSettled ? null : trip);
    setTrips(isSettled ? otherTrips : [...otherTrips, trip]);
    return writePromise;
  }

  async function updateTrip(reservationId, changes) {
    const trip = findTrip(reservationId);
    if (trip) await saveTrip({ ...trip, ...changes });
  }

  const { entries } = await entryStorage.readEntries(KEY_PREFIX, tripSchema);
  setTrips(entries.map(({ value }) => value));

  return { store, pingQueue, getTrips, findTrip, saveTrip, updateTrip };
}
