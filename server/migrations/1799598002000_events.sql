CREATE TABLE events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  actor_id uuid REFERENCES users,
  type text NOT NULL,
  record_type text NOT NULL,
  record_id uuid NOT NULL,
  record_label text NOT NULL,
  previous_values jsonb NOT NULL,
  new_values jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX events_record_index ON events (record_id, id);
CREATE INDEX events_actor_index ON events (org_id, actor_id, record_type, created_at, id);
CREATE INDEX events_record_type_index ON events (org_id, record_type, created_at, id);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users,
  path text NOT NULL,
  key text NOT NULL,
  request_hash bytea NOT NULL,
  response json,
  expires_at timestamptz(3),
  PRIMARY KEY (user_id, path, key)
);
CREATE INDEX idempotency_keys_expiry_index ON idempotency_keys (expires_at) WHERE expires_at IS NOT NULL;
