CREATE TABLE webhooks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  url text NOT NULL,
  description text NOT NULL,
  event_types text[] NOT NULL,
  -- Signing needs the secret itself, so it cannot be hashed.
  secret text NOT NULL,
  active boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL,
  last_attempt_at timestamptz(3),
  is_failing boolean NOT NULL DEFAULT false,
  -- The job that holds the lease is the only one that sends to this webhook.
  lease_expires_at timestamptz(3)
);
CREATE INDEX webhooks_organization_index ON webhooks (org_id, created_at, id);

CREATE TABLE webhook_deliveries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  webhook_id uuid NOT NULL REFERENCES webhooks ON DELETE CASCADE,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  event_type text NOT NULL,
  record_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'succeeded', 'failed')),
  attempt_count integer NOT NULL DEFAULT 0,
  max_attempt_count integer NOT NULL,
  attempts jsonb NOT NULL DEFAULT '[]',
  next_attempt_at timestamptz(3),
  CHECK ((status = 'pending') = (next_attempt_at IS NOT NULL))
);
CREATE INDEX webhook_deliveries_log_index ON webhook_deliveries (webhook_id, status, sequence_number);
CREATE INDEX webhook_deliveries_queue_index ON webhook_deliveries (webhook_id, next_attempt_at, sequence_number)
  WHERE next_attempt_at IS NOT NULL;

-- The event types of the active webhooks. Authentication reads it, so a write without a subscriber needs no query.
ALTER TABLE organizations ADD COLUMN webhook_event_types text[];
