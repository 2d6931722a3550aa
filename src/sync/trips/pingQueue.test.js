import { ApiError } from '@redlane/common/api/ApiError';
import { createMemoryStorage } from '../../../test/support/device/memoryStorage';
import { createEntryStorage } from '../entryStorage';
import { createApiCaller } from './apiCaller';
import { buildTrip, createTripQueue } from './tripQueue';
import { createTripSender } from './tripSender';

const RESERVATION = { id: 'trip-1', version: 2, startedAt: '2027-01-12T08:00:00.000Z', positionShared: true };

function buildPings(count) {
  return Array.from({ length: count }, (_, index) => ({
    reservationId: RESERVATION.id,
    lat: -34.901234,
    lng: -156.164531,
    speedKmh: 104,
    recordedAt: new Date(Date.parse(RESERVATION.startedAt) + index * 15_000).toISOString(),
  }));
}

async function createQueueWithPings(pings, storage = createMemoryStorage()) {
  const entryStorage = createEntryStorage(storage, 'user:1');
  const tripQueue = await createTripQueue(entryStorage);
  await tripQueue.saveTrip(buildTrip(RESERVATION));
  for (const ping of pings) await tripQueue.pingQueue.addPing(RESERVATION.id, ping);
  return { pingQueue: tripQueue.pingQueue, restoreQueue: () => createTripQueue(entryStorage) };
}

describe('the ping queue', () => {
  it("holds 20,000 pings beside 50 long reports and the read cache, within Android's limits", async () => {
    const storage = createMemoryStorage();
    await storage.setItem('queryCache', 'é'.repeat(500_000));
    for (let index = 0; index < 50; index += 1) await storage.setItem(`report:${index}`, 'é'.repeat(30_000));
    const pings = buildPings(20_000);

    const { restoreQueue } = await createQueueWithPings(pings, storage);

    expect((await restoreQueue()).pingQueue.listPings(RESERVATION.id)).toEqual(pings);
  });

  it('sends 960 pings in two batches, in order, when one attempt times out', async () => {
    const pings = buildPings(960);
    const { restoreQueue } = await createQueueWithPings(pings);
    const result = { rejected: [], endedReservationIds: [] };
    const post = jest.fn().mockResolvedValue(result);
    post.mockResolvedValueOnce(result).mockRejectedValueOnce(new ApiError(null, { code: 'timeout' }));
    const { sendNext } = createTripSender({ tripQueue: await restoreQueue(), ...createApiCaller({ post }) });

    await sendNext();
    await expect(sendNext()).rejects.toMatchObject({ code: 'timeout' });
    await sendNext();

    const batches = post.mock.calls.map(([, body]) => body.pings);
    expect(batches).toEqual([pings.slice(0, 500), pings.slice(500), pings.slice(500)]);
    expect(await sendNext()).toBe(false);
  });

  it('keeps a ping that is added while its chunk is being sent', async () => {
    const [firstPing, secondPing] = buildPings(2);
    const { pingQueue, restoreQueue } = await createQueueWithPings([firstPing]);
    const { removeBatch } = pingQueue.peekBatch(RESERVATION.id);
    await pingQueue.addPing(RESERVATION.id, secondPing);

    await removeBatch();

    expect((await restoreQueue()).pingQueue.listPings(RESERVATION.id)).toEqual([secondPing]);
  });
});
