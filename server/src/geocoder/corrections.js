import { findKnownPrefixes, findKnownWords } from '../models/addressSearch.js';
import { getTypedSpelling } from './searchTerms.js';
import { listEdits } from './typos.js';
import { getSynonyms } from './vocabulary.js';
import { MIN_TYPO_PREFIX_LENGTH } from './wordMatching.js';

const MAX_SHORT_TOKEN_LENGTH = 3;
const MAX_CORRECTED_TOKEN_COUNT = 5;

function isLongToken({ text }) {
  return text.length > MAX_SHORT_TOKEN_LENGTH;
}

async function findCorrectedSpelling(db, { text, isLast }) {
  const edits = listEdits(text);
  const isPrefix = isLast && text.length >= MIN_TYPO_PREFIX_LENGTH;
  if (!isPrefix) return { words: await findKnownWords(db, edits), prefixes: [] };

  // The token without its last letter is a prefix of every edit at its end.
  const shortestEdit = text.slice(0, -1);
  const distinctEdits = edits.filter((edit) => edit === shortestEdit || !edit.startsWith(shortestEdit));
  return { words: [], prefixes: await findKnownPrefixes(db, distinctEdits) };
}

/** Null when one of `correctedTokens` is near no word of the index. */
async function buildCorrectedReading(db, tokens, correctedTokens) {
  const reading = [];
  for (const token of tokens) {
    const spelling = correctedTokens.includes(token)
      ? await findCorrectedSpelling(db, token)
      : getTypedSpelling(token);
    if (spelling.words.length + spelling.prefixes.length === 0) return null;
    reading.push(spelling);
  }
  return reading;
}

/** The readings of `tokens` that assume a typo. */
export async function listCorrectedReadings(db, tokens) {
  const knownPrefixes = await findKnownPrefixes(
    db,
    tokens.map(({ text }) => text),
  );
  const unknownTokens = tokens.filter(
    ({ text }) => !knownPrefixes.includes(text) && getSynonyms(text).length === 0,
  );
  if (unknownTokens.length > MAX_CORRECTED_TOKEN_COUNT) return [];
  if (unknownTokens.length > 0)
    return [await buildCorrectedReading(db, tokens, unknownTokens)].filter(Boolean);

  // The typo made another real word, so any token may hold it.
  const longTokens = tokens.filter(isLongToken);
  const readings = [];
  for (const token of longTokens.slice(0, MAX_CORRECTED_TOKEN_COUNT)) {
    readings.push(await buildCorrectedReading(db, tokens, [token]));
  }
  // A short token has hundreds of corrections. It is cheaper to omit it and let the ranking judge it.
  if (longTokens.length > 0 && longTokens.length < tokens.length)
    readings.push(longTokens.map(getTypedSpelling));
  return readings.filter(Boolean);
}
