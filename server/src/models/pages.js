/**
 * Turns `limit + 1` rows into a page. `getSortKey` returns the values of the ORDER BY columns,
 * which come back as `cursor` in the next request.
 */
export function buildPage(rows, limit, getSortKey) {
  if (rows.length <= limit) return { items: rows, nextCursor: null };

  const items = rows.slice(0, limit);
  const nextCursor = Buffer.from(JSON.stringify(getSortKey(items.at(-1)))).toString('base64url');
  return { items, nextCursor };
}
