import sql from 'sql-template-tag';
import { acquireTransactionLock } from './locks.js';

/** Two writers would deadlock on the words that they both insert. */
export function lockAddressIndex(db) {
  return acquireTransactionLock(db, 'address-index');
}

/** Adds towns or streets, and updates those whose key exists. Needs `lockAddressIndex`. */
export async function upsertEntries(db, entries) {
  await db.executeStatement(sql`
    INSERT INTO address_entries AS existing
      (key, kind, name, locality, country_code, postcode, postcode_keys, lat, lng, importance, lexemes)
    SELECT
      key, kind, name, locality, "countryCode", postcode, "postcodeKeys", lat, lng, importance,
      array_to_tsvector(string_to_array(lexemes, ' '))
    FROM json_to_recordset(${JSON.stringify(entries)}) AS (
      key text, kind text, name text, locality text, "countryCode" text, postcode text, "postcodeKeys" text[],
      lat float8, lng float8, importance integer, lexemes text
    )
    ON CONFLICT (key) DO UPDATE
    SET name = excluded.name, locality = excluded.locality, postcode = excluded.postcode,
      country_code = coalesce(excluded.country_code, existing.country_code),
      postcode_keys = excluded.postcode_keys, lat = excluded.lat, lng = excluded.lng,
      importance = excluded.importance, lexemes = excluded.lexemes`);

  const words = [...new Set(entries.flatMap((entry) => entry.words))];
  await db.executeStatement(
    sql`INSERT INTO address_words SELECT unnest(${words}::text[]) ON CONFLICT DO NOTHING`,
  );
}

/** Merges the GIN pending list and refreshes the planner's statistics. Cannot run in a transaction. */
export async function vacuumAddressIndex(db) {
  await db.executeStatement(sql`VACUUM (ANALYZE) address_entries, address_words, house_numbers`);
}

export function findTownLoadProgress(db) {
  return db.queryRow(sql`SELECT loaded_count, is_complete FROM town_load_progress`);
}

export async function updateTownLoadProgress(db, { loadedCount, isComplete }) {
  await db.executeStatement(
    sql`UPDATE town_load_progress SET loaded_count = ${loadedCount}, is_complete = ${isComplete}`,
  );
}
