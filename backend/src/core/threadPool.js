import { limitAsync, once } from 'es-toolkit';
import { yieldToUrgentJobs } from './urgentJobs.js';

const THREAD_COUNT = 2;
// While one task waits for PostgreSQL, the other computes.
const TASKS_PER_THREAD = 2;

const POOL_OPTIONS = {
  minThreads: 0,
  maxThreads: THREAD_COUNT,
  concurrentTasksPerWorker: TASKS_PER_THREAD,
  // Longer than the minute between two runs of `refresh_due_products`.
  idleTimeout: 90_000,
  // The lower a heap's limit, the less garbage V8 lets it accumulate.
  resourceLimits: { maxYoungGenerationSizeMb: 24, maxOldGenerationSizeMb: 512 },
  // By default a thread blocks between tasks, and would not notice a closed connection.
  atomics: 'disabled',
};

/** The number of tasks that run at the same time. Further ones wait in order. */
export const THREAD_POOL_CAPACITY = THREAD_COUNT * TASKS_PER_THREAD;

/**
 * Creates a pool whose threads start on demand, each with the module at `entryUrl` and a database
 * connection per task. An idle thread does not keep the process alive.
 */
export function createThreadPool({ config, logger }, entryUrl) {
  const workerData = { databaseConfig: { ...config, DATABASE_POOL_SIZE: TASKS_PER_THREAD } };
  const getPool = once(async () => {
    // The API and the command line start no thread, so they need not load the library.
    const { Piscina } = await import('piscina');
    const pool = new Piscina({ ...POOL_OPTIONS, filename: entryUrl.href, workerData });
    // A thread failed outside a task. This rejects the tasks that were waiting for it to start.
    return pool.on('error', (error) => {
      logger.error({ err: error }, 'thread failed');
      pool.destroy();
    });
  });

  async function runTask(context, task) {
    const pool = await getPool();
    await yieldToUrgentJobs(context);
    const clockOffsetMs = context.clock.now() - Date.now();
    return pool.run({ config: context.config, clockOffsetMs, ...task });
  }

  return { runTask: limitAsync(runTask, THREAD_POOL_CAPACITY) };
}

/**
 * Wraps `exportedFunction(context, ...parameters)` of the module at `moduleUrl`, so that it yields
 * to urgent jobs and then runs in a pool thread. Its parameters, result and errors are copied, and
 * its context has only `config`, `db` and `clock`.
 */
export function offloadToThread(moduleUrl, exportedFunction) {
  const exportName = exportedFunction.name;
  return (context, ...parameters) =>
    context.threadPool.runTask(context, { moduleUrl, exportName, parameters });
}
