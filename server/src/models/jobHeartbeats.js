import sql from 'sql-template-tag';

// These statements use PostgreSQL's clock, as graphile-worker's locked_at does, so hosts need not agree on the time.

export async function upsertJobHeartbeats(db, workerPoolIds) {
  await db.executeStatement(sql`
    INSERT INTO job_heartbeats (worker_pool_id, recorded_at)
    SELECT DISTINCT unnest(${workerPoolIds}::text[]), now()
    ON CONFLICT (worker_pool_id) DO UPDATE SET recorded_at = excluded.recorded_at`);
}

export async function deleteExpiredJobHeartbeats(db, timeoutSeconds) {
  await db.executeStatement(sql`
    DELETE FROM job_heartbeats WHERE recorded_at < now() - make_interval(secs => ${timeoutSeconds})`);
}

/** Unlocks the jobs of each pool that has no heartbeat and took no job in `timeoutSeconds`. Returns their ids. */
export async function unlockPoolsWithoutHeartbeat(db, timeoutSeconds) {
  const rows = await db.queryRows(sql`
    SELECT locked_by, graphile_worker.force_unlock_workers(ARRAY[locked_by])
    FROM graphile_worker.jobs
    WHERE locked_by IS NOT NULL AND NOT EXISTS (SELECT FROM job_heartbeats WHERE worker_pool_id = locked_by)
    GROUP BY locked_by
    HAVING max(locked_at) < now() - make_interval(secs => ${timeoutSeconds})`);
  return rows.map((row) => row.lockedBy);
}
