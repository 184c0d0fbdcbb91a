import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { noop } from 'es-toolkit';

const HOST = '127.0.0.1';
const POSTGRES_PORT = 5432;

function forward(link, source, destination) {
  source.on('data', (chunk) => {
    if (!link.silencedSockets.includes(source)) destination.write(chunk);
  });
  source.on('close', () => {
    if (!link.silencedSockets.includes(source)) destination.end();
  });
  source.on('error', noop);
}

/**
 * Starts a loopback proxy that can break the network path to `targetUrl`. Its `url` is the same
 * URL through the proxy.
 */
export async function startTcpProxy(targetUrl) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: url.port || POSTGRES_PORT, noDelay: true };
  const links = [];
  let breakNewLink = noop;

  const server = createServer({ noDelay: true }, (client) => {
    const link = { client, upstream: connect(target), silencedSockets: [] };
    forward(link, link.client, link.upstream);
    forward(link, link.upstream, link.client);
    links.push(link);
    breakNewLink(link);
  });
  await once(server.listen(0, HOST), 'listening');
  url.host = `${HOST}:${server.address().port}`;

  const closeLink = ({ client, upstream }) => [client, upstream].forEach((end) => end.destroy());
  const silenceLink = (link) => link.silencedSockets.push(link.client, link.upstream);

  /** Closes the open connections, and each new one until `restore`. */
  function dropConnections() {
    links.splice(0).forEach(closeLink);
    breakNewLink = closeLink;
  }

  /** Drops all traffic and tells neither side. Affected connections stay so after `restore`. */
  function blackHole() {
    links.forEach(silenceLink);
    breakNewLink = (link) => {
      silenceLink(link);
      link.upstream.destroy();
    };
  }

  /** On the open connections, delivers each request and drops its reply. */
  function dropReplies() {
    links.forEach((link) => link.silencedSockets.push(link.upstream));
  }

  /** Black-holes each new connection that sends `text`. Resolves when the first one does. */
  function blackHoleOnRequest(text) {
    return new Promise((resolve) => {
      breakNewLink = (link) =>
        link.client.on('data', (chunk) => {
          if (!chunk.includes(text)) return;
          silenceLink(link);
          resolve();
        });
    });
  }

  function restore() {
    breakNewLink = noop;
  }

  async function stop() {
    dropConnections();
    await once(server.close(), 'close');
  }

  return {
    url: url.href,
    port: Number(url.port),
    dropConnections,
    blackHole,
    blackHoleOnRequest,
    dropReplies,
    restore,
    stop,
  };
}
