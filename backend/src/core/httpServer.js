import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import { OperatorError } from './errors.js';

/** Serves `app`. `stop` refuses new connections and waits for requests in progress. */
export async function startHttpServer(app, { host, port }) {
  const server = createServer(app).listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new OperatorError(`Cannot listen on ${host}:${port}: ${error.code}`, { cause: error });
  }

  async function stop() {
    // Without this, a busy keep-alive connection would hold the server open indefinitely.
    server.prependListener('request', (request, response) => {
      response.setHeader('Connection', 'close');
    });
    await promisify(server.close).call(server);
  }

  const actualPort = server.address().port;
  return { server, port: actualPort, origin: `http://${host}:${actualPort}`, stop };
}
