import { raw } from 'sql-template-tag';
import { LIMITS } from '../schemas/limits.js';

/** The row count that buildPage takes, as a literal: PostgreSQL keeps no plan for a LIMIT that is a parameter. */
export function buildPageLimit(limit) {
  return raw(String(limit + 1));
}

/**
 * Whether to prepare the statement of a page. Only the whole organization's list, or one day of it, has one best plan.
 * A plan that suits a frequent type or a busy driver would walk the whole history for a rare one.
 */
export function isCommonPageQuery({ limit, cursor, order, date, ...filters }) {
  return limit === LIMITS.defaultPageSize && Object.values(filters).every((value) => value === undefined);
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
