import { raw } from 'sql-template-tag';
import { LIMITS } from '../schemas/limits.js';

/** The row count that buildPage takes, as a literal: PostgreSQL keeps no plan for a LIMIT that is a parameter. */
export function buildPageLimit(limit) {
  return raw(String(limit + 1));
}

/**
 * Whether to prepare the statement of a page. Each shape holds memory in every connection, so only the few that the
 * apps send most often are kept. The best plan for a search depends on its text.
 */
export function isCommonPageQuery({ limit, cursor, order, q, ...filters }) {
  const filterCount = Object.values(filters).filter((value) => value !== undefined).length;
  return limit === LIMITS.defaultPageSize && !q && filterCount <= 1;
}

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
