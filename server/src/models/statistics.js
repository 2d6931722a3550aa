import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import sql, { join, raw } from 'sql-template-tag';
import { MAX_EARLY_START_MINUTES } from '../rules/reservationTransitions.js';
import { buildClientScope } from './clients.js';
import { LATE_START_MINUTES } from './reservationAlerts.js';
import { buildReservationScope } from './reservations.js';
import { joinConditions } from './sqlFragments.js';
import { buildVehicleScope } from './vehicles.js';

// Bounds both the search for trips that reach into a period and the effect of a forgotten End.
const MAX_COUNTED_TRIP_HOURS = 48;

export const IS_ON_TIME = raw(`started_at < start_at + interval '${LATE_START_MINUTES} minutes'`);

/** Counts and sums of a group with one status, so that the rows of several groups add up. */
function buildSumColumns({ now }) {
  // Cancelling is a reservation's last change, so updated_at is its time.
  const isUnserved = sql`
    vehicle_id IS NULL AND start_at <= CASE WHEN status = 'cancelled' THEN updated_at ELSE ${now} END`;
  return sql`
    count(*) AS reservation_count,
    count(*) FILTER (WHERE ${isUnserved}) AS unserved_count,
    sum(passengers) AS passenger_count,
    coalesce(sum(distance_km), 0) AS distance_km,
    count(distance_km) AS measured_count,
    count(started_at) AS started_count,
    count(*) FILTER (WHERE ${IS_ON_TIME}) AS on_time_count`;
}

function buildSelection(context, { startAt, endAt, clientId }) {
  return joinConditions([
    sql`start_at >= ${startAt} AND start_at < ${endAt}`,
    buildReservationScope(context),
    clientId && sql`client_id = ${clientId}`,
  ]);
}

/** Each of `selections` is one bucket. */
export function sumByBucketAndClient(context, selections) {
  // Grouping by an expression of start_at would sort every row on disk: the planner expects a group for each value.
  const bucketQueries = selections.map(
    (selection, index) => sql`
      SELECT ${index}::integer AS bucket_index, client_id, status, ${buildSumColumns(context)}
      FROM reservations
      WHERE ${buildSelection(context, selection)}
      GROUP BY client_id, status`,
  );
  return context.db.queryRows(join(bucketQueries, ' UNION ALL '));
}

/** A row without `isInPeriod` holds reservations planned just outside it, of which only `tripSeconds` counts. */
export function sumByVehicle(context, { startAt, endAt, clientId }) {
  const { db, now } = context;
  const widenedSelection = {
    startAt: subHours(startAt, MAX_COUNTED_TRIP_HOURS),
    endAt: addMinutes(endAt, MAX_EARLY_START_MINUTES),
    clientId,
  };
  const countedEnd = sql`least(
    coalesce(completed_at, CASE WHEN status = 'cancelled' THEN updated_at END),
    start_at + make_interval(hours => ${MAX_COUNTED_TRIP_HOURS}), ${endAt}, ${now})`;
  const countedSeconds = sql`greatest(0, date_part('epoch', ${countedEnd} - greatest(started_at, ${startAt})))`;

  return db.queryRows(sql`
    SELECT vehicle_id, status, start_at >= ${startAt} AND start_at < ${endAt} AS is_in_period,
      ${buildSumColumns(context)},
      coalesce(sum(${countedSeconds}) FILTER (WHERE started_at IS NOT NULL), 0) AS trip_seconds
    FROM reservations
    WHERE ${buildSelection(context, widenedSelection)} AND vehicle_id IS NOT NULL
    GROUP BY vehicle_id, status, is_in_period`);
}

/** Every vehicle by plate, with when its events say that it was added and, if it is retired, last retired. */
export function findVehicleLifetimes(context) {
  return context.db.queryRows(sql`
    SELECT id, plate, make, model,
      (
        SELECT CASE WHEN type = 'vehicle.created' THEN created_at END FROM events
        WHERE record_id = vehicles.id ORDER BY events.id LIMIT 1
      ) AS added_at,
      CASE WHEN base_status = 'retired' THEN (
        SELECT max(created_at) FROM events
        WHERE record_id = vehicles.id AND new_values ->> 'baseStatus' = 'retired'
      ) END AS retired_at
    FROM vehicles
    WHERE ${buildVehicleScope(context)}
    ORDER BY plate_key`);
}

export function findClientNames(context, clientIds) {
  return context.db.queryRows(sql`
    SELECT id, name FROM clients
    WHERE ${buildClientScope(context)} AND id = ANY(${clientIds})
    ORDER BY normalize_search_text(name), id`);
}
