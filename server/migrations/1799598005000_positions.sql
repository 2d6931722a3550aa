-- No foreign keys: the one statement that inserts pings copies their ids from the reservation that it has locked,
-- and a check for each row would cost more than the insert.
CREATE TABLE position_pings (
  id bigint GENERATED ALWAYS AS IDENTITY,
  reservation_id uuid NOT NULL,
  vehicle_id uuid NOT NULL,
  driver_id uuid NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  speed_kmh real,
  recorded_at timestamptz(3) NOT NULL,
  PRIMARY KEY (reservation_id, recorded_at)
);

-- The last ping of each trip that has pings. Unlike vehicle_positions, it reveals nothing about other trips.
CREATE TABLE trip_positions (
  reservation_id uuid PRIMARY KEY REFERENCES reservations,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  speed_kmh real,
  heading_degrees smallint,
  recorded_at timestamptz(3) NOT NULL
) WITH (fillfactor = 50);

-- The retention job has deleted the pings before pings_deleted_before, which covered deleted_distance_km.
ALTER TABLE reservations
  ADD COLUMN pings_deleted_before timestamptz(3),
  ADD COLUMN deleted_distance_km double precision NOT NULL DEFAULT 0;

-- (east, north) in metres on a flat projection, which suits short distances. The differences are rounded to
-- microdegrees because PostgreSQL raises an error on floating-point underflow. The modulo wraps the antimeridian.
CREATE FUNCTION calculate_offset_m(from_lat float8, from_lng float8, to_lat float8, to_lng float8) RETURNS point
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN point(
    ((((to_lng - from_lng) * 1e6)::integer + 540000000) % 360000000 - 180000000) * cosd(from_lat) * 0.111195,
    round((to_lat - from_lat) * 1e6) * 0.111195
  );

-- Degrees clockwise from north. Null below 10 m, where the direction is GPS noise.
CREATE FUNCTION calculate_heading(offset_m point) RETURNS smallint
  LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE STRICT AS $$
BEGIN
  IF offset_m <-> point(0, 0) < 10 THEN RETURN NULL; END IF;
  RETURN (atan2d(offset_m[0], offset_m[1])::integer + 360) % 360;
END $$;
