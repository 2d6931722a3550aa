import { randomUUID } from 'node:crypto';
import { createApiClient } from '@redlane/common/api/client';
import { createReservationSaver } from '@redlane/common/forms/reservationSaver';
import { startNetworkProxy } from '../support/networkProxy';
import { createTestOrganization } from '../support/organization';
import { createReservation } from '../support/reservations';

/** Saves the notes "Attempt 0", "Attempt 1" and so on, one under each of `faults`, and then "Final". */
async function saveThroughFaults(faults, { isEdit }) {
  const { administrator } = await createTestOrganization();
  const reservation = await createReservation(administrator);
  const network = await startNetworkProxy();
  const client = createApiClient({ baseUrl: network.apiUrl, getToken: () => administrator.token });
  const saver = createReservationSaver(isEdit ? reservation : undefined, randomUUID);

  for (const [index, fault] of faults.entries()) {
    network.setFault(fault, { count: 1 });
    const attempt = saver.saveReservation(client, { ...reservation, notes: `Attempt ${index}` });
    await expect(attempt).rejects.toMatchObject({ isRetryable: true });
  }
  await saver.saveReservation(client, { ...reservation, notes: 'Final' });

  const { items } = await administrator.api.get('/reservations');
  return items.map(({ notes }) => notes).sort();
}

describe.each([
  [['loseRequest']],
  [['loseResponse']],
  [['loseResponse', 'loseResponse']],
  [['loseRequest', 'serverError', 'loseResponse']],
])('after the faults %j', (faults) => {
  it('a creation stores one reservation, with the last values', async () => {
    expect(await saveThroughFaults(faults, { isEdit: false })).toEqual(['', 'Final']);
  });

  it('an edit stores the last values, without a conflict with its own attempts', async () => {
    expect(await saveThroughFaults(faults, { isEdit: true })).toEqual(['Final']);
  });
});
