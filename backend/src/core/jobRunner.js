import { EventEmitter } from 'node:events';
import { groupBy } from 'es-toolkit';
import { parseCronItem, run } from 'graphile-worker';
import pg from 'pg';
import { startHeartbeat } from './heartbeat.js';
import {
  createQueueOptions,
  createTaskList,
  DEFAULT_MAX_ATTEMPTS,
  enqueueJobs,
  POOL_CONCURRENCY,
} from './jobs.js';

const SHARED_QUEUE_CONNECTION_COUNT = 5;

// Each job pool holds one connection to listen for new jobs. The others claim and complete jobs;
// the jobs themselves use `context.db`.
function createQueueConnectionPool({ config, logger }, jobPoolCount) {
  const pgPool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: jobPoolCount + SHARED_QUEUE_CONNECTION_COUNT,
    keepAlive: true,
  });
  const logError = (error) => logger.warn({ err: error }, 'queue connection failed');
  pgPool.on('error', logError);
  pgPool.on('connect', (client) => client.on('error', logError));
  return pgPool;
}

function toCronItem({ name, cron, maxAttempts = DEFAULT_MAX_ATTEMPTS }) {
  return parseCronItem({ task: name, match: cron, options: { jobKey: name, maxAttempts } });
}

/** Enqueues each scheduled job once. They do only what is due, so this makes up for downtime. */
export function enqueueScheduledJobs(context, jobs) {
  const scheduledJobs = jobs
    .filter((job) => job.cron)
    .map(({ name, maxAttempts }) => ({ name, jobKey: name, maxAttempts }));
  return enqueueJobs(context, scheduledJobs);
}

/**
 * Runs `jobs`, each in its pool, and enqueues the scheduled ones. `stopped` settles as soon as any
 * pool ends, so that the process can exit instead of running with a pool missing.
 */
export async function startJobRunner(context, jobs) {
  const jobsByPool = Object.entries(groupBy(jobs, (job) => job.pool));
  const pgPool = createQueueConnectionPool(context, jobsByPool.length);
  const poolIds = [];

  function startPool([poolName, poolJobs]) {
    const events = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => poolIds.push(workerPool.id));
    return run({
      ...createQueueOptions(context, pgPool),
      events,
      concurrency: POOL_CONCURRENCY[poolName],
      taskList: createTaskList(context, poolJobs),
      parsedCronItems: poolJobs.filter((job) => job.cron).map(toCronItem),
    });
  }

  const runners = await Promise.all(jobsByPool.map(startPool));
  const stopHeartbeat = await startHeartbeat(context, poolIds);
  await enqueueScheduledJobs(context, jobs);

  async function stop() {
    await Promise.allSettled(runners.map((runner) => runner.stop()));
    stopHeartbeat();
    await pgPool.end();
  }

  return { stop, stopped: Promise.race(runners.map((runner) => runner.promise)) };
}
