CREATE TABLE saved_addresses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  client_id uuid,
  name text NOT NULL,
  address text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id)
);
-- Two clients may each have a "Head office".
CREATE UNIQUE INDEX saved_addresses_name_key
  ON saved_addresses (org_id, lower(name), client_id) NULLS NOT DISTINCT;

CREATE INDEX reservations_recent_addresses_index ON reservations (requester_id, created_at);
