import { after, beforeEach } from 'node:test';
import express, { Router } from 'express';
import { createSimulatorTransport } from '../../dev/simulator/transport.js';
import { startHttpServer } from '../src/core/httpServer.js';

/**
 * Starts a loopback server whose routes each test adds to `site.router`, with a `transport` that
 * sends every host name to it. Call it once, at the top level.
 */
export async function setUpStubSite() {
  const site = {};
  const app = express().use((request, response, next) => {
    site.requestedUrls.push(request.hostname + request.originalUrl);
    site.router(request, response, next);
  });
  const { server, origin, port, stop } = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  const transport = createSimulatorTransport(origin);
  server.on('connection', () => (site.connectionCount += 1));

  beforeEach(() => {
    Object.assign(site, { router: Router(), requestedUrls: [], connectionCount: 0 });
  });
  after(async () => {
    await transport.close();
    server.closeAllConnections();
    await stop();
  });
  return Object.assign(site, { port, transport });
}
