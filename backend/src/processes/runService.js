import closeWithGrace from 'close-with-grace';
import { collectDefaultMetrics } from 'prom-client';
import { parseConfig } from '../core/config.js';
import { assertMigrated } from '../core/migrations.js';
import { runMain } from '../core/runMain.js';
import { startMetricsServer } from '../metrics/metricsServer.js';

const SHUTDOWN_TIMEOUT_MS = 30_000;

/**
 * Runs a service until the process is signalled or crashes. `start(context)` resolves with
 * `{ stop, origin? }`.
 */
export function runService({ name, configSchema, buildContext, start }) {
  return runMain(async () => {
    const context = buildContext(parseConfig(configSchema, process.env));
    const { db, logger, metrics } = context;
    await assertMigrated(context);

    collectDefaultMetrics({ register: metrics.registry });
    const metricsServer = await startMetricsServer(context);
    const service = await start(context);

    closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
      if (err) logger.fatal({ err }, `${name} crashed`);
      else logger.info({ signal }, `${name} stopping`);
      await service.stop();
      await metricsServer.stop();
      await db.close();
    });
    logger.info({ origin: service.origin, metricsOrigin: metricsServer.origin }, `${name} started`);
  });
}
