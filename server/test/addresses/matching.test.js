import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { loadTowns } from '../../src/services/towns.js';
import { buildCsv, buildTown, createEmptyIndex } from './addressFixtures.js';

const TOWNS = [
  buildTown('Valmont', { lat: 48.81, lng: 2.31, population: 200_000 }),
  buildTown('Valmont', { lat: 40.05, lng: -105.2, country: 'US', adminCode: 'CO' }),
  buildTown('Brévannes', { lat: 45.11, lng: 5.11 }),
  buildTown('Roermond', { lat: 51.19, lng: 5.99, country: 'NL' }),
  buildTown('Rue', { lat: 50.27, lng: 1.66 }),
  buildTown('Łąkowo', { lat: 52.5, lng: 19.5, country: 'PL' }),
  buildTown('Zeedorp', { lat: 52.11, lng: 5.11, country: 'NL' }),
];

const ADDRESSES = buildCsv(
  '2.311,48.811,12,Rue des Érables,Valmont,91100',
  '2.312,48.812,12 bis,Rue des Érables,Valmont,91100',
  '2.313,48.813,14A,Rue des Érables,Valmont,91100',
  '2.314,48.814,16 b,Rue des Érables,Valmont,91100',
  '2.315,48.815,12,Rue des Grands Érables,Valmont,91100',
  '2.321,48.821,3,Boulevard Saint-Aubin,Valmont,91200',
  '2.331,48.831,8,Rue du 8 Mai 1945,Valmont,91200',
  '2.332,48.832,5,Rue du 8 Mai 1945,Valmont,91200',
  '2.341,48.841,7,Rue de Brévannes,Valmont,91200',
  "2.351,48.851,1,Place de l'Œillet,Valmont,91200",
  '5.111,45.111,12,Rue des Érables,Brévannes,38500',
  '5.121,52.121,4-2,Duinstraße,Zeedorp,1234 AB',
  '5.122,52.122,6,Duinstraße,Zeedorp,1234 AC',
  '-105.21,40.06,1600,N MAPLE AVE,Valmont,80301',
);

let indexPromise;

function getIndex() {
  indexPromise ??= createEmptyIndex().then(async (index) => {
    await loadTowns(index.db, TOWNS);
    await index.importContent(ADDRESSES);
    return index;
  });
  return indexPromise;
}

async function searchFirstLabel(text) {
  const [firstLabel] = await (await getIndex()).search(text);
  return firstLabel;
}

describe('GET /geocode', () => {
  it('returns the two lines of a result row and the position of the house', async () => {
    const { requester } = await getIndex();

    const response = await requester.get('/geocode', { q: '3 Boulevard Saint-Aubin' });

    expect(response.body.items).toEqual([
      {
        kind: 'address',
        label: '3 Boulevard Saint-Aubin, 91200 Valmont',
        primaryText: '3 Boulevard Saint-Aubin',
        secondaryText: '91200 Valmont',
        lat: 48.821,
        lng: 2.321,
      },
    ]);
  });

  it.each([
    ['any case and no accents', '12 RUE DES ERABLES VALMONT'],
    ['a prefix', '12 rue des erables va'],
    ['several prefixes', '12 r des erab valm'],
    ['the number after the street', 'rue des érables 12, valmont'],
    ['the town first', 'valmont 12 rue des érables'],
    ['a postcode', '12 rue des érables 91100'],
    ['the start of a postcode', '12 rue des érables 911'],
    ['a wrong article', '12 rue de érables valmont'],
    ['no street type', '12 érables valmont'],
    ['a missing letter', '12 rue des érbles valmont'],
    ['an extra letter', '12 rue des érabbles valmont'],
    ['a wrong first letter', '12 rue des irables valmont'],
    ['transposed letters', '12 reu des érables valmont'],
    ['a typo in the unfinished word', '12 rue des érables vlamo'],
    ['a typo in an article', '12 rue ds érables valmont'],
    ['a typo that starts another word', '12 roe des érables valmont'],
    ['a missing space', '12 rue desérables valmont'],
    ['an unknown extra word', '12 rue des érables valmont cedex'],
  ])('finds an address with %s', async (_, text) => {
    expect(await searchFirstLabel(text)).toBe('12 Rue des Érables, 91100 Valmont');
  });

  it.each([
    ['12 bis rue des érables', '12 bis Rue des Érables, 91100 Valmont'],
    ['12B rue des érables', '12 bis Rue des Érables, 91100 Valmont'],
    ['16bis rue des érables', '16 b Rue des Érables, 91100 Valmont'],
    ['3 b bouelvard saint-aubin', '3 Boulevard Saint-Aubin, 91200 Valmont'],
    ['rue des érables 14 a', '14A Rue des Érables, 91100 Valmont'],
    ['14 rue des érables', '14A Rue des Érables, 91100 Valmont'],
    ['duinstrasse 4/2', 'Duinstraße 4-2, 1234 AB Zeedorp'],
  ])('reads the number suffix in "%s"', async (text, expectedLabel) => {
    expect(await searchFirstLabel(text)).toBe(expectedLabel);
  });

  it.each([
    ['3 bd st aubin', '3 Boulevard Saint-Aubin, 91200 Valmont'],
    ['1 pl. de l’oeillet', "1 Place de l'Œillet, 91200 Valmont"],
    ['duinstr. 6', 'Duinstraße 6, 1234 AC Zeedorp'],
    ['1600 north maple avenue', '1600 N MAPLE AVE, Valmont 80301'],
  ])('expands the abbreviations of "%s"', async (text, expectedLabel) => {
    expect(await searchFirstLabel(text)).toBe(expectedLabel);
  });

  it.each([
    ['rue du 8 mai', 'Rue du 8 Mai 1945, 91200 Valmont'],
    ['8 rue du 8 mai', '8 Rue du 8 Mai 1945, 91200 Valmont'],
    ['rue du 8 mai 1945 5', '5 Rue du 8 Mai 1945, 91200 Valmont'],
  ])('tells a house number from a number in the name in "%s"', async (text, expectedLabel) => {
    expect(await searchFirstLabel(text)).toBe(expectedLabel);
  });

  it('finds a house by postcode and number alone', async () => {
    expect(await searchFirstLabel('1234ac 6')).toBe('Duinstraße 6, 1234 AC Zeedorp');
  });

  it('lists the streets of a postcode', async () => {
    expect(await (await getIndex()).search('38500')).toEqual(['Rue des Érables, 38500 Brévannes']);
  });

  it('falls back to the street when the number is unknown', async () => {
    expect(await searchFirstLabel('99 boulevard saint-aubin')).toBe('Boulevard Saint-Aubin, 91200 Valmont');
  });

  it('falls back to the town when the street is unknown', async () => {
    expect(await (await getIndex()).search('4 rue inconnue brévannes')).toEqual(['Brévannes, France']);
  });

  it.each([
    ['valm', 'Valmont, France'],
    ['valmont co', 'Valmont, CO, United States'],
    ['valmont united states', 'Valmont, CO, United States'],
    ['brevannes', 'Brévannes, France'],
    ['lakowo', 'Łąkowo, Poland'],
  ])('finds the town "%s"', async (text, expectedLabel) => {
    expect(await searchFirstLabel(text)).toBe(expectedLabel);
  });

  it("names the country in the caller's language", async () => {
    const frenchUser = await (await getIndex()).createUser({ language: 'fr' });

    const response = await frenchUser.get('/geocode', { q: 'lakowo' });

    expect(response.body.items[0].secondaryText).toBe('Pologne');
  });

  it.each(['zzzzzz', "' & !:* | (", '%', '9'.repeat(200), 'ﷺ'.repeat(200), '𐐀'.repeat(100)])(
    'finds nothing for unmatched text %#',
    async (text) => {
      expect(await (await getIndex()).search(text)).toEqual([]);
    },
  );

  it('answers any text', async () => {
    const { requester } = await getIndex();
    const textArbitrary = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.stringMatching(/^((rue|de|12|b|érab|91100)[ ,]?){1,20}$/),
    );

    await fc.assert(
      fc.asyncProperty(textArbitrary, async (q) => {
        expect([200, 422]).toContain((await requester.get('/geocode', { q })).status);
      }),
    );
  });

  it.each([
    ['lng', { lat: 48.8 }],
    ['lat', { lat: 91, lng: 2 }],
    ['lat', { lat: 'north', lng: 2 }],
    ['q', { q: 'a'.repeat(201) }],
  ])('names an invalid %s', async (fieldName, query) => {
    const response = await (await getIndex()).requester.get('/geocode', { q: 'rue', ...query });

    expect(response.status).toBe(422);
    expect(response.body.fieldErrors).toHaveProperty(fieldName);
  });
});
