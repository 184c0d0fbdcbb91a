import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { mapValues, noop, once } from 'es-toolkit';
import { run } from 'graphile-worker';
import pg from 'pg';
import { createConnectionOptions } from './connectionOptions.js';
import { createQueueOptions } from './jobs.js';

const SHARED_CONNECTION_COUNT = 5;

// A job pool that stops while its LISTEN is unanswered releases that connection twice. pg throws
// at the second release, which would end the process.
class IdempotentReleasePool extends pg.Pool {
  connect(callback) {
    if (!callback) return super.connect();
    return super.connect((error, client, release = noop) => callback(error, client, once(release)));
  }
}

// Each job pool holds one connection to listen for new jobs. The others claim and complete jobs;
// the jobs themselves use `context.db`.
function createConnectionPool({ config, logger }, { jobPoolCount, timeoutMs }) {
  const pgPool = new IdempotentReleasePool({
    ...createConnectionOptions(timeoutMs),
    connectionString: config.DATABASE_URL,
    max: jobPoolCount + SHARED_CONNECTION_COUNT,
  });
  const logError = (error) => logger.debug({ err: error }, 'queue connection failed');
  pgPool.on('error', logError);
  pgPool.on('connect', (client) => client.on('error', logError));
  return pgPool;
}

// After a failed claim, a pool may hold the lock of a job that it never received, and a connection
// that will never answer. After a failed completion, it shuts itself down.
function waitForFailure(events) {
  return new Promise((resolve) => {
    events.once('worker:getJob:error', ({ error }) => resolve(error.message));
    events.once('pool:gracefulShutdown', ({ message }) => resolve(message));
  });
}

function createTaskTracker() {
  const runningTasks = new Set();

  const trackTask = (task) => (payload, helpers) => {
    const result = task(payload, helpers);
    runningTasks.add(result);
    return result.finally(() => runningTasks.delete(result));
  };

  /** Resolves `delayMs` after the running tasks have ended, unless another is running by then. */
  async function waitUntilIdle(delayMs) {
    do {
      await Promise.allSettled(runningTasks);
      await sleep(delayMs, undefined, { ref: false });
    } while (runningTasks.size > 0);
  }

  return { trackTask, waitUntilIdle };
}

/**
 * Starts one Graphile Worker pool per item of `poolOptions`, on new connections. A session cannot
 * be repaired: once `failure` resolves with a reason, it must be stopped and replaced. `stop`
 * waits for the running jobs.
 */
export async function startQueueSession(context, { poolOptions, timeoutMs }) {
  const pgPool = createConnectionPool(context, { jobPoolCount: poolOptions.length, timeoutMs });
  const events = new EventEmitter();
  const poolIds = [];
  events.on('pool:create', ({ workerPool }) => poolIds.push(workerPool.id));
  const laterFailure = waitForFailure(events);

  const { trackTask, waitUntilIdle } = createTaskTracker();
  const startPool = ({ taskList, ...options }) =>
    run({
      ...createQueueOptions(context, pgPool),
      ...options,
      taskList: mapValues(taskList, trackTask),
      events,
    });
  const results = await Promise.allSettled(poolOptions.map(startPool));
  const runners = results.flatMap((result) => result.value ?? []);
  const startError = results.find((result) => result.status === 'rejected')?.reason;

  async function stop() {
    // For a pool that is already shutting down, only `runner.promise` waits for its jobs.
    const shutdown = Promise.allSettled(
      runners.flatMap((runner) => [runner.stop(), runner.promise]),
    );
    // After a failed completion, Graphile Worker subtracts each later one twice from its count of
    // pending batches. Its shutdown waits for that count to equal 0, and so may never settle.
    const deadline = waitUntilIdle(timeoutMs);
    await Promise.race([shutdown, deadline]);
    await Promise.race([pgPool.end(), deadline]);
  }

  const failure = startError ? Promise.resolve(startError.message) : laterFailure;
  return { poolIds, failure, stop };
}
