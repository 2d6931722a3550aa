import { subHours } from 'date-fns/subHours';
import sql from 'sql-template-tag';
import { getLocalDate } from '../rules/calendar.js';
import { getOverrunEndAt } from '../rules/occupancy.js';
import { LIMITS } from '../schemas/limits.js';
import { buildOverlapCondition } from './reservationWindows.js';
import { VEHICLE_STATUS, VEHICLE_TABLES } from './vehicles.js';

// The extra row tells the service that the limit is exceeded.
const ROW_LIMIT = LIMITS.maxScheduleItems + 1;

function buildOccupiedUntilColumn({ now }) {
  return sql`
    CASE
      WHEN status = 'completed' THEN completed_at
      WHEN status = 'in_progress' AND end_at < ${now} THEN ${getOverrunEndAt(now)}
      ELSE end_at
    END AS occupied_until`;
}

export function findScheduleTrips(context, bounds) {
  return context.db.queryRows(sql`
    SELECT
      id, number, version, status, purpose, passengers, pickup_address, dest_address, start_at, end_at,
      vehicle_id, driver_id, unassigned_cause, pickup_lat, pickup_lng, dest_lat, dest_lng,
      (SELECT name FROM clients WHERE id = reservations.client_id) AS client_name,
      ${buildOccupiedUntilColumn(context)}
    FROM reservations
    WHERE org_id = ${context.organization.id} AND status <> 'cancelled' AND ${buildOverlapCondition(bounds)}
    ORDER BY start_at, number LIMIT ${ROW_LIMIT}`);
}

/** The trips with a vehicle that end in the 24 hours before `startAt`, in start order. */
export function findPrecedingTrips(context, { startAt }) {
  const window = { startAt: subHours(startAt, LIMITS.maxReservationHours), endAt: startAt };
  return context.db.queryRows(sql`
    SELECT vehicle_id, driver_id, dest_lat, dest_lng, ${buildOccupiedUntilColumn(context)}
    FROM reservations
    WHERE org_id = ${context.organization.id} AND status NOT IN ('requested', 'cancelled')
      AND ${buildOverlapCondition(window)} AND end_at <= ${startAt}
    ORDER BY start_at`);
}

/** The vehicles that are not retired, and those of `assignedIds`. */
export function findScheduleVehicles({ db, now, organization }, date, assignedIds) {
  // A status has no history, so it says nothing about a past day.
  const isPastDate = date < getLocalDate(now, organization.timeZone);
  return db.queryRows(sql`
    SELECT
      vehicles.id, vehicles.plate, vehicles.make, vehicles.model, vehicles.seats, ${VEHICLE_STATUS} AS status,
      CASE
        WHEN vehicles.base_status <> 'available' AND ${!isPastDate} THEN vehicles.base_status::text
        WHEN vehicles.next_service_date = ${date} THEN 'service_day'
      END AS unavailable_reason
    FROM ${VEHICLE_TABLES}
    WHERE vehicles.org_id = ${organization.id}
      AND (vehicles.base_status <> 'retired' OR vehicles.id = ANY(${assignedIds}))
    ORDER BY vehicles.plate_key COLLATE "C" LIMIT ${ROW_LIMIT}`);
}

/** The active drivers, and the users of `assignedIds`. */
export function findScheduleDrivers({ db, organization }, date, assignedIds) {
  return db.queryRows(sql`
    SELECT
      id, display_name,
      CASE
        WHEN NOT (active AND is_driver) THEN 'inactive'
        WHEN EXISTS (
          SELECT FROM absences WHERE driver_id = users.id AND ${date}::date BETWEEN from_date AND to_date
        ) THEN 'absent'
      END AS unavailable_reason
    FROM users
    WHERE org_id = ${organization.id} AND (active AND is_driver OR id = ANY(${assignedIds}))
    ORDER BY lower(display_name), id LIMIT ${ROW_LIMIT}`);
}
