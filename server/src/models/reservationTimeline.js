import sql from 'sql-template-tag';
import { buildPage } from './pages.js';

/** A reservation's events, oldest first. The schedule lock makes their ids commit in order. */
export async function findTimelinePage(db, reservationId, { cursor, limit }) {
  const rows = await db.queryRows(sql`
    SELECT
      events.id, events.type, actors.display_name AS actor_name, api_keys.name AS api_key_name,
      coalesce(
        (new_values ->> 'completedAt')::timestamptz, (new_values ->> 'startedAt')::timestamptz, events.created_at
      ) AS occurred_at,
      ARRAY(SELECT jsonb_object_keys(previous_values) ORDER BY 1) AS changed_fields,
      vehicles.plate AS vehicle_plate, drivers.display_name AS driver_name,
      new_values ->> 'cancelReason' AS cancel_reason
    FROM events
    LEFT JOIN users AS actors ON actors.id = events.actor_id
    LEFT JOIN api_keys ON api_keys.id = events.api_key_id
    LEFT JOIN users AS drivers ON drivers.id = (new_values ->> 'driverId')::uuid
    LEFT JOIN vehicles ON vehicles.id = (new_values ->> 'vehicleId')::uuid
    WHERE events.record_id = ${reservationId} AND events.record_type = 'reservation'
      AND events.id > ${cursor?.[0] ?? 0}
    ORDER BY events.id LIMIT ${limit + 1}`);
  return buildPage(rows, limit, (entry) => [entry.id]);
}
