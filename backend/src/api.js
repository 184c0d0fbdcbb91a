import closeWithGrace from 'close-with-grace';
import { createMailer } from './accounts/mailer.js';
import { createApp } from './app.js';
import { apiConfigSchema } from './config.js';
import { createContext } from './context.js';
import { parseConfig } from './core/config.js';
import { startHttpServer } from './core/httpServer.js';
import { assertMigrated } from './core/migrations.js';
import { runMain } from './core/runMain.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

await runMain(async () => {
  const config = parseConfig(apiConfigSchema, process.env);
  const context = createContext(config, { mailer: createMailer(config) });
  const { db, logger } = context;
  await assertMigrated(context);

  const server = await startHttpServer(createApp(context), {
    host: config.HOST,
    port: config.PORT,
  });
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err }) => {
    if (err) logger.fatal({ err }, 'API crashed');
    await server.stop();
    await db.close();
  });
  logger.info({ origin: server.origin }, 'API started');
});
