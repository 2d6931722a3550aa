/** Turns rows of `{ status, count }` into a count for each of `statuses`, and their `total`. */
export function buildStatusCounts(rows, statuses) {
  const counts = Object.fromEntries([...statuses, 'total'].map((key) => [key, 0]));
  for (const { status, count } of rows) {
    counts[status] = count;
    counts.total += count;
  }
  return counts;
}
