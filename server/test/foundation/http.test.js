import { describe, expect, it } from 'vitest';
import { createPool } from '../../src/database/pool.js';
import { defineRoute } from '../../src/http/defineRoute.js';
import { createLogger } from '../../src/logger.js';
import { LIMITS } from '../../src/schemas/limits.js';
import { createTemporaryDatabase } from '../support/databases.js';
import { createTestApp } from '../support/testApp.js';
import { createTestOrganization, TEST_PASSWORD } from '../support/testOrganization.js';

describe('a route declaration', () => {
  it('fails without an access rule', () => {
    expect(() => defineRoute({ operationId: 'listThings', method: 'get', path: '/things' })).toThrow(
      'listThings must declare exactly one of access and anyPrivilege',
    );
  });
});

describe('a request', () => {
  it('gets 400 for malformed JSON', async () => {
    const { dispatcher } = await createTestOrganization();

    const response = await dispatcher.post('/vehicles', '{"plate":', { 'Content-Type': 'application/json' });

    expect([response.status, response.body.code]).toEqual([400, 'unreadable_request']);
  });

  it('gets 413 with the limit for an oversized body', async () => {
    const { dispatcher } = await createTestOrganization();

    const response = await dispatcher.post('/vehicles', { make: 'x'.repeat(LIMITS.maxJsonBodyBytes) });

    expect(response.status).toBe(413);
    expect(response.body.message).toContain(String(LIMITS.maxJsonBodyBytes));
  });

  it('gets a JSON 404 for an unknown path', async () => {
    const { anonymous } = await createTestApp();

    const response = await anonymous.get('/unknown');

    expect([response.status, response.body.code]).toEqual([404, 'not_found']);
  });

  it('gets a response that a browser neither sniffs, runs nor frames', async () => {
    const { anonymous } = await createTestApp();

    const { headers } = await anonymous.get('/vehicles');

    expect(headers).toMatchObject({
      'content-security-policy': "default-src 'none';frame-ancestors 'none'",
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
    });
  });

  it('is logged by route, without its token, password or query', async () => {
    const logLines = [];
    const logger = createLogger('debug', { write: (line) => logLines.push(line) });
    const { anonymous, dispatcher } = await createTestOrganization({ logger });

    await anonymous.post('/auth/sign-in', { email: dispatcher.email, password: TEST_PASSWORD });
    await dispatcher.get('/vehicles', { q: 'private-search' });

    const log = logLines.join('');
    expect(log).toContain('"route":"/vehicles"');
    for (const secret of [dispatcher.token, TEST_PASSWORD, 'private-search'])
      expect(log).not.toContain(secret);
  });
});

describe('a long response', () => {
  it('is compressed for a read', async () => {
    const { anonymous } = await createTestApp();

    expect((await anonymous.get('/openapi.json')).headers['content-encoding']).toBe('gzip');
  });

  it('is compressed for an import', async () => {
    const { administrator } = await createTestOrganization();
    const rows = Array.from({ length: 50 }, (_, index) => `AB ${index},Ford,Transit,2024,Coal,9,0`);
    const content = Buffer.from(['Plate,Make,Model,Year,Fuel,Seats,Mileage', ...rows].join('\n'));

    const response = await administrator.post('/imports/vehicles', content);

    expect(response.headers['content-encoding']).toBe('gzip');
  });
});

describe('GET /health', () => {
  it('answers 204 when the database answers', async () => {
    const { anonymous } = await createTestApp();

    expect((await anonymous.get('/health')).status).toBe(204);
  });

  it('answers 503 when the database is gone', async () => {
    const { url, drop } = await createTemporaryDatabase();
    await drop();
    const logger = createLogger('silent');
    const { anonymous } = await createTestApp({ database: { url, pool: createPool(url, logger) }, logger });

    expect((await anonymous.get('/health')).status).toBe(503);
  });
});
