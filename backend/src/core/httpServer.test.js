import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, it } from 'node:test';
import { noop } from 'es-toolkit';
import { startHttpServer } from './httpServer.js';

const HOST = '127.0.0.1';

describe('startHttpServer', () => {
  it('answers a request in progress before it stops', async () => {
    const { server, origin, stop } = await startHttpServer(noop, { host: HOST, port: 0 });
    const request = fetch(origin);
    const [, serverResponse] = await once(server, 'request');

    const stopping = stop();
    serverResponse.end('answered');
    assert.equal(await (await request).text(), 'answered');
    await stopping;
  });

  it('names a port that is in use', async (test) => {
    const { port, stop } = await startHttpServer(noop, { host: HOST, port: 0 });
    test.after(stop);
    await assert.rejects(startHttpServer(noop, { host: HOST, port }), {
      message: `Cannot listen on 127.0.0.1:${port}: EADDRINUSE`,
    });
  });
});
