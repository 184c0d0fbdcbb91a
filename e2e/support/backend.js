import express from 'express';
import { startHttpServer } from '../../backend/src/core/httpServer.js';
import { migrateDatabase } from '../../backend/src/core/migrations.js';
import { runPendingJobs } from '../../backend/test/jobs.js';
import { resetDatabase } from '../../backend/test/resetDatabase.js';
import { createTemporaryDatabase } from '../../dev/databases.js';
import { createFakeClock } from '../../dev/fakes/fakeClock.js';
import { createDevApp, startDevStack } from '../../dev/stack.js';
import { createWebAppRouter } from './webApp.js';

/**
 * Serves the exported app and the real API on one origin, over a temporary database. Jobs run only
 * in `runJobs` and `poll`, and the clock moves only when a test moves it.
 */
export async function startBackend(webAppDirectory) {
  const database = await createTemporaryDatabase();
  const clock = createFakeClock(new Date());
  const environment = { DATABASE_URL: database.url, LOG_LEVEL: 'error' };
  const stack = await startDevStack({ environment, clock });
  const { context, simulator, inbox } = stack;
  await migrateDatabase(context);

  const app = express().use(createWebAppRouter(webAppDirectory), createDevApp(stack));
  const httpServer = await startHttpServer(app, { host: '127.0.0.1', port: 0 });

  const runJobs = () => runPendingJobs(context);

  async function poll(...boards) {
    await stack.pollBoards(boards);
    await runJobs();
  }

  async function reset() {
    clock.set(new Date());
    simulator.reset();
    inbox.messages.length = 0;
    context.pushSender.reset();
    await resetDatabase(context);
  }

  async function stop() {
    httpServer.server.closeAllConnections();
    await httpServer.stop();
    await stack.stop();
    await database.drop();
  }

  return {
    origin: httpServer.origin,
    context,
    clock,
    simulator,
    inbox,
    runJobs,
    poll,
    reset,
    stop,
  };
}
