CREATE FUNCTION split_search_words(value text) RETURNS text[]
  LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
  RETURN array_remove(regexp_split_to_array(normalize_search_text(value), '[[:punct:][:space:]]+'), '');

-- Matches every word of `value` in any order, the last one as a prefix. Null when `value` has no word.
CREATE FUNCTION build_search_query(value text) RETURNS tsquery
  LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
  RETURN (nullif(array_to_string(split_search_words(value), ' & '), '') || ':*')::tsquery;

CREATE TABLE reservations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  number integer NOT NULL,
  client_id uuid,
  requester_id uuid NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('pickup', 'mission')),
  pickup_address text NOT NULL,
  pickup_lat double precision NOT NULL,
  pickup_lng double precision NOT NULL,
  dest_address text NOT NULL,
  dest_lat double precision NOT NULL,
  dest_lng double precision NOT NULL,
  start_at timestamptz(3) NOT NULL,
  end_at timestamptz(3) NOT NULL,
  passengers integer NOT NULL CHECK (passengers > 0),
  notes text NOT NULL DEFAULT '',
  assign_mode text NOT NULL CHECK (assign_mode IN ('auto', 'manual')),
  vehicle_id uuid,
  driver_id uuid,
  status text NOT NULL CHECK (status IN ('requested', 'assigned', 'in_progress', 'completed', 'cancelled')),
  cancel_reason text,
  unassigned_cause text,
  started_at timestamptz(3),
  completed_at timestamptz(3),
  completed_by uuid,
  position_shared boolean,
  pickup_reached_at timestamptz(3),
  distance_km double precision,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  version integer NOT NULL DEFAULT 1,
  search_words tsvector NOT NULL
    GENERATED ALWAYS AS (array_to_tsvector(split_search_words(pickup_address || ' ' || dest_address))) STORED,
  UNIQUE (org_id, id),
  UNIQUE (org_id, number),
  FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id),
  FOREIGN KEY (org_id, requester_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, driver_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, completed_by) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, vehicle_id) REFERENCES vehicles (org_id, id),
  CHECK (end_at > start_at AND end_at - start_at <= interval '24 hours'),
  CHECK (status IN ('requested', 'cancelled') OR (vehicle_id IS NOT NULL AND driver_id IS NOT NULL)),
  CONSTRAINT reservations_vehicle_overlap
    EXCLUDE USING gist (vehicle_id WITH =, tstzrange(start_at, end_at) WITH &&)
    WHERE (status IN ('assigned', 'in_progress')) DEFERRABLE,
  CONSTRAINT reservations_driver_overlap
    EXCLUDE USING gist (driver_id WITH =, tstzrange(start_at, end_at) WITH &&)
    WHERE (status IN ('assigned', 'in_progress')) DEFERRABLE
);
CREATE UNIQUE INDEX reservations_vehicle_in_progress ON reservations (vehicle_id) WHERE status = 'in_progress';
CREATE UNIQUE INDEX reservations_driver_in_progress ON reservations (driver_id) WHERE status = 'in_progress';

-- One index per filter, each in the list's order. The included columns serve counts and overlap checks.
CREATE INDEX reservations_start_index ON reservations (org_id, start_at, id)
  INCLUDE (end_at, status, vehicle_id, driver_id);
CREATE INDEX reservations_status_index ON reservations (org_id, status, start_at, id);
CREATE INDEX reservations_open_index ON reservations (org_id, start_at, id)
  WHERE status IN ('requested', 'assigned', 'in_progress');
CREATE INDEX reservations_client_index ON reservations (client_id, start_at, id);
CREATE INDEX reservations_requester_index ON reservations (requester_id, start_at, id);
CREATE INDEX reservations_driver_index ON reservations (driver_id, start_at, id);
CREATE INDEX reservations_vehicle_index ON reservations (vehicle_id, start_at, id);
CREATE INDEX reservations_search_index ON reservations USING gin (search_words);

-- These find the few reservations that need attention among many open ones.
CREATE INDEX reservations_assigned_vehicle_index ON reservations (vehicle_id, start_at) WHERE status = 'assigned';
CREATE INDEX reservations_assigned_driver_index ON reservations (driver_id, start_at) WHERE status = 'assigned';
CREATE INDEX reservations_passengers_index ON reservations (vehicle_id, passengers) WHERE status = 'assigned';
CREATE INDEX reservations_unassigned_index ON reservations (org_id) WHERE unassigned_cause IS NOT NULL;

-- The planner reads a rare word through the GIN index and a frequent one in start order. It tells them apart
-- by this sample.
ALTER TABLE reservations ALTER search_words SET STATISTICS 1000;

-- Every driver that a reservation has had: a former driver may still file a report on it or send a queued action.
CREATE TABLE reservation_drivers (
  reservation_id uuid NOT NULL REFERENCES reservations,
  driver_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (reservation_id, driver_id)
);
