import { mapValues } from 'es-toolkit';
import express from 'express';
import { startHttpServer } from '../../backend/src/core/httpServer.js';
import { createBoardSimulator } from './boards/createBoardSimulator.js';
import { createMallSimulator } from './malls/createMallSimulator.js';
import { createOfferSimulator } from './offers/createOfferSimulator.js';
import { createSimulatorTransport } from './transport.js';

const MAX_LOGGED_REQUEST_COUNT = 1000;

/** Each factory returns `{ router, reset, ...controls }`. Its router passes on other hosts. */
const SITE_FACTORIES = {
  boards: createBoardSimulator,
  malls: createMallSimulator,
  offers: createOfferSimulator,
};

/** Creates an Express app that answers for real host names, chosen by the Host header. */
export function createSimulator({ clock }) {
  const sites = mapValues(SITE_FACTORIES, (createSite) => createSite({ clock }));
  const requests = [];
  const app = express();

  app.use((request, response, next) => {
    const { hostname, originalUrl: path, headers } = request;
    requests.push({ hostname, path, headers });
    if (requests.length > MAX_LOGGED_REQUEST_COUNT) requests.shift();
    next();
  });
  app.use(Object.values(sites).map((site) => site.router));

  function reset() {
    requests.length = 0;
    Object.values(sites).forEach((site) => site.reset());
  }

  return { ...sites, app, requests, reset };
}

/** Serves a new simulator on loopback, and adds its `origin`, a `transport` to it and `stop`. */
export async function startSimulator({ clock, port = 0 }) {
  const simulator = createSimulator({ clock });
  const httpServer = await startHttpServer(simulator.app, { host: '127.0.0.1', port });
  const transport = createSimulatorTransport(httpServer.origin);

  async function stop() {
    await transport.close();
    httpServer.server.closeAllConnections();
    await httpServer.stop();
  }

  return { ...simulator, origin: httpServer.origin, transport, stop };
}
