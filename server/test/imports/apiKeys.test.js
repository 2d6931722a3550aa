import { describe, expect, it } from 'vitest';
import { createKeyCaller } from '../integrations/integrationFixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';
import { listErrors, postFile } from './importFixtures.js';

describe('a user import through an API key', () => {
  it.each([true, false])("rejects only the row that changes the key's creator, dryRun=%s", async (dryRun) => {
    const fixture = await createTestOrganization();
    const { administrator, requester } = fixture;
    const lines = ['E-mail,Name', `${administrator.email},Ana Silva`, `${requester.email},Marco Rossi`];

    const response = await postFile(await createKeyCaller(fixture), 'users', lines, { dryRun });

    expect(response.body).toMatchObject({ updatedCount: 1, rejectedCount: 1 });
    expect(listErrors(response)).toEqual([[2, 'E-mail', 'session_required']]);
  });
});
