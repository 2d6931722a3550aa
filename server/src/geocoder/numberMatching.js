import { isPossiblePostcode } from './queryTokens.js';
import { buildCompactKey, isNumber } from './tokens.js';
import { isNumberSuffixWord } from './vocabulary.js';

const COSTS = {
  abbreviatedSuffix: 0.05,
  omittedSuffix: 0.3,
  postcodePrefix: 0.15,
  neighbouringPostcode: 0.1,
};

const NO_MATCH = { tokens: [], cost: 0 };

/** `12 b` and `12 bis` name the same door. */
function getPartCost(token, part) {
  if (token?.text === part) return 0;
  if (!token || isNumber(part)) return Infinity;
  const isAbbreviated =
    (isNumberSuffixWord(token.text) && token.text[0] === part) ||
    (part.startsWith(token.text) && (token.isLast || isNumberSuffixWord(part)));
  return isAbbreviated ? COSTS.abbreviatedSuffix : Infinity;
}

function matchPartsAt(tokens, startIndex, parts) {
  const match = { tokens: [], cost: 0 };
  for (const [offset, part] of parts.entries()) {
    const cost = getPartCost(tokens[startIndex + offset], part);
    if (cost === Infinity) return { ...match, cost: match.cost + COSTS.omittedSuffix };
    match.tokens.push(tokens[startIndex + offset]);
    match.cost += cost;
  }
  return match;
}

/** Each way in which consecutive tokens spell the house's number, with or without its suffix. */
export function listHouseNumberMatches(tokens, house) {
  const parts = house.numberKey.split(' ');
  return tokens
    .map((_, startIndex) => matchPartsAt(tokens, startIndex, parts))
    .filter((match) => match.tokens.some(({ role }) => role === 'number'));
}

/** The longest run of `freeTokens` that is one of the street's postcodes or starts one. */
export function matchPostcode({ runs }, freeTokens, entry, house) {
  for (const run of runs) {
    if (!isPossiblePostcode(run) || !run.tokens.every((token) => freeTokens.includes(token))) continue;
    if (!entry.postcodeKeys.some((postcodeKey) => postcodeKey.startsWith(run.key))) continue;

    const prefixCost = entry.postcodeKeys.includes(run.key) ? 0 : COSTS.postcodePrefix;
    const isOtherPostcode = house?.postcode && !buildCompactKey(house.postcode).startsWith(run.key);
    return { tokens: run.tokens, cost: prefixCost + (isOtherPostcode ? COSTS.neighbouringPostcode : 0) };
  }
  return NO_MATCH;
}
