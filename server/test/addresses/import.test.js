import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { buildCsv, createEmptyIndex, writeTemporaryFile } from './addressFixtures.js';

const COMMAND_FILE = path.join(import.meta.dirname, '../../src/commands/importAddresses.js');
const FIRST_HOUSE = '2.351,48.851,1,Rue Haute,Valmont,91100';
const SECOND_HOUSE = '2.352,48.852,2,Rue Haute,Valmont,91200';

describe('an import', () => {
  it('changes nothing when it is run again', async () => {
    const { importContent, search } = await createEmptyIndex();
    await importContent(buildCsv(FIRST_HOUSE, SECOND_HOUSE));

    const summary = await importContent(buildCsv(FIRST_HOUSE, SECOND_HOUSE));

    expect(summary.changedAddressCount).toBe(0);
    expect(await search('1 rue haute')).toEqual(['1 Rue Haute, 91100 Valmont']);
  });

  it('stores a repeated address once, also when one copy lacks its town', async () => {
    const { importContent, search } = await createEmptyIndex();

    await importContent(buildCsv('2.351,48.851,1,RUE HAUTE,,', FIRST_HOUSE, FIRST_HOUSE));

    expect(await search('1 rue haute')).toEqual(['1 Rue Haute, 91100 Valmont']);
  });

  it('moves an address that a newer file corrects', async () => {
    const { importContent, requester } = await createEmptyIndex();
    await importContent(buildCsv(FIRST_HOUSE));

    await importContent(buildCsv(FIRST_HOUSE.replace('48.851', '48.859')));

    expect((await requester.get('/geocode', { q: '1 rue haute' })).body.items).toMatchObject([
      { lat: 48.859 },
    ]);
  });

  it("keeps an earlier file's houses and postcodes of the same street", async () => {
    const { importContent, search } = await createEmptyIndex();
    await importContent(buildCsv(FIRST_HOUSE));

    await importContent(buildCsv(SECOND_HOUSE));

    expect(await search('91100 1')).toEqual(['1 Rue Haute, 91100 Valmont']);
  });

  it('leaves the index as it was when a late line is invalid', async () => {
    const { importContent, search } = await createEmptyIndex();
    const validLines = Array.from(
      { length: 5000 },
      (_, index) => `2.35,48.85,${index + 1},Rue Basse,Valmont,`,
    );

    await expect(importContent(buildCsv(...validLines, 'broken'))).rejects.toThrow(/^Line 5002: /);

    expect(await search('rue basse')).toEqual([]);
  });

  it('refuses a file without a usable row', async () => {
    const { importContent } = await createEmptyIndex();

    await expect(importContent(buildCsv(',,1,Rue Haute,Valmont,'))).rejects.toThrow(
      'Line 2: No row is usable: 1 with no coordinates',
    );
  });
});

describe('the addresses:import command', () => {
  async function runCommand(content) {
    const { database } = await createEmptyIndex();
    const filePath = await writeTemporaryFile(content);
    const env = { DATABASE_URL: database.url, INIT_CWD: path.dirname(filePath) };
    return spawnSync(process.execPath, [COMMAND_FILE, path.basename(filePath)], { env, encoding: 'utf8' });
  }

  it('prints its progress and the skipped rows by cause', async () => {
    const { status, stdout } = await runCommand(
      buildCsv(FIRST_HOUSE, '2,48,1,,,', '2,48,2,,,', ',,3,Rue Haute,,'),
    );

    expect(status).toBe(0);
    expect(stdout).toContain('Reading: 100%');
    expect(stdout).toContain('Addresses added or changed: 1');
    expect(stdout).toContain('Rows skipped, no street name: 2 (first on line 3)');
    expect(stdout).toContain('Rows skipped, no coordinates: 1 (first on line 5)');
  });

  it('exits with code 1 and the line of an invalid file', async () => {
    const { status, stderr } = await runCommand(buildCsv(FIRST_HOUSE, 'broken'));

    expect(status).toBe(1);
    expect(stderr).toMatch(/^Line 3: .*\nNothing from this file was imported/);
  });

  it('names a file that does not exist', () => {
    const { stderr } = spawnSync(process.execPath, [COMMAND_FILE, 'absent.csv'], { encoding: 'utf8' });

    expect(stderr).toMatch(/no such file.*absent\.csv/);
  });
});
