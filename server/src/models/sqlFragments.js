import sql, { join, raw } from 'sql-template-tag';

function convertToColumn(fieldName) {
  if (!/^[a-zA-Z]+$/.test(fieldName)) throw new Error(`Invalid field name "${fieldName}"`);
  return raw(fieldName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`));
}

function listDefinedEntries(values) {
  return Object.entries(values).filter(([, value]) => value !== undefined);
}

/** `(a_b, c) VALUES ($1, $2)` from `{ aB, c }`. An undefined value leaves the column's default. */
export function buildInsertValues(values) {
  const entries = listDefinedEntries(values);
  const columns = entries.map(([fieldName]) => convertToColumn(fieldName));
  return sql`(${join(columns)}) VALUES (${join(entries.map(([, value]) => value))})`;
}

/** `a_b = $1, c = $2` from `{ aB, c }`. An undefined value leaves the column as it is. */
export function buildAssignments(changes) {
  const assignments = listDefinedEntries(changes).map(
    ([fieldName, value]) => sql`${convertToColumn(fieldName)} = ${value}`,
  );
  return assignments.length > 0 ? join(assignments) : sql`id = id`;
}

/** Joins conditions with AND and skips the falsy ones, so that a filter reads `status && sql`…``. */
export function joinConditions(conditions) {
  return join(conditions.filter(Boolean), ') AND (', '(', ')');
}

/** A LIKE pattern that finds `text` literally. */
export function buildContainsPattern(text) {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** True when `expression` contains `searchText`, ignoring case and accents. */
export function buildTextMatch(expression, searchText) {
  return sql`normalize_search_text(${expression}) LIKE normalize_search_text(${buildContainsPattern(searchText)})`;
}
