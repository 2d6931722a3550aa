import sql from 'sql-template-tag';

const MAX_READ_MATCH_COUNT = 200;

/**
 * The `limit` most important entries for each tsquery, among the first matches that the index yields.
 * Sorting all matches would make a one-letter search read the whole table.
 */
export async function findEntriesByQueries(db, tsQueries, limit) {
  if (tsQueries.length === 0) return [];
  // MATERIALIZED hides the LIMIT from the planner, which would otherwise bet on a sequential scan.
  return db.queryRows(
    sql`
      SELECT entries.*
      FROM unnest(${tsQueries}::tsquery[]) AS ts_query,
      LATERAL (
        WITH matches AS MATERIALIZED (
          SELECT id, kind, name, locality, country_code, postcode, postcode_keys, lat, lng, importance
          FROM address_entries WHERE lexemes @@ ts_query
        )
        SELECT * FROM (SELECT * FROM matches LIMIT ${MAX_READ_MATCH_COUNT}) AS first_matches
        ORDER BY importance DESC LIMIT ${limit}
      ) AS entries`,
    { prepare: true },
  );
}

export function findHouses(db, entryIds, numbers) {
  return db.queryRows(sql`
    SELECT * FROM house_numbers
    WHERE entry_id = ANY(${entryIds}::bigint[]) AND number = ANY(${numbers}::integer[])
    ORDER BY entry_id, number, number_key`);
}

export async function findKnownWords(db, words) {
  // The subquery forces one index probe per word; for hundreds of words, ANY() scans the table.
  const rows = await db.queryRows(
    sql`
      SELECT candidate FROM unnest(${words}::text[]) AS candidate
      WHERE (SELECT true FROM address_words WHERE word = candidate)`,
    { prepare: true },
  );
  return rows.map(({ candidate }) => candidate);
}

/** Those of `prefixes` with which a word of the index starts. */
export async function findKnownPrefixes(db, prefixes) {
  const rows = await db.queryRows(
    sql`
      SELECT prefix FROM unnest(${prefixes}::text[]) AS prefix
      WHERE starts_with((SELECT min(word) FROM address_words WHERE word >= prefix), prefix)`,
    { prepare: true },
  );
  return rows.map(({ prefix }) => prefix);
}

/** For each point, the country of the nearest town; null while no town is loaded. */
export async function findNearestCountryCodes(db, points) {
  const rows = await db.queryRows(
    sql`
      SELECT (
        SELECT country_code FROM address_entries WHERE kind = 'town'
        ORDER BY point(lng, lat) <-> point(points.lng, points.lat) LIMIT 1
      )
      FROM unnest(${points.map(({ lat }) => lat)}::float8[], ${points.map(({ lng }) => lng)}::float8[])
        WITH ORDINALITY AS points (lat, lng, point_number)
      ORDER BY point_number`,
    { prepare: true },
  );
  return rows.map(({ countryCode }) => countryCode);
}
