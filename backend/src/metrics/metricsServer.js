import { range } from 'es-toolkit';
import express from 'express';
import { startHttpServer } from '../core/httpServer.js';

const CANDIDATE_PORT_COUNT = 16;
const PORT_LIMIT = 2 ** 16;

function createMetricsApp({ registry }) {
  return express().get('/metrics', async (request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
}

/**
 * Serves `/metrics` on the first free port from METRICS_PORT upward, and failing that on any free
 * port, so that processes on one host can share one configuration.
 */
export async function startMetricsServer({ config, metrics }) {
  const { METRICS_HOST: host, METRICS_PORT: firstPort } = config;
  const app = createMetricsApp(metrics);
  for (const port of range(firstPort, Math.min(firstPort + CANDIDATE_PORT_COUNT, PORT_LIMIT))) {
    try {
      return await startHttpServer(app, { host, port });
    } catch (error) {
      if (error.cause?.code !== 'EADDRINUSE') throw error;
    }
  }
  return startHttpServer(app, { host, port: 0 });
}
