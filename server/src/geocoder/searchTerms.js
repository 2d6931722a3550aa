import {
  buildFullNameTerm,
  buildLocalTerm,
  buildPostcodeTerm,
  buildPrefixTerm,
  buildWordTerm,
  joinWithAnd,
  joinWithOr,
  NAME_FIELD,
  TOWN_TERM,
} from './lexemes.js';
import { isPossiblePostcode } from './queryTokens.js';
import { getSynonyms } from './vocabulary.js';

// A spelling lists the whole `words` and the `prefixes` that one token may stand for.
// A reading of the query is an array with one spelling for each token that an entry must contain.

export function getTypedSpelling({ text, isLast }) {
  const synonyms = getSynonyms(text);
  // A street type that is written out and followed by another token is no prefix.
  const isWholeWord = !isLast && synonyms.some((synonym) => synonym.length < text.length);
  if (isWholeWord) return { words: [text, ...synonyms], prefixes: [] };
  return { words: synonyms.filter((synonym) => !synonym.startsWith(text)), prefixes: [text] };
}

function buildSpellingTerm({ words, prefixes }, fields) {
  return joinWithOr(
    fields.flatMap((field) => [
      ...words.map((word) => buildWordTerm(field, word)),
      ...prefixes.map((prefix) => buildPrefixTerm(field, prefix)),
    ]),
  );
}

export function buildReadingTerm(reading, fields) {
  return joinWithAnd(reading.map((spelling) => buildSpellingTerm(spelling, fields)));
}

/** The query's numbers as its longest possible postcode, as a shorter one, and as part of a name (`5th Avenue`). */
export function listNumberTerms({ tokens, runs }) {
  const postcodeTerms = runs.filter(isPossiblePostcode).map(({ key }) => buildPostcodeTerm(key));
  const nameTerms = tokens
    .filter(({ role }) => role === 'number')
    .map(({ text }) => buildWordTerm(NAME_FIELD, text));
  return [postcodeTerms.slice(0, 1), postcodeTerms.slice(1), nameTerms]
    .filter((terms) => terms.length > 0)
    .map(joinWithOr);
}

/** Match entries whose whole name occurs in the query, whatever else it holds and wherever its spaces are. */
export function listFullNameTerms({ runs, near }) {
  const fullNameTerm = joinWithOr(runs.map(({ key }) => buildFullNameTerm(key)));
  const filterTerms = [TOWN_TERM, `!${TOWN_TERM}`, ...(near ? [buildLocalTerm(near)] : [])];
  return filterTerms.map((filterTerm) => joinWithAnd([fullNameTerm, filterTerm]));
}
