import { findEntriesByQueries } from '../models/addressSearch.js';
import { listCorrectedReadings } from './corrections.js';
import {
  buildLocalTerm,
  buildRegionalTerm,
  joinWithAnd,
  LOCALITY_FIELD,
  MAJOR_TOWN_TERM,
  NAME_FIELD,
  TOWN_TERM,
} from './lexemes.js';
import { buildReadingTerm, getTypedSpelling, listFullNameTerms, listNumberTerms } from './searchTerms.js';
import { getSynonyms } from './vocabulary.js';

const MAIN_CANDIDATE_COUNT = 40;
const EXTRA_CANDIDATE_COUNT = 10;
const MIN_SELECTIVE_TOKEN_LENGTH = 3;

const ALL_FIELDS = [NAME_FIELD, LOCALITY_FIELD];

/** The tokens that a candidate must contain. The others only affect its rank. */
function selectRequiredTokens(tokens) {
  const words = tokens.filter(({ role }) => role === 'word');
  return words.length > 0 ? words : tokens.filter(({ role }) => role !== 'number');
}

/** False for `12 rue de la p`, which matches much of the index: street types and initials select little. */
function hasSelectiveToken(tokens) {
  return tokens.some(
    ({ text }) => text.length >= MIN_SELECTIVE_TOKEN_LENGTH && getSynonyms(text).length === 0,
  );
}

function startsWithNumber({ tokens }) {
  return tokens[0].role === 'number';
}

/** Ever wider sets of matches. Once a set is full, nothing outside it is likely to rank first. */
function listWideningQueries(query, { nameTerm, anyFieldTerm }) {
  const townQueries = startsWithNumber(query) ? [] : [[nameTerm, TOWN_TERM]];
  if (!query.near) {
    const majorTownQueries = startsWithNumber(query) ? [] : [[nameTerm, MAJOR_TOWN_TERM]];
    return [...majorTownQueries, ...townQueries, [nameTerm]];
  }
  const localTerm = buildLocalTerm(query.near);
  const regionalTerm = buildRegionalTerm(query.near, 'street');
  return [[nameTerm, localTerm], [anyFieldTerm, localTerm], [anyFieldTerm, regionalTerm], ...townQueries];
}

/** Small sets that can outrank the nearest streets. */
function listExtraQueries(query, { nameTerm, anyFieldTerm }) {
  const numberQueries = listNumberTerms(query).map((numberTerm) => [anyFieldTerm, numberTerm]);
  if (!query.near || startsWithNumber(query)) return numberQueries;
  return [...numberQueries, [nameTerm, MAJOR_TOWN_TERM], [nameTerm, buildRegionalTerm(query.near, 'town')]];
}

async function findInWideningSets(db, query, terms) {
  const entries = [];
  for (const queryTerms of listWideningQueries(query, terms)) {
    const setEntries = await findEntriesByQueries(db, [joinWithAnd(queryTerms)], MAIN_CANDIDATE_COUNT);
    entries.push(...setEntries);
    if (setEntries.length === MAIN_CANDIDATE_COUNT) break;
  }
  return entries;
}

/** The nearest and most important matches, for a reading that has more than are worth ranking. */
async function findBestMatches(db, query, reading) {
  const terms = {
    nameTerm: buildReadingTerm(reading, [NAME_FIELD]),
    anyFieldTerm: buildReadingTerm(reading, ALL_FIELDS),
  };
  const entryLists = await Promise.all([
    findInWideningSets(db, query, terms),
    findEntriesByQueries(db, listExtraQueries(query, terms).map(joinWithAnd), EXTRA_CANDIDATE_COUNT),
  ]);
  return entryLists.flat();
}

function findAnyMatches(db, reading) {
  return findEntriesByQueries(db, [buildReadingTerm(reading, ALL_FIELDS)], MAIN_CANDIDATE_COUNT);
}

/** All matches of a reading when they are few, else the best ones. */
async function findMatches(db, query, reading) {
  const entries = await findAnyMatches(db, reading);
  if (entries.length < MAIN_CANDIDATE_COUNT) return entries;
  return [...entries, ...(await findBestMatches(db, query, reading))];
}

async function findTypedMatches(db, query) {
  const tokens = selectRequiredTokens(query.tokens);
  if (tokens.length === 0) return [];
  const reading = tokens.map(getTypedSpelling);
  if (hasSelectiveToken(tokens)) return findMatches(db, query, reading);

  // The same steps in the other order, because the scan of the whole index is slow here and rarely needed.
  const entries = await findBestMatches(db, query, reading);
  if (entries.length >= MAIN_CANDIDATE_COUNT) return entries;
  return [...entries, ...(await findAnyMatches(db, reading))];
}

/** Entries that match the query as it is typed. One may occur several times. */
export async function findCandidates(db, query) {
  const hasWords = query.tokens.some(({ role }) => role === 'word');
  const otherQueries = [...listFullNameTerms(query), ...(hasWords ? [] : listNumberTerms(query))];
  const entryLists = await Promise.all([
    findTypedMatches(db, query),
    findEntriesByQueries(db, otherQueries, EXTRA_CANDIDATE_COUNT),
  ]);
  return entryLists.flat();
}

/** Entries that match the query once a typo is corrected. */
export async function findCorrectedCandidates(db, query) {
  const entries = [];
  for (const reading of await listCorrectedReadings(db, selectRequiredTokens(query.tokens))) {
    entries.push(...(await findMatches(db, query, reading)));
  }
  return entries;
}
