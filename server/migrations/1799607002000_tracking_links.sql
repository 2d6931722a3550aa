-- No expiry is stored: it follows the reservation. Revoking deletes the rows.
CREATE TABLE tracking_links (
  token_hash bytea PRIMARY KEY,
  reservation_id uuid NOT NULL REFERENCES reservations,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX tracking_links_reservation_index ON tracking_links (reservation_id);
