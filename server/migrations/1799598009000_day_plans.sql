CREATE TABLE day_plans (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  date date NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'ready', 'applied', 'failed')),
  -- A hash of the day's reservations as the solver read them.
  fingerprint text,
  preview json,
  created_at timestamptz(3) NOT NULL,
  CHECK ((status IN ('ready', 'applied')) = (preview IS NOT NULL))
);
CREATE INDEX day_plans_creation_index ON day_plans (created_at);
