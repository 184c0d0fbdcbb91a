import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { groupBy, throttle } from 'es-toolkit';
import { parseCronItem } from 'graphile-worker';
import { startHeartbeat } from './heartbeat.js';
import {
  ALERT_POOLS,
  createTaskList,
  DEFAULT_MAX_ATTEMPTS,
  enqueueJobs,
  POOL_CONCURRENCY,
} from './jobs.js';
import { startQueueSession } from './queueSession.js';

const RESTART_DELAY_MS = 2000;
// A heartbeat on a dead connection must fail early enough for the next one to arrive in time.
const QUERY_TIMEOUTS_PER_HEARTBEAT_TIMEOUT = 3;

function toCronItem({ name, cron, maxAttempts = DEFAULT_MAX_ATTEMPTS }) {
  return parseCronItem({ task: name, match: cron, options: { jobKey: name, maxAttempts } });
}

function buildPoolOptions(context, { jobs, alertDb }) {
  return Object.entries(groupBy(jobs, (job) => job.pool)).map(([pool, poolJobs]) => {
    const poolContext = ALERT_POOLS.includes(pool) ? { ...context, db: alertDb } : context;
    return {
      concurrency: POOL_CONCURRENCY[pool],
      taskList: createTaskList(poolContext, poolJobs),
      parsedCronItems: poolJobs.filter((job) => job.cron).map(toCronItem),
    };
  });
}

/** Enqueues each scheduled job once. They do only what is due, so this makes up for downtime. */
export function enqueueScheduledJobs(context, jobs) {
  const scheduledJobs = jobs
    .filter((job) => job.cron)
    .map(({ name, maxAttempts }) => ({ name, jobKey: name, maxAttempts }));
  return enqueueJobs(context, scheduledJobs);
}

/** The throttle keeps a flapping database from turning into a flood of polls. */
function createScheduleTrigger(context, jobs, signal) {
  const { config, logger } = context;
  const logFailure = (error) =>
    logger.warn({ reason: error.message }, 'enqueueing the scheduled jobs failed');
  const triggerSchedule = () => enqueueScheduledJobs(context, jobs).catch(logFailure);
  return throttle(triggerSchedule, config.HEARTBEAT_TIMEOUT_MS, { signal });
}

/** Replaces each session that fails. Resolves once `signal` has aborted and all have stopped. */
async function superviseSessions({ logger, metrics }, { firstSession, startSession, signal }) {
  const aborted = once(signal, 'abort');
  // A new session does not wait for the jobs of the failed one, which can take minutes.
  const pendingStops = new Set();
  for (let session = firstSession; ; session = await startSession()) {
    const reason = await Promise.race([session.failure, aborted]);
    const pendingStop = session.stop().finally(() => pendingStops.delete(pendingStop));
    pendingStops.add(pendingStop);
    if (signal.aborted) break;

    logger.warn({ reason }, 'job queue failed, restarting');
    metrics.queueRestarts.inc();
    await Promise.race([sleep(RESTART_DELAY_MS), aborted]);
    if (signal.aborted) break;
  }
  await Promise.all(pendingStops);
}

/**
 * Runs `jobs`, each in its pool, until `stop` is called, also across database outages. The
 * scheduled jobs additionally run at the start and after each recovery.
 */
export async function startJobRunner(context, jobs) {
  const { config, db } = context;
  await enqueueScheduledJobs(context, jobs);

  const timeoutMs = Math.ceil(config.HEARTBEAT_TIMEOUT_MS / QUERY_TIMEOUTS_PER_HEARTBEAT_TIMEOUT);
  const alertDb = db.openSeparatePool();
  const controlDb = db.openSeparatePool({ DATABASE_POOL_SIZE: 1, DATABASE_TIMEOUT_MS: timeoutMs });
  const controlContext = { ...context, db: controlDb };
  const poolOptions = buildPoolOptions(context, { jobs, alertDb });

  const controller = new AbortController();
  const { signal } = controller;
  const triggerSchedule = createScheduleTrigger(controlContext, jobs, signal);
  const heartbeat = startHeartbeat(controlContext, triggerSchedule);

  async function startSession() {
    const { poolIds, failure, stop } = await startQueueSession(context, { poolOptions, timeoutMs });
    await heartbeat.addPools(poolIds);
    return { failure, stop: () => stop().then(() => heartbeat.removePools(poolIds)) };
  }

  const firstSession = await startSession();
  const supervision = superviseSessions(context, { firstSession, startSession, signal });

  async function stopRunner() {
    controller.abort();
    await supervision;
    heartbeat.stop();
    await Promise.all([alertDb.close(), controlDb.close()]);
  }

  return { stop: stopRunner };
}
