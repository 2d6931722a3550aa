import { isNumber, joinIntoKey, splitIntoTokens } from './tokens.js';
import { getSynonyms, isNumberSuffixWord, isStopWord } from './vocabulary.js';

const MAX_QUERY_TOKENS = 16;
const MAX_AFFIX_LENGTH = 2;

/** Letters that may belong to a house number or a postcode, as in `12 bis`, `12a` and `SW1A 1AA`. */
function isNumberAffix(texts, index) {
  const [followsNumber, precedesNumber] = [texts[index - 1], texts[index + 1]].map(
    (text) => text && isNumber(text),
  );
  if (followsNumber && isNumberSuffixWord(texts[index])) return true;
  return texts[index].length <= MAX_AFFIX_LENGTH && Boolean(followsNumber || precedesNumber);
}

function getTokenRole(texts, index) {
  if (isNumber(texts[index])) return 'number';
  if (isNumberAffix(texts, index)) return 'affix';
  const text = texts[index];
  const isMinorWord = isStopWord(text) || (text.length <= MAX_AFFIX_LENGTH && getSynonyms(text).length === 0);
  return isMinorWord && index < texts.length - 1 ? 'minorWord' : 'word';
}

/**
 * The last token is the one that the user may still be typing. A minor word is an article or an initial.
 * @returns {{ text: string, role: 'word' | 'minorWord' | 'number' | 'affix', isLast: boolean }[]}
 */
export function parseQuery(queryText) {
  const texts = splitIntoTokens(queryText).slice(0, MAX_QUERY_TOKENS);
  return texts.map((text, index) => ({
    text,
    role: getTokenRole(texts, index),
    isLast: index === texts.length - 1,
  }));
}

/** Every run of consecutive tokens with its compact key, longest first. A run may be a name or a postcode. */
export function listRuns(tokens) {
  const runs = tokens.flatMap((_, startIndex) =>
    tokens.slice(startIndex).map((_, offset) => {
      const runTokens = tokens.slice(startIndex, startIndex + offset + 1);
      return { tokens: runTokens, key: joinIntoKey(runTokens.map(({ text }) => text)) };
    }),
  );
  return runs.sort((first, second) => second.key.length - first.key.length);
}

/** Has a digit, no word, and either 4 characters or, while it is being typed, 3. */
export function isPossiblePostcode({ tokens, key }) {
  return (
    key.length >= (tokens.at(-1).isLast ? 3 : 4) &&
    tokens.every(({ role }) => role === 'number' || role === 'affix') &&
    tokens.some(({ role }) => role === 'number')
  );
}
