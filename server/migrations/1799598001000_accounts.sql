-- Times have millisecond precision throughout, so that a JavaScript Date holds them exactly in a cursor.

CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- unaccent() is only STABLE; naming its dictionary makes it safe to declare IMMUTABLE and to index.
CREATE FUNCTION normalize_search_text(value text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
  RETURN lower(public.unaccent('public.unaccent'::regdictionary, value));

CREATE TABLE organizations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  mode text NOT NULL CHECK (mode IN ('internal', 'b2b')),
  time_zone text NOT NULL,
  average_speed_kmh integer NOT NULL DEFAULT 30 CHECK (average_speed_kmh > 0),
  position_retention_days integer NOT NULL DEFAULT 90 CHECK (position_retention_days > 0),
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE profiles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  name text NOT NULL,
  privileges text[] NOT NULL,
  is_default boolean NOT NULL DEFAULT false,
  is_administrator boolean NOT NULL DEFAULT false,
  marks_driver boolean NOT NULL DEFAULT false,
  UNIQUE (org_id, id)
);
CREATE UNIQUE INDEX profiles_name_key ON profiles (org_id, lower(name));

CREATE TABLE clients (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  name text NOT NULL,
  contact_label text NOT NULL DEFAULT '',
  active boolean NOT NULL DEFAULT true,
  UNIQUE (org_id, id)
);
CREATE UNIQUE INDEX clients_name_key ON clients (org_id, lower(name));

-- org_id and profile_id are null between sign-up and organization setup.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid REFERENCES organizations,
  profile_id uuid,
  client_id uuid,
  display_name text NOT NULL,
  email text NOT NULL CONSTRAINT users_email_key UNIQUE,
  phone text,
  language text NOT NULL DEFAULT 'en' CHECK (language IN ('en', 'fr')),
  password_hash text,
  is_driver boolean NOT NULL DEFAULT false,
  active boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (org_id, id),
  FOREIGN KEY (org_id, profile_id) REFERENCES profiles (org_id, id),
  FOREIGN KEY (org_id, client_id) REFERENCES clients (org_id, id),
  CHECK ((org_id IS NULL) = (profile_id IS NULL)),
  CHECK (client_id IS NULL OR NOT is_driver)
);
CREATE INDEX users_name_index ON users (org_id, normalize_search_text(display_name), id);
CREATE INDEX users_profile_index ON users (profile_id);
CREATE INDEX users_client_index ON users (client_id) WHERE client_id IS NOT NULL;

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_user_index ON sessions (user_id);

-- Invite and reset codes.
CREATE TABLE password_codes (
  code_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX password_codes_user_index ON password_codes (user_id);

-- rate-limiter-flexible dictates these columns and their order. expire is in milliseconds since the epoch.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
