-- One row for each graphile-worker pool that is running jobs. worker_pool_id is its jobs' locked_by.
CREATE TABLE job_heartbeats (
  worker_pool_id text PRIMARY KEY,
  recorded_at timestamptz NOT NULL
);
