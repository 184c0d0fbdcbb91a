import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';
import { FAULTS } from '../../../../dev/simulator/faults.js';
import { setUpStubSite } from '../../../test/stubSite.js';

const site = await setUpStubSite();

function send(handler, { consume = (response) => text(response.body), ...limits } = {}) {
  site.router.get('/', handler);
  const url = new URL('https://shop.example/');
  return site.transport.send({ url, timeoutMs: 30_000, maxBytes: 1_000_000, ...limits }, consume);
}

describe('transport', () => {
  it('decompresses the body', async () => {
    const handler = (request, response) =>
      response.set('Content-Encoding', 'gzip').send(gzipSync('핫딜'));
    assert.equal(await send(handler), '핫딜');
  });

  it('reports the charset of the Content-Type header', async () => {
    const handler = (request, response) => response.type('text/html; charset=euc-kr').end();
    assert.equal(await send(handler, { consume: (response) => response.charset }), 'euc-kr');
  });

  for (const fault of ['hang', 'drip']) {
    it(`times out on fault=${fault}`, async () => {
      await assert.rejects(send(FAULTS[fault], { timeoutMs: 300 }), { code: 'timeout' });
    });
  }

  for (const fault of ['endless-body', 'compression-bomb']) {
    it(`stops at maxBytes on fault=${fault}`, async () => {
      await assert.rejects(send(FAULTS[fault]), { code: 'too_large' });
    });
  }

  it('reports a reset connection', async () => {
    await assert.rejects(send(FAULTS['connection-reset']), { code: 'network' });
  });

  it('reports a body that ends before its Content-Length', async () => {
    const handler = (request, response) =>
      response.set('Content-Length', '100').write('(19,9', () => request.socket.end());
    await assert.rejects(send(handler), { code: 'network' });
  });

  it('closes the connection when the body is left unread', async () => {
    let closed;
    const handler = (request, response) => {
      closed = once(response, 'close');
      response.write(' ');
    };
    assert.equal(await send(handler, { consume: (response) => response.status }), 200);
    await closed;
  });
});
