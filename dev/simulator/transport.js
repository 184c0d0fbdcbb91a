import { Agent, buildConnector } from 'undici';
import { createFetcher } from '../../backend/src/core/http/fetcher.js';
import { createTransport } from '../../backend/src/core/http/transport.js';

/** Creates a transport that connects to `origin` whatever the URL, and keeps the Host header. */
export function createSimulatorTransport(origin) {
  const { protocol, hostname, port } = new URL(origin);
  const openSocket = buildConnector({});
  const connect = (options, callback) => openSocket({ protocol, hostname, port }, callback);
  return createTransport(new Agent({ connect }));
}

/** Creates the production fetcher on a simulator's transport, with no delay between requests. */
export function createSimulatorFetcher(context, transport, overrides = {}) {
  return createFetcher(context, transport, { minIntervalMs: 0, maxIntervalMs: 0, ...overrides });
}
