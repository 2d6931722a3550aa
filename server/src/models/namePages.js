import sql from 'sql-template-tag';
import { buildPage } from './pages.js';
import { joinConditions } from './sqlFragments.js';

/**
 * Reads one page in the order of a name, ignoring case and accents.
 *
 * @param {{ select: object, nameColumn: object, idColumn: object, nameField: string }} source `select` ends before
 *   WHERE; `nameField` is the name's key in a returned row.
 */
export async function findNamePage(db, source, conditions, { cursor, limit }) {
  const sortKey = sql`normalize_search_text(${source.nameColumn}), ${source.idColumn}`;
  const cursorCondition = cursor && sql`(${sortKey}) > (normalize_search_text(${cursor[0]}), ${cursor[1]})`;
  const rows = await db.queryRows(sql`
    ${source.select} WHERE ${joinConditions([...conditions, cursorCondition])}
    ORDER BY ${sortKey} LIMIT ${limit + 1}`);
  return buildPage(rows, limit, (row) => [row[source.nameField], row.id]);
}
