/**
 * Deletes and logs the jobs that will never run again, which Graphile Worker keeps for ever. One
 * without a `lastError` was interrupted on its last attempt, or replaced by its key while it ran.
 */
export async function deleteDeadJobs({ db, logger }) {
  const groups = await db.select(
    `SELECT task_identifier AS task, count(*)::integer AS job_count,
       max(deleted.last_error) AS last_error
     FROM graphile_worker.complete_jobs(ARRAY(
       SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts AND locked_at IS NULL
     )) AS deleted
     JOIN graphile_worker.jobs USING (id)
     GROUP BY task_identifier`,
  );
  groups.forEach((group) => logger.warn(group, 'deleted dead jobs'));
}
