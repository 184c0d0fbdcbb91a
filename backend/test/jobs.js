import { runOnce } from 'graphile-worker';
import { jobs as allJobs } from '../src/collector/jobs.js';
import { createQueueOptions, createTaskList } from '../src/core/jobs.js';

/**
 * Runs the queued jobs that are due, and those that they add, until none is left. Rethrows the
 * first job failure. `pools` limits the run to the jobs of those pools.
 */
export async function runPendingJobs(context, { pools } = {}) {
  const errors = [];
  const recordFailure = (error) => {
    errors.push(error);
    throw error;
  };
  const jobs = allJobs
    .filter((job) => !pools || pools.includes(job.pool))
    .map((job) => ({ ...job, run: (...args) => job.run(...args).catch(recordFailure) }));

  await runOnce({ ...createQueueOptions(context), taskList: createTaskList(context, jobs) });
  if (errors.length > 0) throw errors[0];
}

/** Makes delayed jobs and retries due, since the queue does not follow the fake clock. */
export async function skipJobDelays({ db }) {
  await db.execute(
    `SELECT graphile_worker.reschedule_jobs(
       ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now()
     )`,
  );
}
