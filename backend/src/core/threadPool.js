import { once } from 'es-toolkit';
import { Piscina } from 'piscina';
import { yieldToUrgentJobs } from './urgentJobs.js';

const THREAD_COUNT = 2;
// While one task waits for PostgreSQL, the other computes.
const TASKS_PER_THREAD = 2;
// Longer than the minute between two runs of `refresh_due_products`.
const IDLE_TIMEOUT_MS = 90_000;
// The lower a heap's limit, the less garbage V8 lets it accumulate.
const HEAP_LIMITS = { maxYoungGenerationSizeMb: 24, maxOldGenerationSizeMb: 512 };

/** The number of tasks that run at the same time. Further ones wait in order. */
export const THREAD_POOL_CAPACITY = THREAD_COUNT * TASKS_PER_THREAD;

/**
 * Creates a pool whose threads start on demand, each with the module at `entryUrl` and a database
 * connection per task. An idle thread does not keep the process alive.
 */
export function createThreadPool(config, entryUrl) {
  const options = {
    filename: entryUrl.href,
    workerData: { databaseConfig: { ...config, DATABASE_POOL_SIZE: TASKS_PER_THREAD } },
    minThreads: 0,
    maxThreads: THREAD_COUNT,
    concurrentTasksPerWorker: TASKS_PER_THREAD,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: HEAP_LIMITS,
    stricterFIFO: true,
    // By default a thread blocks between tasks, and would not notice a closed connection.
    atomics: 'disabled',
  };
  const getPool = once(() => new Piscina(options));
  return { run: (task) => getPool().run(task) };
}

/**
 * Wraps `exportedFunction(context, ...parameters)` of the module at `moduleUrl`, so that it does not
 * delay polls and alerts: it waits for those that are running, and then runs in a pool thread. Its
 * parameters, result and errors are copied, and its context has only `config`, `db` and `clock`.
 */
export function offloadToThread(moduleUrl, exportedFunction) {
  const exportName = exportedFunction.name;
  return async (context, ...parameters) => {
    const { threadPool, config, clock } = context;
    await yieldToUrgentJobs(context);
    const clockOffsetMs = clock.now() - Date.now();
    return threadPool.run({ moduleUrl, exportName, parameters, config, clockOffsetMs });
  };
}
