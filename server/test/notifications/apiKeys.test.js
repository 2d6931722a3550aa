import { describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/apiClient.js';
import { bookReservation } from '../support/reservationFixtures.js';
import { captureTypes, createTeam } from './fixtures.js';

async function createTeamWithKey() {
  const team = await createTeam();
  const { administrator, createCaller } = team;
  const { token } = await requireSuccess(
    administrator.post('/api-keys', { name: 'Travel desk', profileId: administrator.profileId }),
  );
  return { ...team, key: createCaller(token) };
}

describe("an API key's creator", () => {
  it('hears as a dispatcher that its booking needs a vehicle', async () => {
    const team = await createTeamWithKey();

    const types = await captureTypes(team, () => bookReservation(team.key, { assignMode: 'manual' }));

    expect(types).toEqual({ administrator: ['vehicle_needed'], dispatcher: ['vehicle_needed'] });
  });

  it('does not hear as the requester that its booking is confirmed', async () => {
    const team = await createTeamWithKey();

    const types = await captureTypes(team, () => bookReservation(team.key));

    expect(types).toEqual({ driver: ['trip_assigned'] });
  });
});
