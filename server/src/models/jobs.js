import sql from 'sql-template-tag';

/** Pass the write's transaction as `db`, so that the job exists exactly when the write commits. */
export async function enqueueJob(db, taskName, payload, { jobKey = null, runAt = null } = {}) {
  await db.executeStatement(sql`
    SELECT graphile_worker.add_job(
      ${taskName}, ${JSON.stringify(payload)}::json, job_key => ${jobKey}, run_at => ${runAt}
    )`);
}
