import sql from 'sql-template-tag';

export const TRIP_POSITION_JOIN = sql`
  LEFT JOIN trip_positions ON trip_positions.reservation_id = reservations.id`;

/** What `getTripProgress` reads from a reservation's row. Needs TRIP_POSITION_JOIN. */
export const TRIP_POSITION_COLUMNS = sql`
  trip_positions.lat AS position_lat, trip_positions.lng AS position_lng,
  trip_positions.speed_kmh AS position_speed_kmh, trip_positions.heading_degrees AS position_heading_degrees,
  trip_positions.recorded_at AS position_recorded_at`;
