import { expect, it } from 'vitest';
import { createContext } from '../../src/context.js';
import { authenticateToken } from '../../src/services/sessions.js';
import { createTestOrganization } from '../support/testOrganization.js';

it('gives each token of a shared lookup its own user', async () => {
  const { dependencies, dispatcher, requester } = await createTestOrganization();
  const context = createContext(dependencies);
  const tokens = [requester.token, 'unknown', dispatcher.token, requester.token];

  const results = await Promise.allSettled(tokens.map((token) => authenticateToken(context, token)));

  expect(results.map(({ value, reason }) => value?.actor.userId ?? reason.code)).toEqual([
    requester.id,
    'session_expired',
    dispatcher.id,
    requester.id,
  ]);
});
