import { pipeline, Readable } from 'node:stream';
import { setInterval } from 'node:timers/promises';
import { createGzip } from 'node:zlib';
import { noop } from 'es-toolkit';

const DRIP_INTERVAL_MS = 50;
const CHALLENGE_PAGE = `<!DOCTYPE html><html><head><title>Just a moment...</title></head>
<body><script>window._cf_chl_opt = { cType: 'managed' };</script></body></html>`;

function* generateEndlessBody() {
  const chunk = Buffer.alloc(64 * 1024, ' ');
  while (true) yield chunk;
}

/** Express handlers that answer as a broken or hostile server does. */
export const FAULTS = {
  unavailable: (request, response) => response.sendStatus(503),
  forbidden: (request, response) => response.sendStatus(403),
  'not-found': (request, response) => response.sendStatus(404),
  'rate-limited': (request, response) => response.set('Retry-After', '900').sendStatus(429),
  challenge: (request, response) => response.send(CHALLENGE_PAGE),
  'redirect-loop': (request, response) => response.redirect(request.originalUrl),
  'connection-reset': (request) => request.socket.destroy(),
  hang: noop,
  drip: (request, response) =>
    pipeline(Readable.from(setInterval(DRIP_INTERVAL_MS, ' ')), response, noop),
  'endless-body': (request, response) =>
    pipeline(Readable.from(generateEndlessBody()), response, noop),
  'compression-bomb': (request, response) => {
    response.set('Content-Encoding', 'gzip');
    pipeline(Readable.from(generateEndlessBody()), createGzip(), response, noop);
  },
};
