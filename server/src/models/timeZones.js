import sql from 'sql-template-tag';

/** The first of `candidateNames` that PostgreSQL knows, in its official spelling. */
export async function findTimeZoneName(db, candidateNames) {
  const lowerCaseNames = candidateNames.map((name) => name.toLowerCase());
  const timeZone = await db.queryRow(sql`
    SELECT name FROM pg_timezone_names WHERE lower(name) = ANY(${lowerCaseNames})
    ORDER BY array_position(${lowerCaseNames}::text[], lower(name)) LIMIT 1`);
  return timeZone?.name ?? null;
}

/** The offset from UTC, in minutes, that AT TIME ZONE applies at each of `instants`. */
export async function findUtcOffsets(db, timeZone, instants) {
  const rows = await db.queryRows(sql`
    SELECT
      (extract(epoch FROM (instant AT TIME ZONE ${timeZone}) - (instant AT TIME ZONE 'UTC')) / 60)::int
        AS offset_minutes
    FROM unnest(${instants}::timestamptz[]) WITH ORDINALITY AS instants (instant, index)
    ORDER BY index`);
  return rows.map(({ offsetMinutes }) => offsetMinutes);
}
