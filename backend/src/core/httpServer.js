import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import { OperatorError } from './errors.js';

const SERVER_OPTIONS = {
  // Longer than a load balancer's usual 60 seconds, so that it never reuses a closing connection.
  keepAliveTimeout: 65_000,
  requestTimeout: 30_000,
};
const IDLE_CHECK_INTERVAL_MS = 100;

/** Serves `app`. `stop` refuses new connections and waits for requests in progress. */
export async function startHttpServer(app, { host, port }) {
  const server = createServer(SERVER_OPTIONS, app).listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new OperatorError(`Cannot listen on ${host}:${port}: ${error.code}`, { cause: error });
  }

  // `close` alone would leave open each keep-alive connection that is busy at that moment.
  async function stop() {
    server.prependListener('request', (request, response) => {
      response.setHeader('Connection', 'close');
    });
    const timer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    try {
      await promisify(server.close).call(server);
    } finally {
      clearInterval(timer);
    }
  }

  const actualPort = server.address().port;
  return { server, port: actualPort, origin: `http://${host}:${actualPort}`, stop };
}
