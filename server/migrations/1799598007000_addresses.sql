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

-- The address index, which all organizations share: one row per town or street. Text search never reads house numbers.
CREATE TABLE address_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  key text COLLATE "C" NOT NULL UNIQUE,
  kind text NOT NULL CHECK (kind IN ('town', 'street')),
  name text NOT NULL,
  -- A street's town, or a town's state. Empty when unknown.
  locality text NOT NULL,
  country_code text,
  -- Set when the whole street has one postcode.
  postcode text,
  postcode_keys text[] NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  -- A town's population, or a street's count of house numbers.
  importance integer NOT NULL,
  lexemes tsvector NOT NULL
);
-- Every search scans the pending list, so it is kept short (in kB).
CREATE INDEX address_entries_lexemes_index ON address_entries USING gin (lexemes)
  WITH (gin_pending_list_limit = 1024);
CREATE INDEX address_entries_town_index ON address_entries USING spgist (point(lng, lat)) WHERE kind = 'town';

-- entry_id has no foreign key: entries are never deleted, and the check would double the time of an import.
CREATE TABLE house_numbers (
  entry_id bigint NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  -- For "12 Bis": 12, '12 bis' and '12 Bis'.
  number integer NOT NULL,
  number_key text COLLATE "C" NOT NULL,
  number_label text NOT NULL,
  postcode text,
  PRIMARY KEY (entry_id, number, number_key)
);

-- The distinct words of the entries, against which typos are corrected.
CREATE TABLE address_words (word text COLLATE "C" PRIMARY KEY);

-- One row: how far the bundled towns are loaded.
CREATE TABLE town_load_progress (loaded_count integer NOT NULL, is_complete boolean NOT NULL);
INSERT INTO town_load_progress VALUES (0, false);
