import { addMinutes, addSeconds } from 'date-fns';
import { createRandom } from './random.js';
import { findRoute, getPointAlongRoute } from './routes.js';

const AVERAGE_SPEED_KMH = 28;
const SPEED_VARIATION = 0.6;
const SPEED_CYCLE_SECONDS = 150;
const PING_INTERVAL_SECONDS = 15;
const LATE_START_PROBABILITY = 0.12;
const MIN_LATE_START_MINUTES = 11;
export const MAX_START_DELAY_MINUTES = 16;

/** A multiple of the ping interval, so that the last ping is at the destination. */
export function getDrivingSeconds(route) {
  const exactSeconds = (route.lengthKm / AVERAGE_SPEED_KMH) * 3600;
  return Math.ceil(exactSeconds / PING_INTERVAL_SECONDS) * PING_INTERVAL_SECONDS;
}

/** When the driver taps Start. A trip that is booked at short notice starts on time. */
export function getDepartureTime({ startAt, createdAt, pickupAddress }) {
  if (new Date(startAt) <= addMinutes(createdAt, MAX_START_DELAY_MINUTES)) return new Date(startAt);

  const random = createRandom(`${new Date(startAt).toISOString()}/${pickupAddress}`);
  const isLate = random.drawFraction() < LATE_START_PROBABILITY;
  const delaySeconds = isLate
    ? random.drawInteger(MIN_LATE_START_MINUTES * 60, MAX_START_DELAY_MINUTES * 60)
    : random.drawInteger(0, 180);
  return addSeconds(startAt, delaySeconds);
}

export function getArrivalTime(reservation) {
  const departureTime = reservation.startedAt ?? getDepartureTime(reservation);
  return addSeconds(departureTime, getDrivingSeconds(findRoute(reservation)));
}

/** The speed oscillates around the average, in a whole number of cycles, as it does between traffic lights. */
function getMotion(route, elapsedSeconds) {
  const drivingSeconds = getDrivingSeconds(route);
  const totalAngle = 2 * Math.PI * Math.ceil(drivingSeconds / SPEED_CYCLE_SECONDS);
  const timeFraction = elapsedSeconds / drivingSeconds;
  const angle = totalAngle * timeFraction;
  const offsetKm = route.lengthKm * (timeFraction - (SPEED_VARIATION * Math.sin(angle)) / totalAngle);
  return {
    ...getPointAlongRoute(route, offsetKm),
    speedKmh: AVERAGE_SPEED_KMH * (1 - SPEED_VARIATION * Math.cos(angle)),
  };
}

/** The pings of a started trip that are due at `now` and later than the last one that the server holds. */
export function listDuePings(reservation, now) {
  const route = findRoute(reservation);
  const lastPingTime = new Date(reservation.progress?.recordedAt ?? 0);
  const pingCount = getDrivingSeconds(route) / PING_INTERVAL_SECONDS + 1;
  return Array.from({ length: pingCount }, (_, index) => index * PING_INTERVAL_SECONDS)
    .map((elapsedSeconds) => ({
      reservationId: reservation.id,
      recordedAt: addSeconds(reservation.startedAt, elapsedSeconds),
      ...getMotion(route, elapsedSeconds),
    }))
    .filter(({ recordedAt }) => recordedAt > lastPingTime && recordedAt <= now);
}

/**
 * Sends what the driver's phone would have sent by `now`: Start, pings, End. Resolves to the reservation.
 * It keeps no state, so it also finishes a trip that was due or under way while the simulator was stopped.
 */
export async function advanceTrip(driverClient, reservation, now) {
  const path = `/reservations/${reservation.id}`;
  const startedReservation = reservation.startedAt
    ? reservation
    : await driverClient.post(`${path}/start`, { occurredAt: getDepartureTime(reservation) });

  const pings = listDuePings(startedReservation, now);
  if (pings.length > 0) await driverClient.post('/positions', { pings });

  const arrivalTime = getArrivalTime(startedReservation);
  if (arrivalTime > now) return startedReservation;
  return driverClient.post(`${path}/complete`, { occurredAt: arrivalTime });
}
