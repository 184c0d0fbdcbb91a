import { EventEmitter } from 'node:events';
import { groupBy } from 'es-toolkit';
import { parseCronItem, run } from 'graphile-worker';
import { startHeartbeat } from './heartbeat.js';
import {
  createQueueOptions,
  createTaskList,
  DEFAULT_MAX_ATTEMPTS,
  POOL_CONCURRENCY,
} from './jobs.js';

// One connection listens for new jobs and one claims and completes them. Jobs use `context.db`.
const QUEUE_CONNECTIONS_PER_POOL = 2;

function toCronItem({ name, cron, maxAttempts = DEFAULT_MAX_ATTEMPTS }) {
  return parseCronItem({ task: name, match: cron, options: { jobKey: name, maxAttempts } });
}

/**
 * Runs `jobs`, each in its pool, and enqueues the scheduled ones. `stopped` settles as soon as any
 * pool ends, so that the process can exit instead of running with a pool missing.
 */
export async function startJobRunner(context, jobs) {
  const poolIds = [];

  function startPool([poolName, poolJobs]) {
    const events = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => poolIds.push(workerPool.id));
    return run({
      ...createQueueOptions(context),
      events,
      maxPoolSize: QUEUE_CONNECTIONS_PER_POOL,
      concurrency: POOL_CONCURRENCY[poolName],
      taskList: createTaskList(context, poolJobs),
      parsedCronItems: poolJobs.filter((job) => job.cron).map(toCronItem),
    });
  }

  const jobsByPool = groupBy(jobs, (job) => job.pool);
  const runners = await Promise.all(Object.entries(jobsByPool).map(startPool));
  const stopHeartbeat = await startHeartbeat(context, poolIds);

  async function stop() {
    await Promise.allSettled(runners.map((runner) => runner.stop()));
    stopHeartbeat();
  }

  return { stop, stopped: Promise.race(runners.map((runner) => runner.promise)) };
}
