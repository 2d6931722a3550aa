import { parseQuery } from './queryTokens.js';
import { isNumber, splitIntoTokens } from './tokens.js';
import { isTypoOf, isTypoOfPrefix } from './typos.js';
import { getSynonyms, isStopWord } from './vocabulary.js';

export const MIN_TYPO_PREFIX_LENGTH = 5;

/** What each kind of match adds to a result's cost. The result with the lowest cost comes first. */
export const MATCH_COSTS = {
  exact: 0,
  synonym: 0.03,
  lastPrefix: 0.1,
  prefix: 0.35,
  typo: 0.5,
  prefixTypo: 0.7,
};

/** Infinity when the query token cannot stand for `word`. */
function getMatchCost({ text, isLast }, word) {
  if (text === word) return MATCH_COSTS.exact;
  if (isLast && word.startsWith(text)) return MATCH_COSTS.lastPrefix;
  if (isNumber(text) || isNumber(word)) return Infinity;
  if (getSynonyms(text).includes(word)) return MATCH_COSTS.synonym;
  if (word.startsWith(text) && !isStopWord(text)) return MATCH_COSTS.prefix;
  if (isTypoOf(text, word)) return MATCH_COSTS.typo;
  if (isLast && text.length >= MIN_TYPO_PREFIX_LENGTH && isTypoOfPrefix(text, word))
    return MATCH_COSTS.prefixTypo;
  return Infinity;
}

/** In `39 b bouelvard`, the `b` must not take `boulevard` from the misspelt word. */
function getPairingOrder({ token, cost }) {
  return token.role === 'affix' && cost >= MATCH_COSTS.lastPrefix ? cost + 1 : cost;
}

/** Pairs query tokens with words, cheapest pair first, using each token and each word at most once. */
export function pairTokensWithWords(tokens, words) {
  const possiblePairs = [];
  for (const token of tokens) {
    words.forEach((word, wordIndex) => {
      const cost = getMatchCost(token, word);
      if (cost < Infinity) possiblePairs.push({ token, word, wordIndex, cost });
    });
  }

  const pairs = [];
  for (const pair of possiblePairs.sort(
    (first, second) => getPairingOrder(first) - getPairingOrder(second),
  )) {
    const isTaken = pairs.some(
      ({ token, wordIndex }) => token === pair.token || wordIndex === pair.wordIndex,
    );
    if (!isTaken) pairs.push(pair);
  }
  return pairs;
}

function getLabelCost(tokens, label) {
  const words = splitIntoTokens(label);
  const canMatch = (token) =>
    isStopWord(token.text) || words.some((word) => getMatchCost(token, word) < Infinity);
  // Most labels fail on the first token, which is far cheaper to find out than their pairs.
  if (!tokens.every(canMatch)) return Infinity;

  const pairs = pairTokensWithWords(tokens, words);
  const typoPairs = pairs.filter(({ cost }) => cost >= MATCH_COSTS.typo);
  const isMatch =
    pairs.length > typoPairs.filter(({ token }) => token.text.length < MIN_TYPO_PREFIX_LENGTH).length &&
    typoPairs.length <= 1 &&
    tokens.every((token) => isStopWord(token.text) || pairs.some((pair) => pair.token === token));
  return isMatch ? pairs.reduce((sum, { cost }) => sum + cost, 0) : Infinity;
}

/** The results whose `label` accounts for all of `text` with at most one typo, best first. For short lists. */
export function filterByLabel(results, text) {
  const tokens = parseQuery(text);
  return results
    .map((result) => ({ result, cost: getLabelCost(tokens, result.label) }))
    .filter(({ cost }) => cost < Infinity)
    .sort((first, second) => first.cost - second.cost)
    .map(({ result }) => result);
}
