import { buildCompactKey, isNumber, splitIntoTokens } from './tokens.js';

// An entry's tsvector holds its words and, as further lexemes, everything else that a search filters by.
// One GIN scan then answers "these words, near this point".

const LOCAL_CELL_DEGREES = 0.1;
const REGIONAL_CELL_DEGREES = 1;
const MAJOR_TOWN_POPULATION = 100_000;

// Short prefixes have lexemes of their own: a prefix scan reads all its matches, even when another term is rare.
const MAX_STORED_PREFIX_LENGTH = 5;

export const NAME_FIELD = 'n';
export const LOCALITY_FIELD = 'l';
export const TOWN_TERM = 'town';
export const MAJOR_TOWN_TERM = 'major';

function buildCellLexeme({ lat, lng }, cellDegrees, latOffset = 0, lngOffset = 0) {
  return `${cellDegrees}/${Math.floor(lat / cellDegrees) + latOffset}/${Math.floor(lng / cellDegrees) + lngOffset}`;
}

function listWordLexemes(field, word) {
  const lexemes = [`${field}=${word}`];
  const letters = [...word].slice(0, MAX_STORED_PREFIX_LENGTH);
  letters.forEach((_, index) => lexemes.push(`${field}^${letters.slice(0, index + 1).join('')}`));
  return lexemes;
}

/** Adds `lexemes` (separated by spaces) and `words` to a town or street, as the index stores it. */
export function addSearchFields(entry) {
  const nameWords = splitIntoTokens(entry.name);
  const localityWords = splitIntoTokens(entry.locality);
  const lexemes = [
    ...nameWords.flatMap((word) => listWordLexemes(NAME_FIELD, word)),
    ...localityWords.flatMap((word) => listWordLexemes(LOCALITY_FIELD, word)),
    ...entry.postcodeKeys.map((postcodeKey) => `p=${postcodeKey}`),
    `f=${buildCompactKey(entry.name)}`,
    buildCellLexeme(entry, LOCAL_CELL_DEGREES),
    `${entry.kind}/${buildCellLexeme(entry, REGIONAL_CELL_DEGREES)}`,
  ];
  if (entry.kind === 'town') lexemes.push(TOWN_TERM);
  if (entry.kind === 'town' && entry.importance >= MAJOR_TOWN_POPULATION) lexemes.push(MAJOR_TOWN_TERM);

  const words = [...nameWords, ...localityWords].filter((word) => !isNumber(word));
  return { ...entry, lexemes: lexemes.join(' '), words };
}

/** Identifies a street's surroundings, so that two streets of one name stay apart even without a town. */
export function buildCellKey(point) {
  return buildCellLexeme(point, LOCAL_CELL_DEGREES);
}

// The functions below build tsquery text. Their arguments are tokens, which hold only letters and digits.

export function joinWithOr(terms) {
  return `(${terms.join(' | ')})`;
}

export function joinWithAnd(terms) {
  return `(${terms.join(' & ')})`;
}

export function buildWordTerm(field, word) {
  return `'${field}=${word}'`;
}

export function buildPrefixTerm(field, prefix) {
  return [...prefix].length <= MAX_STORED_PREFIX_LENGTH ? `'${field}^${prefix}'` : `'${field}=${prefix}':*`;
}

export function buildPostcodeTerm(postcodePrefix) {
  return `'p=${postcodePrefix}':*`;
}

export function buildFullNameTerm(compactKey) {
  return `'f=${compactKey}'`;
}

function buildSurroundingsTerm(point, cellDegrees, lexemePrefix = '') {
  const offsets = [-1, 0, 1];
  return joinWithOr(
    offsets.flatMap((latOffset) =>
      offsets.map(
        (lngOffset) => `'${lexemePrefix}${buildCellLexeme(point, cellDegrees, latOffset, lngOffset)}'`,
      ),
    ),
  );
}

/** Matches entries within roughly 15 km. */
export function buildLocalTerm(point) {
  return buildSurroundingsTerm(point, LOCAL_CELL_DEGREES);
}

/** Matches the entries of one kind within roughly 150 km. */
export function buildRegionalTerm(point, kind) {
  return buildSurroundingsTerm(point, REGIONAL_CELL_DEGREES, `${kind}/`);
}
