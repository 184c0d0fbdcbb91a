import cors from 'cors';
import express from 'express';
import { createMailer } from '../backend/src/accounts/mailer.js';
import { createApp } from '../backend/src/app.js';
import { BOARD_NAMES } from '../backend/src/boards/index.js';
import { pollSource } from '../backend/src/collector/boards/pollSource.js';
import { createContext } from '../backend/src/context.js';
import { createLogger } from '../backend/src/core/logger.js';
import { createDevConfig } from './config.js';
import { createControlPanelRouter } from './controlPanel/routes.js';
import { createPictureRouter } from './demo/pictures.js';
import { createFakePushSender } from './fakes/fakePushSender.js';
import { startSmtpInbox } from './fakes/smtpInbox.js';
import { startSimulator } from './simulator/createSimulator.js';
import { createSimulatorFetcher } from './simulator/transport.js';

/**
 * Connects the real API and collector to the simulator and the fakes. The caller migrates the
 * database, serves the API and runs the jobs.
 */
export async function startDevStack({ environment, clock, logDestination, onMessage, onPush }) {
  const simulator = await startSimulator({ clock });
  const inbox = await startSmtpInbox({ onMessage });
  const config = createDevConfig({ ...environment, SMTP_URL: inbox.url });
  const context = createContext(config, {
    clock,
    logger: createLogger(config, logDestination),
    mailer: createMailer(config),
    pushSender: createFakePushSender({ onPush }),
  });
  context.fetcher = createSimulatorFetcher(context, simulator.transport);

  function pollBoards(boards = BOARD_NAMES) {
    boards.forEach((board) => simulator.boards.fillEmptySections(board));
    return Promise.all(boards.map((board) => pollSource(context, board)));
  }

  async function stop() {
    await Promise.all([simulator.stop(), inbox.stop()]);
    await context.db.close();
  }

  return { context, simulator, inbox, pollBoards, stop };
}

/** Wraps the real API with what a browser on another port and the demo data need. */
export function createDevApp(stack, { hasControlPanel = true } = {}) {
  const app = express();
  app.use(cors({ exposedHeaders: ['Retry-After'] }));
  app.use(createPictureRouter());
  if (hasControlPanel) app.use('/dev', createControlPanelRouter(stack));
  app.use(createApp(stack.context));
  return app;
}
