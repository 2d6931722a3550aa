import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { beforeAll, describe, expect, it } from 'vitest';
import { PRIVILEGES } from '../../src/rules/privileges.js';
import { getRefusal } from '../accounts/fixtures.js';
import { createTestOrganization } from '../support/testOrganization.js';
import { ACCESS_CASES } from './cases/index.js';
import { callOperation, OPERATIONS } from './operations.js';
import { createScenario, getReferencedId, PRIVATE_TEXT } from './scenario.js';

const cases = OPERATIONS.map((operation) => ({
  buildRequest: () => ({}),
  caller: 'administrator',
  ...operation,
  ...ACCESS_CASES[operation.operationId],
}));
const protectedCases = cases.filter(({ access }) => access && access !== 'public');
const memberCases = protectedCases.filter(({ access }) => access !== 'account');
const privilegeCases = memberCases.filter(({ access }) => Array.isArray(access));
const foreignIdCases = memberCases.flatMap((accessCase) =>
  accessCase.bodyIdFields
    .filter((field) => !accessCase.exemptIdFields?.includes(field))
    .map((field) => ({ ...accessCase, field })),
);

// No test changes the records of these two, so the tests share them.
let scenario;
let foreignScenario;

beforeAll(async () => {
  scenario = await createScenario();
  foreignScenario = await createScenario();
});

function sendRequest(caller, accessCase) {
  return callOperation(caller, accessCase, accessCase.buildRequest(scenario));
}

function countPrivateEvents() {
  return scenario.db.queryRow(sql`SELECT count(*) FROM events WHERE record_id = ANY(${scenario.privateIds})`);
}

/** The case's request, and the same again with each id filter set to one of the scenario's records. */
function listRequestVariants(accessCase) {
  const request = accessCase.buildRequest(scenario);
  const addFilter = (field) => ({
    ...request,
    query: { ...request.query, [field]: getReferencedId(scenario, field) },
  });
  return [request, ...accessCase.queryIdFields.map(addFilter)];
}

/** A record in the path is not found; any other request is refused or answered without the scenario's records. */
async function expectIsolation(outsider, accessCase) {
  const { privileges } = (await outsider.get('/me')).body;
  const isPermitted =
    accessCase.access === 'member' || accessCase.access.some((privilege) => privileges.includes(privilege));
  const eventCount = await countPrivateEvents();

  for (const request of listRequestVariants(accessCase)) {
    const response = await callOperation(outsider, accessCase, request);
    if (!isPermitted) expect(response.status).toBe(403);
    else if (request.params) expect(response.status).toBe(404);
    else if (response.ok) expect(response.body).toMatchObject(accessCase.outsiderBody ?? {});
    else expect(Object.keys(response.body.fieldErrors)).toEqual([expect.toBeOneOf(accessCase.bodyIdFields)]);

    // A refusal may repeat an id that the request named.
    const unsentIds = scenario.privateIds.filter(
      (id) => response.ok || !JSON.stringify(request).includes(id),
    );
    expect([PRIVATE_TEXT, ...unsentIds].filter((value) => response.text.includes(value))).toEqual([]);
  }
  expect(await countPrivateEvents()).toEqual(eventCount);
}

describe('the access walk', () => {
  it('has a case in test/access/cases for every operation, and no other', () => {
    expect(Object.keys(ACCESS_CASES).sort()).toEqual(OPERATIONS.map(({ operationId }) => operationId).sort());
  });

  it.each(cases)('finds the expected rule on $operationId', ({ declaredAccess, access }) => {
    expect([declaredAccess].flat().sort()).toEqual([access].flat().sort());
  });

  // Without this, a refusal below could be due to a faulty request.
  it.each(memberCases)(
    'sends a request to $operationId that its rightful caller gets through',
    async (accessCase) => {
      const ownScenario = accessCase.method === 'get' ? scenario : await createScenario();

      const response = await callOperation(
        ownScenario[accessCase.caller],
        accessCase,
        accessCase.buildRequest(ownScenario),
      );

      expect(response.status, response.text).toBeLessThan(300);
    },
  );
});

describe('without a token', () => {
  it.each(protectedCases)('$operationId answers 401', async (accessCase) => {
    expect(getRefusal(await sendRequest(scenario.anonymous, accessCase))).toEqual([401, 'unauthenticated']);
  });
});

describe('without an organization', () => {
  it.each(memberCases)('$operationId answers 403', async (accessCase) => {
    const user = await scenario.createUser({ orgId: null, profileId: null });

    expect(getRefusal(await sendRequest(user, accessCase))).toEqual([403, 'organization_required']);
  });
});

describe('with every other privilege', () => {
  it.each(privilegeCases)('$operationId answers 403', async (accessCase) => {
    const privileges = PRIVILEGES.filter((privilege) => !accessCase.access.includes(privilege));
    const user = await scenario.createUser({ privileges });

    expect(getRefusal(await sendRequest(user, accessCase))).toEqual([403, 'missing_privilege']);
  });
});

describe('from another organization', () => {
  it.each(memberCases)('$operationId reveals and changes nothing', async (accessCase) => {
    const { createDriver } = await createTestOrganization({ mode: 'b2b' });

    await expectIsolation(await createDriver({ profile: 'Administrator' }), accessCase);
  });
});

describe('from another client', () => {
  it.each(memberCases)('$operationId reveals and changes nothing', async (accessCase) => {
    const client = await scenario.createClient(randomUUID());

    await expectIsolation(
      await scenario.createUser({ profile: 'Administrator', clientId: client.id }),
      accessCase,
    );
  });
});

describe("with another organization's id in the body", () => {
  it.each(foreignIdCases)('$operationId refuses $field', async ({ field, ...accessCase }) => {
    const request = accessCase.buildRequest(scenario);
    const body = { ...request.body, [field]: getReferencedId(foreignScenario, field) };

    const response = await callOperation(scenario[accessCase.caller], accessCase, { ...request, body });

    expect([response.status, Object.keys(response.body.fieldErrors ?? {})]).toEqual([422, [field]]);
  });
});
