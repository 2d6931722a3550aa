export function isCandidateAvailable(candidate) {
  return candidate.unavailableReason === null;
}

/**
 * The vehicle or driver that an assignment form has selected: the first available one among the user's choice,
 * the one assigned now, the suggestion and the ranking. Undefined when none is available.
 *
 * @param {object[]} options.candidates Ranked. They are fresher than `chosenCandidate`, which a search may have found.
 */
export function selectCandidate({ candidates, chosenCandidate, assignedId, suggestedCandidate }) {
  const findCandidate = (candidateId) => candidates.find(({ id }) => id === candidateId);
  return [
    chosenCandidate && (findCandidate(chosenCandidate.id) ?? chosenCandidate),
    findCandidate(assignedId),
    suggestedCandidate,
    ...candidates,
  ].find((candidate) => candidate && isCandidateAvailable(candidate));
}
