import { createDatabase } from '../database/database.js';
import { findHouses, findNearestCountryCodes } from '../models/addressSearch.js';
import { findCandidates, findCorrectedCandidates } from './candidates.js';
import { formatLocalityLine, formatStreetLine, getCountryName } from './countries.js';
import { listRuns, parseQuery } from './queryTokens.js';
import { rankEntries, rankHouses } from './ranking.js';
import { buildResult } from './results.js';
import { selectMatches } from './selection.js';
import { parseInteger } from './tokens.js';

/**
 * @typedef {object} Geocoder
 * @property {(request: GeocoderRequest) => Promise<object[]>} search Resolves to items of GET /geocode, best first.
 *
 * @typedef {{ text: string, near: { lat: number, lng: number } | null, language: string, limit: number }} GeocoderRequest
 */

const RANKED_ENTRY_COUNT = 30;
const MAX_CONFIDENT_DISTANCE_KM = 200;

async function matchCandidates(db, query, candidates) {
  const entryMatches = rankEntries(query, candidates).slice(0, RANKED_ENTRY_COUNT);
  const numbers = query.tokens.map(({ text }) => parseInteger(text)).filter((number) => number !== null);
  if (numbers.length === 0 || entryMatches.length === 0) return entryMatches;

  const entryIds = entryMatches.map(({ entry }) => entry.id);
  return rankHouses(query, entryMatches, await findHouses(db, entryIds, numbers));
}

/** A misspelt name is often the correct name of a town on another continent, hence the distance. */
function isConfidentMatch(match) {
  return match.isComplete && match.isLiteral && match.distanceKm < MAX_CONFIDENT_DISTANCE_KM;
}

async function findMatches(db, query) {
  const matches = await matchCandidates(db, query, await findCandidates(db, query));
  if (matches.some(isConfidentMatch)) return matches;
  return [...matches, ...(await matchCandidates(db, query, await findCorrectedCandidates(db, query)))];
}

/** Most files do not name the country, on which the order of number and street depends. */
async function listCountryCodes(db, entries) {
  if (entries.every((entry) => entry.countryCode)) return entries.map((entry) => entry.countryCode);
  const nearestCountryCodes = await findNearestCountryCodes(db, entries);
  return entries.map((entry, index) => entry.countryCode ?? nearestCountryCodes[index]);
}

function presentMatch({ entry, house }, countryCode, language) {
  if (entry.kind === 'town') {
    const regionNames = [entry.locality, getCountryName(countryCode, language)];
    return buildResult('town', entry.name, regionNames.filter(Boolean).join(', '), entry);
  }
  return buildResult(
    house ? 'address' : 'street',
    formatStreetLine(entry.name, house?.numberLabel, countryCode),
    formatLocalityLine(entry.locality, house?.postcode ?? entry.postcode, countryCode),
    house ?? entry,
  );
}

/** @returns {Geocoder} */
export function createIndexGeocoder(pool) {
  const db = createDatabase(pool);

  async function searchIndex({ text, near, language, limit }) {
    const tokens = parseQuery(text);
    if (tokens.length === 0) return [];

    const matches = selectMatches(await findMatches(db, { tokens, runs: listRuns(tokens), near }), limit);
    const countryCodes = await listCountryCodes(
      db,
      matches.map(({ entry }) => entry),
    );
    return matches.map((match, index) => presentMatch(match, countryCodes[index], language));
  }

  return { search: searchIndex };
}
