import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { describe, it } from 'node:test';
import { createTemporaryDatabase } from '../../server/test/support/databases.js';
import { connectToDatabase, dropDatabase, ensureDatabase } from '../environment/database.js';
import { checkPortsFree } from '../environment/preflight.js';
import { findLanAddress, readSettings } from '../environment/settings.js';
import { createFixedGeocoder } from '../services/fixedGeocoder.js';
import { startHttpServices } from '../services/httpServices.js';
import { renderMailboxPage } from '../services/mailboxPage.js';

describe('settings', () => {
  it('derives every port from PORT', () => {
    const expectedPorts = { api: 4100, services: 4101, smtp: 4102, bundler: 4103, preview: 4104 };
    assert.partialDeepStrictEqual(readSettings({ PORT: '4100' }, []).ports, expectedPorts);
  });

  it('appends _dev to the database name and keeps the parameters', () => {
    const { databaseUrl } = readSettings({ DATABASE_URL: 'postgres://localhost/fleet?sslmode=disable' }, []);
    assert.equal(databaseUrl, 'postgres://localhost/fleet_dev?sslmode=disable');
  });

  it('names an unknown component', () => {
    assert.throws(() => readSettings({}, ['--only=server,phone']), /received "phone"/);
  });

  it('skips loopback and virtual interfaces for the LAN address', () => {
    const lanAddress = findLanAddress({
      lo: [{ family: 'IPv4', internal: true, address: '127.0.0.1' }],
      docker0: [{ family: 'IPv4', internal: false, address: '172.17.0.1' }],
      wlan0: [{ family: 'IPv4', internal: false, address: '192.168.1.20' }],
    });
    assert.equal(lanAddress, '192.168.1.20');
  });

  it('names a busy port', async (test) => {
    const server = createServer().listen(0);
    test.after(() => server.close());
    await once(server, 'listening');
    const { port } = server.address();

    const checkPromise = checkPortsFree({ componentNames: ['preview'], ports: { preview: port } });

    await assert.rejects(checkPromise, new RegExp(`Port ${port} \\(preview\\)`));
  });
});

describe('ensureDatabase', () => {
  it('serves nothing of an interrupted seed, and seeds once afterwards', async (test) => {
    const { url, drop } = await createTemporaryDatabase();
    await drop();
    test.after(() => dropDatabase(url));
    const fillDatabase = test.mock.fn();

    await assert.rejects(
      ensureDatabase(url, () => Promise.reject(new Error('Interrupted'))),
      /Interrupted/,
    );
    await assert.rejects(connectToDatabase(url), /does not exist/);
    await Promise.all([ensureDatabase(url, fillDatabase), ensureDatabase(url, fillDatabase)]);

    assert.equal(fillDatabase.mock.callCount(), 1);
  });
});

describe('stand-ins', () => {
  it('escapes every part of a mail', () => {
    const markup = '"><script>alert(1)</script>';
    const mail = { id: 1, receivedAt: new Date(0), to: markup, subject: markup, text: markup };

    assert.doesNotMatch(renderMailboxPage([mail]), /<script/);
    assert.doesNotMatch(renderMailboxPage([{ ...mail, html: markup }]), /<script/);
  });

  it('serves a range of the basemap to another origin', async (test) => {
    const services = await startHttpServices(0, { listMails: () => [] });
    test.after(services.close);

    const response = await fetch(`http://127.0.0.1:${services.port}/basemap.pmtiles`, {
      headers: { Range: 'bytes=0-6' },
    });

    assert.equal(response.headers.get('Access-Control-Allow-Origin'), '*');
    assert.equal(await response.text(), 'PMTiles');
  });

  it("lists the fixed addresses before the index's", async () => {
    const geocoder = createFixedGeocoder({ search: async () => [{ label: 'Solís, Uruguay' }] });

    const results = await geocoder.search({ text: 'solis', near: null, limit: 10 });

    assert.deepEqual(
      results.map(({ label }) => label),
      ['Teatro Solís, Montevideo', 'Solís, Uruguay'],
    );
  });
});
