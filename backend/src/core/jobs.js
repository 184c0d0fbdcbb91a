import { Logger } from 'graphile-worker';

/**
 * @typedef {object} Job
 * @property {string} name Task identifier in the queue, in snake_case.
 * @property {keyof typeof POOL_CONCURRENCY} pool
 * @property {string} [cron] Five-field schedule in UTC. Such a job also runs when a worker starts.
 * @property {number} [maxAttempts]
 * @property {(context: object, payload: object, helpers: object) => Promise<void>} run
 *   Must be safe to repeat. `helpers` are Graphile Worker's (`job.attempts`, `abortSignal`).
 */

/** A running job is never pre-empted, so each kind of work has slots that no other can occupy. */
export const POOL_CONCURRENCY = {
  polls: 8,
  visits: 4,
  observations: 4,
  alerts: 4,
  iosPushes: 10,
  androidPushes: 10,
  maintenance: 2,
};

/** These pools share database connections that no collecting job can occupy. */
export const ALERT_POOLS = ['alerts', 'iosPushes', 'androidPushes'];

export const DEFAULT_MAX_ATTEMPTS = 10;

const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

/** Without `pgPool`, Graphile Worker opens and closes connections of its own. */
export function createQueueOptions({ config, logger }, pgPool) {
  return {
    ...(pgPool ? { pgPool } : { connectionString: config.DATABASE_URL }),
    logger: new Logger((scope) => (level, message) => logger[LOG_LEVELS[level]](scope, message)),
    noHandleSignals: true,
    // Only batched results are flushed on shutdown. Otherwise a finished job could run again.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

export function createTaskList(context, jobs) {
  const createTask = (job) => async (payload, helpers) => {
    const stopTimer = context.metrics.jobDuration.startTimer({ task: job.name });
    try {
      await job.run(context, payload, helpers);
      stopTimer({ outcome: 'success' });
    } catch (error) {
      stopTimer({ outcome: 'failure' });
      throw error;
    }
  };
  return Object.fromEntries(jobs.map((job) => [job.name, createTask(job)]));
}

/**
 * Adds jobs, each `{ name, payload?, delayMs?, jobKey?, priority?, maxAttempts? }`. They commit or
 * roll back with `transaction`. A waiting job with the same `jobKey` is replaced. `delayMs` runs
 * on the database's clock, not on `context.clock`.
 */
export async function enqueueJobs({ db }, jobs, transaction) {
  if (jobs.length === 0) return;
  await db.execute(
    `SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
       SELECT (
         name, coalesce(payload, '{}'), NULL, now() + "delayMs" * interval '1 millisecond',
         coalesce("maxAttempts", $defaultMaxAttempts), "jobKey", priority, NULL
       )::graphile_worker.job_spec
       FROM json_to_recordset($jobs) AS job(
         name text, payload json, "delayMs" float, "maxAttempts" int, "jobKey" text, priority int
       )
     ))`,
    { jobs: JSON.stringify(jobs), defaultMaxAttempts: DEFAULT_MAX_ATTEMPTS },
    transaction,
  );
}

export function enqueueJob(context, job, transaction) {
  return enqueueJobs(context, [job], transaction);
}
