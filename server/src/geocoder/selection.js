import { getHaversineDistanceKm } from '../rules/travel.js';

const MAX_COST_ABOVE_BEST = 1;

// A long street has an entry in each grid cell that it crosses.
const SAME_STREET_DISTANCE_KM = 15;

function isRepetition({ entry, house }, earlierMatch) {
  const earlierEntry = earlierMatch.entry;
  const isSameStreet =
    entry.kind === earlierEntry.kind &&
    entry.name === earlierEntry.name &&
    entry.locality === earlierEntry.locality &&
    getHaversineDistanceKm(entry, earlierEntry) < SAME_STREET_DISTANCE_KM;
  return isSameStreet && (!house || house.numberKey === earlierMatch.house?.numberKey);
}

/**
 * The best matches without repetitions. When the best one leaves a word of the query unexplained,
 * weak matches stay too: the town of an address that is not in the index is then the useful answer.
 */
export function selectMatches(matches, limit) {
  const sortedMatches = matches.toSorted((first, second) => first.cost - second.cost);
  const [bestMatch] = sortedMatches;

  const selectedMatches = [];
  for (const match of sortedMatches) {
    const isWeak =
      bestMatch.isComplete && (!match.isComplete || match.cost > bestMatch.cost + MAX_COST_ABOVE_BEST);
    if (isWeak || selectedMatches.some((selectedMatch) => isRepetition(match, selectedMatch))) continue;
    selectedMatches.push(match);
    if (selectedMatches.length === limit) break;
  }
  return selectedMatches;
}
