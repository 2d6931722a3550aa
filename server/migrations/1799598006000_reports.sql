-- The device generates the id. The row holds the current version, and report_versions holds every version.
CREATE TABLE reports (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  author_id uuid NOT NULL,
  reservation_id uuid,
  title text NOT NULL,
  type text NOT NULL CHECK (type IN ('intervention', 'incident', 'note')),
  body text NOT NULL,
  started_at timestamptz(3) NOT NULL,
  ended_at timestamptz(3),
  mileage_start_km integer CHECK (mileage_start_km >= 0),
  mileage_end_km integer CHECK (mileage_end_km >= 0),
  photo_ids uuid[] NOT NULL,
  signature_name text,
  version integer NOT NULL DEFAULT 1,
  editor_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  approver_id uuid,
  approved_at timestamptz(3),
  approved_version integer,
  search_text text NOT NULL
    GENERATED ALWAYS AS (normalize_search_text(title || ' ' || body || ' ' || coalesce(signature_name, ''))) STORED,
  FOREIGN KEY (org_id, author_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, editor_id) REFERENCES users (org_id, id),
  FOREIGN KEY (org_id, approver_id) REFERENCES users (org_id, id),
  -- Deferred, as in report_versions, because a new report's reservation is validated after the insert.
  FOREIGN KEY (org_id, reservation_id) REFERENCES reservations (org_id, id) DEFERRABLE INITIALLY DEFERRED,
  CHECK (ended_at >= started_at),
  CHECK (mileage_end_km >= mileage_start_km),
  CHECK (num_nulls(approver_id, approved_at, approved_version) IN (0, 3))
);
CREATE INDEX reports_start_index ON reports (org_id, started_at, id);
CREATE INDEX reports_author_index ON reports (author_id, started_at, id);
CREATE INDEX reports_type_index ON reports (org_id, type, started_at, id);
CREATE INDEX reports_unapproved_index ON reports (org_id, started_at, id) WHERE approved_at IS NULL;
CREATE INDEX reports_reservation_index ON reports (reservation_id) WHERE reservation_id IS NOT NULL;
CREATE INDEX reports_search_index ON reports USING gin (search_text gin_trgm_ops);

CREATE TABLE report_versions (
  report_id uuid NOT NULL REFERENCES reports,
  version integer NOT NULL,
  editor_id uuid NOT NULL REFERENCES users,
  updated_at timestamptz(3) NOT NULL,
  reservation_id uuid REFERENCES reservations DEFERRABLE INITIALLY DEFERRED,
  title text NOT NULL,
  type text NOT NULL,
  body text NOT NULL,
  started_at timestamptz(3) NOT NULL,
  ended_at timestamptz(3),
  mileage_start_km integer,
  mileage_end_km integer,
  photo_ids uuid[] NOT NULL,
  signature_name text,
  PRIMARY KEY (report_id, version)
);

-- Rows are never updated. upload_hash is of the bytes as received, so that a repeated upload is recognized.
CREATE TABLE photos (
  report_id uuid NOT NULL REFERENCES reports,
  id uuid NOT NULL,
  width integer NOT NULL,
  height integer NOT NULL,
  upload_hash bytea NOT NULL,
  content bytea NOT NULL,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (report_id, id)
);

CREATE TABLE photo_thumbnails (
  report_id uuid NOT NULL,
  photo_id uuid NOT NULL,
  content bytea NOT NULL,
  PRIMARY KEY (report_id, photo_id),
  FOREIGN KEY (report_id, photo_id) REFERENCES photos (report_id, id)
);

-- JPEG data does not compress, so PostgreSQL need not try.
ALTER TABLE photos ALTER COLUMN content SET STORAGE EXTERNAL;
ALTER TABLE photo_thumbnails ALTER COLUMN content SET STORAGE EXTERNAL;
