import { findEntriesByQueries, findKnownPrefixes, findKnownWords } from '../models/addressSearch.js';
import {
  buildFullNameTerm,
  buildLocalTerm,
  buildPostcodeTerm,
  buildPrefixTerm,
  buildRegionalTerm,
  buildWordTerm,
  joinWithAnd,
  joinWithOr,
  LOCALITY_FIELD,
  MAJOR_TOWN_TERM,
  NAME_FIELD,
  TOWN_TERM,
} from './lexemes.js';
import { isPossiblePostcode } from './queryTokens.js';
import { listEdits } from './typos.js';
import { getSynonyms } from './vocabulary.js';
import { MIN_TYPO_PREFIX_LENGTH } from './wordMatching.js';

const BROAD_CANDIDATE_COUNT = 40;
const NARROW_CANDIDATE_COUNT = 15;
const MIN_CORRECTED_KNOWN_LENGTH = 4;

const ALL_FIELDS = [NAME_FIELD, LOCALITY_FIELD];

/** The tokens that a candidate must contain. The others only affect its rank. */
function selectRequiredTokens(tokens) {
  const words = tokens.filter(({ role }) => role === 'word');
  return words.length > 0 ? words : tokens.filter(({ role }) => role !== 'number');
}

/** A spelling lists the whole words and the prefixes that one token may stand for. */
function getTypedSpelling({ text }) {
  return { words: getSynonyms(text), prefixes: [text] };
}

function buildSpellingsTerm(spellings, fields) {
  const buildTokenTerm = ({ words, prefixes }) =>
    joinWithOr(
      fields.flatMap((field) => [
        ...words.map((word) => buildWordTerm(field, word)),
        ...prefixes.map((prefix) => buildPrefixTerm(field, prefix)),
      ]),
    );
  return joinWithAnd(spellings.map(buildTokenTerm));
}

/** A reading of the query has one spelling for each required token. */
function buildReadingsTerm(readings, fields) {
  return joinWithOr(readings.map((spellings) => buildSpellingsTerm(spellings, fields)));
}

/** The query's numbers as a postcode, and as part of a name such as `5th Avenue`. */
function listNumberQueries({ tokens, runs }) {
  const postcodeTerms = runs.filter(isPossiblePostcode).map(({ key }) => buildPostcodeTerm(key));
  const nameTerms = tokens
    .filter(({ role }) => role === 'number')
    .map(({ text }) => buildWordTerm(NAME_FIELD, text));
  return [
    ...postcodeTerms.slice(0, 1),
    ...[postcodeTerms.slice(1), nameTerms].filter((terms) => terms.length > 0).map(joinWithOr),
  ];
}

/** When too many entries match, these subsets hold the ones that can rank first. */
function listNarrowQueries(query, anyFieldTerm, nameTerm) {
  const termLists = [
    [nameTerm, MAJOR_TOWN_TERM],
    [nameTerm, TOWN_TERM],
    ...listNumberQueries(query).map((numberTerm) => [anyFieldTerm, numberTerm]),
  ];
  if (query.near) {
    const [localTerm, regionalTerm] = [buildLocalTerm(query.near), buildRegionalTerm(query.near)];
    termLists.push(
      [nameTerm, localTerm],
      [anyFieldTerm, localTerm],
      [nameTerm, regionalTerm, TOWN_TERM],
      [anyFieldTerm, regionalTerm],
    );
  } else {
    termLists.push([nameTerm]);
  }
  return termLists.map(joinWithAnd);
}

async function findByReadings(db, query, readings) {
  const anyFieldTerm = buildReadingsTerm(readings, ALL_FIELDS);
  const entries = await findEntriesByQueries(db, [anyFieldTerm], BROAD_CANDIDATE_COUNT);
  if (entries.length < BROAD_CANDIDATE_COUNT) return entries;

  const narrowQueries = listNarrowQueries(query, anyFieldTerm, buildReadingsTerm(readings, [NAME_FIELD]));
  return [...entries, ...(await findEntriesByQueries(db, narrowQueries, NARROW_CANDIDATE_COUNT))];
}

/** Entries whose whole name occurs in the query, whatever else it holds and wherever its spaces are. */
function listFullNameQueries({ runs, near }) {
  const fullNameTerm = joinWithOr(runs.map(({ key }) => buildFullNameTerm(key)));
  const filterTerms = near ? [TOWN_TERM, buildLocalTerm(near)] : [TOWN_TERM];
  return [fullNameTerm, ...filterTerms.map((filterTerm) => joinWithAnd([fullNameTerm, filterTerm]))];
}

/** Entries that match the query as it is typed. One may occur several times. */
export async function findCandidates(db, query) {
  const requiredTokens = selectRequiredTokens(query.tokens);
  const hasWords = query.tokens.some(({ role }) => role === 'word');
  const otherQueries = [...listFullNameQueries(query), ...(hasWords ? [] : listNumberQueries(query))];

  const entryLists = await Promise.all([
    requiredTokens.length > 0 ? findByReadings(db, query, [requiredTokens.map(getTypedSpelling)]) : [],
    findEntriesByQueries(db, otherQueries, NARROW_CANDIDATE_COUNT),
  ]);
  return entryLists.flat();
}

async function findCorrectedSpelling(db, { text, isLast }) {
  const edits = listEdits(text);
  const isPrefix = isLast && text.length >= MIN_TYPO_PREFIX_LENGTH;
  if (isPrefix) return { words: [], prefixes: await findKnownPrefixes(db, edits) };
  return { words: await findKnownWords(db, edits), prefixes: [] };
}

/** The typo is in the tokens that start no known word. When there is none, it is in any one token. */
async function listCorrectedReadings(db, tokens) {
  const knownPrefixes = await findKnownPrefixes(
    db,
    tokens.map(({ text }) => text),
  );
  const unknownTokens = tokens.filter(
    ({ text }) => !knownPrefixes.includes(text) && getSynonyms(text).length === 0,
  );
  const correctedTokenLists =
    unknownTokens.length > 0
      ? [unknownTokens]
      : tokens.filter(({ text }) => text.length >= MIN_CORRECTED_KNOWN_LENGTH).map((token) => [token]);

  const readings = [];
  for (const correctedTokens of correctedTokenLists) {
    const spellings = [];
    for (const token of tokens) {
      spellings.push(
        correctedTokens.includes(token) ? await findCorrectedSpelling(db, token) : getTypedSpelling(token),
      );
    }
    if (spellings.every(({ words, prefixes }) => words.length + prefixes.length > 0))
      readings.push(spellings);
  }
  return readings;
}

/** Entries that match the query once a typo is corrected. */
export async function findCorrectedCandidates(db, query) {
  const readings = await listCorrectedReadings(db, selectRequiredTokens(query.tokens));
  return readings.length > 0 ? findByReadings(db, query, readings) : [];
}
