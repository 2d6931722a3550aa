/** "Clara Weiss + 3": the requester is counted as one of the passengers. */
export function describePassengers({ requester, passengers }) {
  return passengers > 1 ? `${requester.displayName} + ${passengers - 1}` : requester.displayName;
}

/** The time from the actual start to the actual end, such as "24 min". */
export function describeActualDuration({ formatDuration }, { startedAt, completedAt }) {
  return formatDuration(Math.max(1, (Date.parse(completedAt) - Date.parse(startedAt)) / 60_000));
}
