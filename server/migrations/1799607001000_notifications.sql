ALTER TABLE users ADD email_notifications boolean NOT NULL DEFAULT true;

-- One message to one user. `items` holds its first records as they were then, and `counts` covers all of them.
-- `audience` and `client_id` are the access under which it was sent: it is hidden from a user who has lost that access.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  audience text NOT NULL,
  client_id uuid,
  actor_id uuid,
  type text NOT NULL,
  counts jsonb NOT NULL,
  items jsonb NOT NULL,
  record_type text NOT NULL,
  record_id uuid,
  list_filters jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL,
  read_at timestamptz(3),
  FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);
CREATE INDEX notifications_user_index ON notifications (user_id, sequence_number);
CREATE INDEX notifications_unread_index ON notifications (user_id, sequence_number) WHERE read_at IS NULL;
CREATE INDEX notifications_creation_index ON notifications (created_at);

-- A fact that is announced once, such as one trip's late start. Only the transaction that inserts its key announces it.
CREATE TABLE notification_keys (
  key text PRIMARY KEY,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX notification_keys_creation_index ON notification_keys (created_at);
