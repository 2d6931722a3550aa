-- Both dates are inclusive, in the organization's time zone.
CREATE TABLE absences (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  driver_id uuid NOT NULL,
  from_date date NOT NULL,
  to_date date NOT NULL,
  FOREIGN KEY (org_id, driver_id) REFERENCES users (org_id, id),
  CHECK (to_date >= from_date),
  CONSTRAINT absences_overlap EXCLUDE USING gist (driver_id WITH =, daterange(from_date, to_date, '[]') WITH &&)
);
CREATE INDEX absences_end_index ON absences (org_id, to_date);
