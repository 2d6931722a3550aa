import sql from 'sql-template-tag';

// An import copies its file to temporary tables and groups it there, so that its own memory stays constant.
// Every function here needs the import's transaction as `db`.

export async function createStagingTable(db) {
  await db.executeStatement(sql`SET LOCAL work_mem = '64MB'`);
  await db.executeStatement(sql`
    CREATE TEMPORARY TABLE staged_rows (
      line_number integer, street_key text COLLATE "C", locality_key text COLLATE "C", street text COLLATE "C",
      locality text COLLATE "C", postcode text COLLATE "C", postcode_key text COLLATE "C", country_code text,
      number integer, number_key text COLLATE "C", number_label text, lat float8, lng float8
    ) ON COMMIT DROP`);
}

export async function insertStagedRows(db, rows) {
  const listValues = (fieldName) => rows.map((row) => row[fieldName]);
  await db.executeStatement(sql`
    INSERT INTO staged_rows
    SELECT * FROM unnest(
      ${listValues('lineNumber')}::integer[], ${listValues('streetKey')}::text[], ${listValues('localityKey')}::text[],
      ${listValues('street')}::text[], ${listValues('locality')}::text[], ${listValues('postcode')}::text[],
      ${listValues('postcodeKey')}::text[], ${listValues('countryCode')}::text[], ${listValues('number')}::integer[],
      ${listValues('numberKey')}::text[], ${listValues('numberLabel')}::text[], ${listValues('lat')}::float8[],
      ${listValues('lng')}::float8[]
    )`);
}

/** A row without a town takes the one that the file gives most often for the same street. */
export async function fillMissingLocalities(db) {
  await db.executeStatement(sql`ANALYZE staged_rows`);
  await db.executeStatement(sql`
    UPDATE staged_rows SET locality_key = known.locality_key, locality = known.locality
    FROM (
      SELECT DISTINCT ON (street_key) street_key, locality_key, min(locality) AS locality
      FROM staged_rows WHERE locality_key <> ''
      GROUP BY street_key, locality_key ORDER BY street_key, count(*) DESC, locality_key
    ) AS known
    WHERE staged_rows.locality_key = '' AND staged_rows.street_key = known.street_key`);
}

const ENTRY_KEY = sql`staged_rows.street_key || ':' || staged_rows.locality_key`;

/** Groups the rows into streets, which `fetchStagedStreets` then reads. A street lies at its median house. */
export async function openStagedStreets(db) {
  await db.executeStatement(sql`
    CREATE TEMPORARY TABLE staged_streets ON COMMIT DROP AS
    SELECT
      ${ENTRY_KEY} AS key,
      mode() WITHIN GROUP (ORDER BY street) AS name,
      mode() WITHIN GROUP (ORDER BY locality) AS locality,
      min(country_code) AS country_code,
      min(postcode) FILTER (WHERE postcode_key <> '') AS postcode,
      array_remove(array_agg(DISTINCT postcode_key), '') AS postcode_keys,
      (array_agg(lat ORDER BY number, line_number))[(count(*) + 1) / 2] AS lat,
      (array_agg(lng ORDER BY number, line_number))[(count(*) + 1) / 2] AS lng,
      count(number) AS importance
    FROM staged_rows GROUP BY street_key, locality_key`);
  await db.executeStatement(sql`
    DECLARE staged_street_cursor NO SCROLL CURSOR FOR
    SELECT staged_streets.*, existing.postcode_keys AS existing_postcode_keys, existing.postcode AS existing_postcode
    FROM staged_streets LEFT JOIN address_entries AS existing USING (key)`);
}

/** The next streets; none at the end. */
export function fetchStagedStreets(db) {
  return db.queryRows(sql`FETCH 2000 FROM staged_street_cursor`);
}

/** Of a repeated address, the first row with a postcode counts. Returns how many addresses are new or changed. */
export function upsertStagedHouseNumbers(db) {
  return db.executeStatement(sql`
    INSERT INTO house_numbers AS existing (entry_id, number, number_key, number_label, postcode, lat, lng)
    SELECT DISTINCT ON (entries.id, number, number_key)
      entries.id, number, number_key, number_label, nullif(staged_rows.postcode, ''), staged_rows.lat, staged_rows.lng
    FROM staged_rows JOIN address_entries AS entries ON entries.key = ${ENTRY_KEY}
    WHERE number IS NOT NULL
    ORDER BY entries.id, number, number_key, postcode_key = '', line_number
    ON CONFLICT (entry_id, number, number_key) DO UPDATE
    SET number_label = excluded.number_label, postcode = excluded.postcode, lat = excluded.lat, lng = excluded.lng
    WHERE existing IS DISTINCT FROM excluded`);
}
