-- The rule that produced a series. Its occurrences are ordinary reservations, all created with it.
CREATE TABLE reservation_series (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  weekdays smallint[] NOT NULL CHECK (cardinality(weekdays) > 0 AND weekdays <@ '{1,2,3,4,5,6,7}'),
  end_date date NOT NULL,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (org_id, id)
);

ALTER TABLE reservations
  ADD series_id uuid,
  ADD FOREIGN KEY (org_id, series_id) REFERENCES reservation_series (org_id, id);

CREATE INDEX reservations_series_index ON reservations (series_id, start_at, id) WHERE series_id IS NOT NULL;
