import { describe, expect, it, vi } from 'vitest';
import { findUtcOffsets } from '../../src/models/timeZones.js';
import { createTestOrganization } from '../support/testOrganization.js';

vi.mock('../../src/models/timeZones.js', { spy: true });

describe("an organization's time zone", () => {
  it("is refused when PostgreSQL's rules for it differ from Node's", async () => {
    const { administrator, organization } = await createTestOrganization();
    const standardOffsetMinutes = -300;
    findUtcOffsets.mockImplementationOnce(async (db, timeZone, instants) =>
      instants.map(() => standardOffsetMinutes),
    );

    const response = await administrator.patch(`/orgs/${organization.id}`, { timeZone: 'America/New_York' });

    expect([response.status, response.body.fieldErrors]).toEqual([
      422,
      { timeZone: 'unsupported_time_zone' },
    ]);
  });
});
