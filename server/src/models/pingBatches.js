import sql from 'sql-template-tag';

const CLOCK_TOLERANCE = sql`interval '2 minutes'`;
const PICKUP_RADIUS_M = sql`200`;

/**
 * The lock orders a batch against the trip's End and against other batches, and id order prevents deadlocks.
 * A cancelled reservation never changes again, so its updated_at is the time of the cancellation.
 */
const LOCK_TRIPS = sql`
  SELECT
    id, vehicle_id, driver_id, pickup_lat, pickup_lng, started_at, pings_deleted_before,
    CASE status WHEN 'completed' THEN completed_at WHEN 'cancelled' THEN updated_at END AS ended_at
  FROM reservations
  WHERE id = ANY (ARRAY(SELECT DISTINCT reservation_id FROM batch))
    AND (id, driver_id) IN (SELECT reservation_id, driver_id FROM batch)
    AND status IN ('in_progress', 'completed', 'cancelled')
  ORDER BY id
  FOR NO KEY UPDATE`;

const CHECK_PINGS = sql`
  SELECT
    batch.*, trips.vehicle_id, trips.pickup_lat, trips.pickup_lng, trips.ended_at,
    CASE
      WHEN trips.id IS NULL AND (SELECT driver_id FROM reservations WHERE id = batch.reservation_id)
        IS DISTINCT FROM batch.driver_id THEN 'not_trip_driver'
      WHEN trips.started_at IS NULL THEN 'trip_not_started'
      WHEN batch.lat = 0 AND batch.lng = 0 THEN 'zero_coordinates'
      WHEN batch.recorded_at < trips.started_at - ${CLOCK_TOLERANCE} THEN 'before_trip_start'
      WHEN batch.recorded_at > trips.ended_at THEN 'after_trip_end'
      WHEN batch.recorded_at > batch.received_at + ${CLOCK_TOLERANCE} THEN 'future_timestamp'
      WHEN batch.recorded_at < trips.pings_deleted_before THEN 'retention_expired'
    END AS rejection_code
  FROM batch
  LEFT JOIN trips ON trips.id = batch.reservation_id AND trips.driver_id = batch.driver_id`;

const INSERT_PINGS = sql`
  INSERT INTO position_pings (reservation_id, vehicle_id, driver_id, lat, lng, speed_kmh, recorded_at)
  SELECT reservation_id, vehicle_id, driver_id, lat, lng, speed_kmh, recorded_at FROM accepted
  ON CONFLICT DO NOTHING`;

const SELECT_LAST_PINGS = sql`
  SELECT DISTINCT ON (reservation_id)
    *, lead(lat) OVER newest_first AS previous_lat, lead(lng) OVER newest_first AS previous_lng
  FROM accepted
  WINDOW newest_first AS (PARTITION BY reservation_id ORDER BY recorded_at DESC)
  ORDER BY reservation_id, recorded_at DESC`;

// The heading comes from the batch's last two pings, else from the stored position, else it stays as it is.
const UPSERT_TRIP_POSITIONS = sql`
  INSERT INTO trip_positions AS stored (reservation_id, lat, lng, speed_kmh, recorded_at, heading_degrees)
  SELECT
    reservation_id, lat, lng, speed_kmh, recorded_at,
    calculate_heading(calculate_offset_m(previous_lat, previous_lng, lat, lng))
  FROM last_pings
  ON CONFLICT (reservation_id) DO UPDATE
  SET lat = excluded.lat, lng = excluded.lng, speed_kmh = excluded.speed_kmh, recorded_at = excluded.recorded_at,
    heading_degrees = coalesce(
      excluded.heading_degrees,
      calculate_heading(calculate_offset_m(stored.lat, stored.lng, excluded.lat, excluded.lng)),
      stored.heading_degrees)
  WHERE excluded.recorded_at > stored.recorded_at`;

// A position typed by hand carries the time of typing, which says nothing against a ping of a trip in progress.
const UPSERT_VEHICLE_POSITIONS = sql`
  INSERT INTO vehicle_positions AS stored (vehicle_id, lat, lng, speed_kmh, recorded_at, source)
  SELECT DISTINCT ON (vehicle_id) vehicle_id, lat, lng, speed_kmh, recorded_at, 'ping'
  FROM last_pings
  ORDER BY vehicle_id, recorded_at DESC
  ON CONFLICT (vehicle_id) DO UPDATE
  SET lat = excluded.lat, lng = excluded.lng, speed_kmh = excluded.speed_kmh, recorded_at = excluded.recorded_at,
    source = excluded.source
  WHERE excluded.recorded_at > stored.recorded_at
    OR (stored.source = 'manual' AND stored.vehicle_id IN (SELECT vehicle_id FROM last_pings WHERE ended_at IS NULL))`;

const UPDATE_PICKUP_TIMES = sql`
  UPDATE reservations SET pickup_reached_at = arrivals.reached_at
  FROM (
    SELECT reservation_id, min(recorded_at) AS reached_at
    FROM accepted
    WHERE calculate_offset_m(pickup_lat, pickup_lng, lat, lng) <-> point(0, 0) <= ${PICKUP_RADIUS_M}
    GROUP BY reservation_id
  ) AS arrivals
  WHERE reservations.id = arrivals.reservation_id
    AND arrivals.reached_at < coalesce(reservations.pickup_reached_at, 'infinity')`;

// A Date is much slower to serialize than a number.
function buildPingRow({ index, reservationId, lat, lng, speedKmh, recordedAt }) {
  return { index, trip: reservationId, lat, lng, speed: speedKmh, time: recordedAt.getTime() / 1000 };
}

// One JSON value, because PostgreSQL would plan the statement again for each length of an array parameter.
function buildBatchSelect(requests) {
  const requestsJson = JSON.stringify(
    requests.map(({ driverId, now, pings }, requestIndex) => ({
      requestIndex,
      driverId,
      receivedAt: now,
      pings: pings.map(buildPingRow),
    })),
  );
  return sql`
    SELECT
      "requestIndex" AS request_index, "driverId" AS driver_id, "receivedAt" AS received_at, index,
      trip AS reservation_id, lat, lng, speed AS speed_kmh, to_timestamp(time)::timestamptz(3) AS recorded_at
    FROM
      jsonb_to_recordset(${requestsJson}) AS requests (
        "requestIndex" integer, "driverId" uuid, "receivedAt" timestamptz, pings jsonb),
      jsonb_to_recordset(requests.pings) AS pings (
        index integer, trip uuid, lat float8, lng float8, speed real, time float8)`;
}

async function insertPingsOfRequests(db, requests) {
  const outcomes = await db.queryRows(
    sql`
      WITH
        batch AS (${buildBatchSelect(requests)}),
        trips AS (${LOCK_TRIPS}),
        checked AS (${CHECK_PINGS}),
        accepted AS (SELECT * FROM checked WHERE rejection_code IS NULL),
        inserted_pings AS (${INSERT_PINGS}),
        last_pings AS (${SELECT_LAST_PINGS}),
        moved_trips AS (${UPSERT_TRIP_POSITIONS}),
        moved_vehicles AS (${UPSERT_VEHICLE_POSITIONS}),
        reached_pickups AS (${UPDATE_PICKUP_TIMES})
      SELECT request_index, index, reservation_id, rejection_code, ended_at IS NOT NULL AS is_trip_ended
      FROM checked
      WHERE rejection_code IS NOT NULL OR ended_at IS NOT NULL`,
    { prepare: true },
  );
  return requests.map((_, requestIndex) =>
    outcomes.filter((outcome) => outcome.requestIndex === requestIndex),
  );
}

/**
 * Checks and stores the caller's pings in one statement, which concurrent requests share.
 * Returns `{ index, reservationId, rejectionCode, isTripEnded }` for each ping that is rejected or whose trip has ended.
 */
export function insertPingBatch({ db, actor, now }, pings) {
  return db.addToBatch(insertPingsOfRequests, { driverId: actor.userId, now, pings });
}
