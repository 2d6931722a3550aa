import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { afterAll, describe, expect, it } from 'vitest';
import { createApp } from '../../src/app.js';
import { createTestApp } from '../support/testApp.js';

const PNG_TILE_TYPE = 2;
const directory = mkdtempSync(path.join(tmpdir(), '.basemap-'));

afterAll(() => rmSync(directory, { recursive: true }));

/** A PMTiles header for longitudes 2 to 3 and latitudes 48 to 49, followed by zeros. */
function buildArchive({ tileType = 1 } = {}) {
  const bytes = Buffer.alloc(10_000);
  bytes.write('PMTiles\x03');
  bytes[99] = tileType;
  [2, 48, 3, 49].forEach((degrees, index) => bytes.writeInt32LE(degrees * 1e7, 102 + index * 4));
  return bytes;
}

function createAppWithBasemap(content) {
  const file = path.join(directory, 'region.pmtiles');
  writeFileSync(file, content);
  return createTestApp({ environment: { BASEMAP_FILE: file } });
}

describe('the basemap', () => {
  it('reports the bounds of its file', async () => {
    const { anonymous } = await createAppWithBasemap(buildArchive());

    expect((await anonymous.get('/basemap')).body.bounds).toEqual({ west: 2, south: 48, east: 3, north: 49 });
  });

  it('serves a byte range without compression', async () => {
    const { dependencies } = await createAppWithBasemap(buildArchive());

    const { status, headers } = await supertest(createApp(dependencies))
      .get('/api/basemap.pmtiles')
      .set({ Range: 'bytes=0-4999', 'Accept-Encoding': 'gzip' });

    expect([status, headers['content-range'], headers['content-length']]).toEqual([
      206,
      'bytes 0-4999/10000',
      '5000',
    ]);
  });

  it('has no bounds and no file without BASEMAP_FILE', async () => {
    const { anonymous } = await createTestApp();

    expect((await anonymous.get('/basemap')).body).toEqual({ bounds: null });
    expect((await anonymous.get('/basemap.pmtiles')).status).toBe(404);
  });

  it('refuses to start on a missing file', async () => {
    const environment = { BASEMAP_FILE: path.join(directory, 'missing.pmtiles') };

    await expect(createTestApp({ environment })).rejects.toThrow(/BASEMAP_FILE: ENOENT/);
  });

  it('refuses to start on another format', async () => {
    await expect(createAppWithBasemap('SQLite format 3')).rejects.toThrow('Expected a PMTiles file');
  });

  it('refuses to start on raster tiles', async () => {
    const archive = buildArchive({ tileType: PNG_TILE_TYPE });

    await expect(createAppWithBasemap(archive)).rejects.toThrow('Expected vector tiles');
  });
});
