import { randomUUID } from 'node:crypto';
import { createApiClient } from '../support/apiClient.js';
import { buildReport, createImage, getPhotoPath } from '../support/reportFixtures.js';
import { buildReservation, PICKUP } from '../support/reservationFixtures.js';
import { pollValue } from './fixtures.js';

const DRIVER_COUNT = 4;
const PHOTO_CONTENT = await createImage(64, 48).jpeg().toBuffer();
const SOCKET_ERROR_PATTERN = /ECONNREFUSED|ECONNRESET|EPIPE|socket hang up|^aborted$/;

/** Sends each write to the processes in turn, and repeats it with its key until one acknowledges it, as the apps do. */
function createRetryingSender(origins) {
  const counts = { attempts: 0, acknowledged: 0, unavailable: 0 };
  let reachableOrigins = origins;

  async function sendAttempt(user, method, path, body, headers) {
    if (reachableOrigins.length === 0) throw new Error('No server process is reachable');
    const origin = reachableOrigins[counts.attempts++ % reachableOrigins.length];
    try {
      const response = await createApiClient(origin, user.token)[method](path, body, headers);
      if (response.ok) return response.body;
      if (response.status !== 503) throw new Error(`${method} ${path}: ${response.status} ${response.text}`);
      counts.unavailable += 1;
    } catch (error) {
      if (!SOCKET_ERROR_PATTERN.test(error.message)) throw error;
      // As a load balancer does.
      reachableOrigins = reachableOrigins.filter((otherOrigin) => otherOrigin !== origin);
    }
    return null;
  }

  async function sendWrite(user, method, path, body) {
    const headers = { 'Idempotency-Key': randomUUID() };
    let result = null;
    while (result === null) result = await sendAttempt(user, method, path, body, headers);
    counts.acknowledged += 1;
    return result;
  }

  return { sendWrite, counts };
}

/** One trip from its booking to its report. */
async function runTrip(sendWrite, { dispatcher, clock }, { driver, vehicle }) {
  const window = { startAt: clock.getTimeAfter({ minutes: 10 }), endAt: clock.getTimeAfter({ minutes: 20 }) };
  const booking = buildReservation({ ...window, assignMode: 'manual' });
  const { id, version } = await sendWrite(dispatcher, 'post', '/reservations', booking);
  const path = `/reservations/${id}`;
  await sendWrite(dispatcher, 'post', `${path}/assign`, {
    version,
    vehicleId: vehicle.id,
    driverId: driver.id,
  });

  const { startedAt } = await sendWrite(driver, 'post', `${path}/start`, {});
  await sendWrite(driver, 'post', '/positions', {
    pings: [{ reservationId: id, ...PICKUP, recordedAt: startedAt }],
  });
  await sendWrite(driver, 'post', `${path}/complete`, {});

  const reportValues = buildReport({ reservationId: id, startedAt, photoIds: [randomUUID()] });
  const report = await sendWrite(driver, 'put', `/reports/${randomUUID()}`, reportValues);
  await sendWrite(driver, 'put', getPhotoPath(report), PHOTO_CONTENT);
  return id;
}

/**
 * Several drivers run trips through `origins` while `injectFaults({ counts, waitForWrites })` runs.
 * Resolves to the ids of the acknowledged trips, and rejects on any answer but a success or a 503.
 */
export async function runWorkload(fixture, origins, injectFaults) {
  const { sendWrite, counts } = createRetryingSender(origins);
  const reservationIds = [];
  let isRunning = true;

  async function runTrips() {
    const assignees = { driver: await fixture.createDriver(), vehicle: await fixture.createVehicle() };
    while (isRunning) reservationIds.push(await runTrip(sendWrite, fixture, assignees));
  }

  function waitForWrites(writeCount) {
    const expectedCount = counts.acknowledged + writeCount;
    return pollValue(() => counts.acknowledged).toBeGreaterThanOrEqual(expectedCount);
  }

  const tripsPromise = Promise.all(Array.from({ length: DRIVER_COUNT }, runTrips));
  try {
    await Promise.race([injectFaults({ counts, waitForWrites }), tripsPromise]);
  } finally {
    isRunning = false;
  }
  await tripsPromise;
  return reservationIds;
}
