CREATE FUNCTION normalize_plate(plate text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
  RETURN upper(regexp_replace(plate, '[\s\u00a0\u2010-\u2015-]', '', 'g'));

-- base_status is the status outside a trip: 'in_use' is derived from the reservation in progress.
CREATE TABLE vehicles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  plate text NOT NULL,
  plate_key text NOT NULL GENERATED ALWAYS AS (normalize_plate(plate)) STORED,
  make text NOT NULL,
  model text NOT NULL,
  year integer NOT NULL,
  fuel text NOT NULL CHECK (fuel IN ('petrol', 'diesel', 'electric', 'hybrid')),
  seats integer NOT NULL CHECK (seats > 0),
  mileage_km integer NOT NULL CHECK (mileage_km >= 0),
  next_service_date date,
  insurance_expiry date,
  base_status text NOT NULL CHECK (base_status IN ('available', 'maintenance', 'retired')),
  UNIQUE (org_id, id),
  CONSTRAINT vehicles_plate_key UNIQUE (org_id, plate_key)
);

-- A narrow table of its own, because every ping rewrites the row.
CREATE TABLE vehicle_positions (
  vehicle_id uuid PRIMARY KEY REFERENCES vehicles,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  speed_kmh real,
  recorded_at timestamptz(3) NOT NULL,
  source text NOT NULL CHECK (source IN ('ping', 'manual'))
) WITH (fillfactor = 50);
