import sql from 'sql-template-tag';

/** Pass the write's transaction as `db`, so that the job exists exactly when the write commits. */
export async function enqueueJob(db, taskName, payload, { jobKey = null, runAt = null } = {}) {
  await db.executeStatement(sql`
    SELECT graphile_worker.add_job(
      ${taskName}, ${JSON.stringify(payload)}::json, job_key => ${jobKey}, run_at => ${runAt}
    )`);
}

/** One job for each of `payloads`, in one statement. */
export async function enqueueJobs(db, taskName, payloads, { priority }) {
  const specs = payloads.map((payload) => ({ identifier: taskName, payload, priority }));
  await db.executeStatement(
    sql`
      SELECT FROM graphile_worker.add_jobs(ARRAY(
        SELECT json_populate_record(NULL::graphile_worker.job_spec, spec)
        FROM json_array_elements(${JSON.stringify(specs)}) AS spec
      ))`,
    { prepare: true },
  );
}
