import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { readAddressFile } from '../../src/geocoder/files/addressFile.js';
import { convertToRows } from '../../src/geocoder/files/addressRows.js';
import { buildCsv, CSV_HEADER, writeTemporaryFile } from './addressFixtures.js';

const CSV_LINE = '2.35,48.85,12,Rue des Érables,Valmont,91100';
const EXPECTED_ROW = {
  numberLabel: '12',
  street: 'Rue des Érables',
  locality: 'Valmont',
  postcode: '91100',
  lat: 48.85,
  lng: 2.35,
};
const BAN_HEADER = 'id;numero;rep;nom_voie;code_postal;nom_commune;lon;lat';
const TAGS = {
  'addr:housenumber': '12',
  'addr:street': 'Rue des Érables',
  'addr:city': 'Valmont',
  'addr:postcode': '91100',
};

function buildFeatureLine(properties = TAGS, type = 'Point', coordinates = [2.35, 48.85]) {
  return `${JSON.stringify({ type: 'Feature', geometry: { type, coordinates }, properties })}\n`;
}

async function readConversions(content) {
  const records = readAddressFile(await writeTemporaryFile(content), () => {});
  return Array.fromAsync(records, convertToRows);
}

async function readRows(content) {
  return (await readConversions(content)).flatMap(({ rows }) => rows);
}

describe('an address file', () => {
  it.each([
    ['OpenAddresses columns', buildCsv(CSV_LINE)],
    ['gzip compression', gzipSync(buildCsv(CSV_LINE))],
    ['a byte order mark and CRLF', `\ufeff${CSV_HEADER}\r\n${CSV_LINE}\r\n`],
    ['tabs', buildCsv(CSV_LINE).replaceAll(',', '\t')],
    ['semicolons and decimal commas', buildCsv(CSV_LINE).replaceAll(',', ';').replaceAll('.', ',')],
    ['a quoted header in another case', `"Lon","Lat","Number","Street","City","Postcode"\n${CSV_LINE}`],
    ['a title and empty rows', `Export of "Valmont"\n\n${buildCsv('', ',,,,,', CSV_LINE, '')}`],
    ['spaces around values', buildCsv(' 2.35 , 48.85 , 12 , Rue  des Érables , Valmont , 91100 ')],
    [
      'Base Adresse Nationale columns',
      `${BAN_HEADER}\nx;12;;Rue des Érables;91100;Valmont 2e Arrondissement;2.35;48.85`,
    ],
    ['a GeoJSON point after a record separator', `\x1e${buildFeatureLine()}`],
    ['gzipped GeoJSON', gzipSync(buildFeatureLine())],
    [
      'a building outline',
      buildFeatureLine(TAGS, 'MultiPolygon', [
        [
          [
            [2.3, 48.8],
            [2.4, 48.8],
            [2.4, 48.9],
            [2.3, 48.8],
          ],
        ],
      ]),
    ],
    [
      'OpenAddresses GeoJSON',
      buildFeatureLine({ number: 12, street: 'Rue des Érables', city: 'Valmont', postcode: '91100' }),
    ],
  ])('is read with %s', async (_, content) => {
    expect(await readRows(content)).toMatchObject([EXPECTED_ROW]);
  });

  it.each([
    ['1200.0', ['1200']],
    ['1,200', ['1200']],
    ['1.000', ['1000']],
    ['1 200', ['1200']],
    ['98,100', ['98', '100']],
  ])('reads the number %s as a spreadsheet writes it', async (number, expectedLabels) => {
    const rows = await readRows(buildCsv(`2.35,48.85,"${number}",Rue Haute,Valmont,`));

    expect(rows.map((row) => row.numberLabel)).toEqual(expectedLabels);
  });

  it('restores a French postcode that a spreadsheet saved as a number', async () => {
    const rows = await readRows(`${BAN_HEADER}\nx;12;;Rue Haute;1100.0;Valmont;2.35;48.85`);

    expect(rows).toMatchObject([{ postcode: '01100' }]);
  });

  it('gives a row for each number of a list', async () => {
    const rows = await readRows(buildFeatureLine({ ...TAGS, 'addr:housenumber': '7, 7a;9' }));

    expect(rows.map((row) => row.numberLabel)).toEqual(['7', '7a', '9']);
  });

  it.each([
    [
      'a named road',
      buildFeatureLine({ highway: 'residential', name: 'Le Clos' }, 'LineString', [
        [2, 48],
        [2.1, 48],
      ]),
    ],
    ['the number 99999 of a hamlet', `${BAN_HEADER}\nx;99999;;Le Clos;91100;Valmont;2.35;48.85`],
  ])('gives a street without a house for %s', async (_, content) => {
    const [row] = await readRows(content);

    expect([row.street, row.number]).toEqual(['Le Clos', undefined]);
  });

  it.each([
    ['no street name', '2.35,48.85,12,,Valmont,'],
    ['no coordinates', ',,12,Rue Haute,Valmont,'],
    ['no coordinates', '0,0,12,Rue Haute,Valmont,'],
    ['coordinates that are not WGS 84 degrees', '650852.9,6862571.2,12,Rue Haute,Valmont,'],
    ['coordinates that are not WGS 84 degrees', 'east,48.85,12,Rue Haute,Valmont,'],
    ['street, town or postcode too long', `2.35,48.85,12,${'a'.repeat(201)},Valmont,`],
  ])('skips a row with %s', async (skipCause, line) => {
    expect(await readConversions(buildCsv(line))).toEqual([{ skipCause }]);
  });

  it.each([
    ['no header', CSV_LINE, /^Line 1: Expected UTF-8 text with an OpenAddresses header/],
    ['no content', '', /^Line 1: /],
    ['a missing column', 'Title\nLON,NUMBER,STREET\n', /^Line 2: .* lacks the columns: lat$/],
    ['a missing field', buildCsv(CSV_LINE, '', '2.35,48.85'), /^Line 4: Expected 6 fields/],
    ['unquoted decimal commas', buildCsv(CSV_LINE.replaceAll('.', ',')), /^Line 2: Expected 6 fields/],
    [
      'an unclosed quote',
      buildCsv(CSV_LINE, '2.35,48.85,1,"Rue,Valmont,', CSV_LINE),
      /^Line 3: Quote Not Closed/,
    ],
    ['another encoding', Buffer.from(buildCsv(CSV_LINE), 'latin1'), /^Line 2: .* Save the file as UTF-8$/],
    ['broken JSON', `${buildFeatureLine()}\n{"type":`, /^Line 3: Expected one GeoJSON feature per line/],
    ['a feature collection', '{"type":"FeatureCollection","features":[]}', /^Line 1: .*geojsonseq/],
    [
      'an endless line',
      `${buildFeatureLine()}${'['.repeat(20_100_000)}`,
      /^Line 2: .*at most 20000000 characters/,
    ],
    [
      'truncated gzip data',
      gzipSync(buildCsv(CSV_LINE)).subarray(0, -10),
      /^Line \d+: The gzip data is damaged/,
    ],
  ])('is refused with %s', async (_, content, expectedMessage) => {
    await expect(readConversions(content)).rejects.toThrow(expectedMessage);
  });
});
