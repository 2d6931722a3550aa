import { isDeepStrictEqual } from 'node:util';
import * as fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { assertMatchesContract } from '../../support/contract.js';
import { createDatabaseSnapshot } from './databaseSnapshot.js';
import { buildFieldMutationArbitrary, listFields, listFixedMutations } from './fieldMutations.js';
import { buildMessageMutationArbitrary, corruptionArbitrary } from './messageMutations.js';
import { buildMessage, describeMessage, serveMessages } from './messages.js';
import { createValidRequests, OPERATIONS } from './validRequests.js';

// For a deeper search: BAD_INPUT_SEED=2 BAD_INPUT_SCALE=20 npx vitest run test/faults/badInput
const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const SCALE = Number(process.env.BAD_INPUT_SCALE ?? 1);
const MESSAGES_PER_FIELD = 3;
const MESSAGES_PER_OPERATION = 6;
const MESSAGES_PER_FILE = 30;

const READ_OPERATIONS = OPERATIONS.filter(({ method }) => method === 'get');

let scenario;
let listValidRequests;
let server;
let snapshot;

beforeAll(async () => {
  ({ scenario, listValidRequests } = await createValidRequests());
  server = await serveMessages(scenario.dependencies);
  snapshot = await createDatabaseSnapshot(scenario.dependencies.pool);
});

afterAll(() => server.close());

/** `[request, mutation]` pairs: one of the operation's valid requests, and what to change in it. */
function sampleMutations(operation, mutationArbitrary, count) {
  // Each operation has a seed of its own, so that a new operation changes no other's input.
  const seed = Buffer.from(operation.operationId).reduce((sum, byte) => (sum * 31 + byte) | 0, SEED);
  const pairArbitrary = fc.tuple(fc.constantFrom(...listValidRequests(operation)), mutationArbitrary);
  return fc.sample(fc.noBias(pairArbitrary), { seed, numRuns: count * SCALE });
}

async function generateDamagedMessages(operation, mutationArbitrary, count) {
  const pairs = await sampleMutations(operation, mutationArbitrary, count);
  return pairs.map(([request, mutate]) => mutate(buildMessage(operation, request)));
}

async function generateFieldMessages(operation) {
  const fields = listFields(operation);
  if (fields.length === 0) return [];
  const mutationArbitrary = buildFieldMutationArbitrary(fields, scenario.privateIds);
  const pairs = await sampleMutations(operation, mutationArbitrary, fields.length * MESSAGES_PER_FIELD);
  const [firstRequest] = listValidRequests(operation);
  const fixedPairs = listFixedMutations(fields).map((mutate) => [firstRequest, mutate]);
  return [...fixedPairs, ...pairs].map(([request, mutate]) => buildMessage(operation, mutate(request)));
}

async function generateMessages(operation) {
  const hasFileBody = operation.requestBody && !operation.requestBody.content['application/json'];
  return [
    ...(await generateFieldMessages(operation)),
    ...(await generateDamagedMessages(
      operation,
      buildMessageMutationArbitrary(operation),
      MESSAGES_PER_OPERATION,
    )),
    ...(hasFileBody ? await generateDamagedMessages(operation, corruptionArbitrary, MESSAGES_PER_FILE) : []),
  ];
}

/** Returns the response, having checked that it is no server error and that the document allows it. */
async function sendCheckedMessage(message, label) {
  const response = await server.sendMessage(message);
  expect.soft(response.status, label).toBeLessThan(500);
  expect.soft(() => assertMatchesContract(message.method, message.url, response), label).not.toThrow();
  return response;
}

/** A stored extreme value must not break the operations that read it. They take turns, by `messageIndex`. */
async function checkReads(operation, messageIndex, label) {
  const relatedReads = READ_OPERATIONS.filter(({ tag }) => tag === operation.tag);
  for (const reads of [relatedReads, READ_OPERATIONS].filter(({ length }) => length > 0)) {
    const read = reads[(SEED + messageIndex) % reads.length];
    const [request] = listValidRequests(read);
    await sendCheckedMessage(buildMessage(read, request), `${read.operationId} after ${label}`);
  }
}

describe('generated bad input', { timeout: 120_000 * SCALE }, () => {
  // Without this, every refusal below could be due to a faulty request.
  it.each(OPERATIONS)('starts from requests that $operationId accepts', async (operation) => {
    for (const request of listValidRequests(operation)) {
      const { status, body } = await server.sendMessage(buildMessage(operation, request));
      if (operation.method !== 'get') await snapshot.restoreRows();

      expect(status, body?.message).toBeLessThan(300);
    }
  });

  it.each(OPERATIONS)(
    'gets no server error from $operationId, and no write with a refusal',
    async (operation) => {
      let initialState = await snapshot.readState();

      for (const [messageIndex, message] of (await generateMessages(operation)).entries()) {
        const label = describeMessage(message);
        const { status } = await sendCheckedMessage(message, label);
        const state = await snapshot.readState();
        if (status >= 400) expect.soft(state, label).toEqual(initialState);
        // The snapshot also resets the count of attempts.
        if (isDeepStrictEqual(state, initialState) && status !== 429) continue;

        await checkReads(operation, messageIndex, label);
        await snapshot.restoreRows();
        initialState = await snapshot.readState();
      }

      expect({}).not.toHaveProperty('isPolluted');
    },
  );
});
