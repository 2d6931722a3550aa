-- A revoked key stays, because the activity log names it.
CREATE TABLE api_keys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  creator_id uuid NOT NULL,
  profile_id uuid,
  name text NOT NULL,
  token_hash bytea NOT NULL UNIQUE,
  token_suffix text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  last_used_at timestamptz(3),
  revoked_at timestamptz(3),
  FOREIGN KEY (org_id, creator_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, profile_id) REFERENCES profiles (org_id, id) ON DELETE SET NULL (profile_id),
  CHECK (profile_id IS NOT NULL OR revoked_at IS NOT NULL)
);
CREATE INDEX api_keys_name_index ON api_keys (org_id, normalize_search_text(name), id);
CREATE INDEX api_keys_profile_index ON api_keys (profile_id);

-- No foreign key: keys are never deleted, and its trigger would run for every event.
ALTER TABLE events ADD COLUMN api_key_id uuid;
