import closeWithGrace from 'close-with-grace';
import { jobs } from './collector/jobs.js';
import { workerConfigSchema } from './config.js';
import { createContext } from './context.js';
import { parseConfig } from './core/config.js';
import { createFetcher } from './core/http/fetcher.js';
import { createPublicTransport } from './core/http/publicTransport.js';
import { startJobRunner } from './core/jobRunner.js';
import { assertMigrated } from './core/migrations.js';
import { runMain } from './core/runMain.js';
import { getProviderEndpoints } from './push/providerEndpoints.js';
import { createPushSender } from './push/pushSender.js';

const SHUTDOWN_TIMEOUT_MS = 30_000;

await runMain(async () => {
  const config = parseConfig(workerConfigSchema, process.env);
  const context = createContext(config);
  const transport = createPublicTransport();
  context.fetcher = createFetcher(context, transport);
  context.pushSender = createPushSender(context, getProviderEndpoints(config));
  const { db, logger } = context;
  await assertMigrated(context);

  const runner = await startJobRunner(context, jobs);
  const shutdown = closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err }) => {
    if (err) logger.fatal({ err }, 'worker crashed');
    await runner.stop();
    await transport.close();
    await context.pushSender.close();
    await db.close();
  });
  logger.info('worker started');

  await runner.stopped;
  shutdown.close();
});
