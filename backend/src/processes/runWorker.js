import { once } from 'es-toolkit';
import { jobs } from '../collector/jobs.js';
import { workerConfigSchema } from '../config.js';
import { startJobRunner } from '../core/jobRunner.js';
import { registerDatabaseGauges } from '../metrics/databaseGauges.js';
import { runService } from './runService.js';

const REQUEST_GRACE_PERIOD_MS = 5000;
// A scrape must succeed while jobs hold every other connection, or the database does not answer.
const METRICS_POOL_CONFIG = { DATABASE_POOL_SIZE: 1, DATABASE_TIMEOUT_MS: 3000 };

async function startWorker(context) {
  const { db, fetcher, pushSender } = context;
  const metricsDb = db.openSeparatePool(METRICS_POOL_CONFIG);
  registerDatabaseGauges({ ...context, db: metricsDb }, jobs);
  const runner = await startJobRunner(context, jobs);
  const closeClients = once(() => Promise.all([fetcher.close(), pushSender.close()]));

  async function stop() {
    // A job that waits for a slow site or provider would otherwise outlast the shutdown timeout.
    const timer = setTimeout(closeClients, REQUEST_GRACE_PERIOD_MS);
    await runner.stop();
    clearTimeout(timer);
    await Promise.all([closeClients(), metricsDb.close()]);
  }

  return { stop };
}

/** Runs a worker. `buildContext(config)` returns a context with a `fetcher` and a `pushSender`. */
export function runWorker(buildContext) {
  return runService({
    name: 'worker',
    configSchema: workerConfigSchema,
    buildContext,
    start: startWorker,
  });
}
