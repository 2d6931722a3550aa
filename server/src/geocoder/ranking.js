import { getHaversineDistanceKm } from '../rules/travel.js';
import { listCountryWords } from './countries.js';
import { listHouseNumberMatches, matchPostcode } from './numberMatching.js';
import { joinIntoKey, splitIntoTokens } from './tokens.js';
import { getSynonyms, isStopWord } from './vocabulary.js';
import { MATCH_COSTS, pairTokensWithWords } from './wordMatching.js';

// On the scale of MATCH_COSTS, where a typo costs 0.5.
const UNMATCHED_TOKEN_COSTS = { word: 1.2, number: 0.7, affix: 0.4, minorWord: 0.25 };
const INEXACT_NAME_COST = 0.1;
const OMITTED_NAME_COST = 0.6;
const STREET_TYPE_WEIGHT = 3;
const DISTANCE_COST_PER_LOG_KM = 0.06;
const IMPORTANCE_BONUS_PER_DECADE = { town: 0.05, street: 0.02 };

function omitTokens(tokens, omittedTokens) {
  return tokens.filter((token) => !omittedTokens.includes(token));
}

function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Omitting an article or a street type matters less than omitting a proper name. */
function getWordWeight(word) {
  if (isStopWord(word)) return 1;
  return getSynonyms(word).length > 0 ? STREET_TYPE_WEIGHT : word.length;
}

function listLocalityWords({ locality, countryCode }) {
  return [...splitIntoTokens(locality), ...(countryCode ? listCountryWords(countryCode) : [])];
}

function summarizePairs(pairs) {
  return {
    tokens: pairs.map(({ token }) => token),
    cost: sumBy(pairs, ({ cost }) => cost),
    isLiteral: pairs.every(({ cost }) => cost <= MATCH_COSTS.lastPrefix),
  };
}

/** Pairs tokens with the entry's name and locality. `nameShare` is the part of the name that they cover. */
function matchWords(query, tokens, entry) {
  const nameWords = splitIntoTokens(entry.name);
  const nameKey = joinIntoKey(nameWords);
  const nameRun = query.runs.find(
    (run) => run.key === nameKey && run.tokens.every((token) => tokens.includes(token)),
  );
  if (nameRun) {
    const match = summarizePairs(
      pairTokensWithWords(omitTokens(tokens, nameRun.tokens), listLocalityWords(entry)),
    );
    return { ...match, tokens: [...nameRun.tokens, ...match.tokens], nameShare: 1, isExactName: true };
  }

  const pairs = pairTokensWithWords(tokens, [...nameWords, ...listLocalityWords(entry)]);
  const namePairs = pairs.filter(({ wordIndex }) => wordIndex < nameWords.length);
  const nameShare = sumBy(namePairs, ({ word }) => getWordWeight(word)) / sumBy(nameWords, getWordWeight);
  const match = summarizePairs(pairs);
  const nameCost = INEXACT_NAME_COST + OMITTED_NAME_COST * (1 - nameShare);
  return { ...match, cost: match.cost + nameCost, nameShare, isExactName: false };
}

/** A town named like a street type or an article, such as Rue, is no answer to an unknown street. */
function isCommonWord(name) {
  const word = name.toLowerCase();
  return isStopWord(word) || getSynonyms(word).length > 0;
}

/** Null when the entry does not answer the query. `houseMatch` holds the tokens that its house number takes. */
function buildMatch(query, entry, house = null, houseMatch = { tokens: [], cost: 0 }) {
  const tokensAfterHouse = omitTokens(query.tokens, houseMatch.tokens);
  const postcodeMatch = matchPostcode(query, tokensAfterHouse, entry, house);
  const tokensAfterPostcode = omitTokens(tokensAfterHouse, postcodeMatch.tokens);
  const wordMatch = matchWords(query, tokensAfterPostcode, entry);
  if (wordMatch.nameShare === 0 && postcodeMatch.tokens.length === 0) return null;

  const unmatchedTokens = omitTokens(tokensAfterPostcode, wordMatch.tokens);
  const isComplete = unmatchedTokens.every(({ role }) => role !== 'word');
  if (!isComplete && (!wordMatch.isExactName || isCommonWord(entry.name))) return null;

  const unmatchedCost = sumBy(unmatchedTokens, ({ role }) => UNMATCHED_TOKEN_COSTS[role]);
  const textCost = houseMatch.cost + postcodeMatch.cost + wordMatch.cost + unmatchedCost;
  const distanceKm = query.near ? getHaversineDistanceKm(query.near, house ?? entry) : 0;
  const importanceBonus = IMPORTANCE_BONUS_PER_DECADE[entry.kind] * Math.log10(1 + entry.importance);
  const cost = textCost + DISTANCE_COST_PER_LOG_KM * Math.log1p(distanceKm) - importanceBonus;
  return { entry, house, isComplete, isLiteral: wordMatch.isLiteral, textCost, distanceKm, cost };
}

function sortByCost(matches) {
  return matches.filter(Boolean).sort((first, second) => first.cost - second.cost);
}

/** The entries that answer the query, best first, before house numbers are considered. */
export function rankEntries(query, entries) {
  const distinctEntries = new Map(entries.map((entry) => [entry.id, entry])).values();
  return sortByCost([...distinctEntries].map((entry) => buildMatch(query, entry)));
}

/** Replaces each street by those of its `houses` that fit the query better. */
export function rankHouses(query, entryMatches, houses) {
  const housesByEntryId = Map.groupBy(houses, (house) => house.entryId);
  return entryMatches.flatMap((entryMatch) => {
    const { entry } = entryMatch;
    const houseMatches = (housesByEntryId.get(entry.id) ?? [])
      .flatMap((house) =>
        listHouseNumberMatches(query.tokens, house).map((match) => buildMatch(query, entry, house, match)),
      )
      .filter((match) => match && match.textCost < entryMatch.textCost);
    return houseMatches.length > 0 ? houseMatches : [entryMatch];
  });
}
