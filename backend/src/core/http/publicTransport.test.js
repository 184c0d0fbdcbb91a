import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { createSimulatorFetcher } from '../../../../dev/simulator/transport.js';
import { setUpStubSite } from '../../../test/stubSite.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { createPublicTransport, isPublicAddress } from './publicTransport.js';

const context = await setUpTestContext();
const site = await setUpStubSite();

// Every URL and every resolved address in these requests is the test's own server.
const publicTransport = createPublicTransport({
  async resolveHost(hostname) {
    assert.match(hostname, /\.example$/);
    return [{ address: '127.0.0.1', family: 4 }];
  },
});
after(() => publicTransport.close());

function send(origin) {
  const url = new URL(`${origin}:${site.port}/`);
  return publicTransport.send({ url, timeoutMs: 30_000, maxBytes: 1000 }, assert.fail);
}

describe('public transport', () => {
  const origins = [
    'http://shop.example',
    'https://shop.example',
    'http://127.0.0.1',
    'http://2130706433',
    'http://[::ffff:127.0.0.1]',
  ];
  for (const origin of origins) {
    it(`refuses ${origin} before connecting, since it is on loopback`, async () => {
      await assert.rejects(send(origin), { code: 'private_address' });
      assert.equal(site.connectionCount, 0);
    });
  }

  it('refuses a private address that a redirect leads to', async () => {
    const location = `http://internal.example:${site.port}/admin`;
    site.router.get('/item', (request, response) => response.redirect(location));
    const getTransport = ({ url }) =>
      url.hostname === 'shop.example' ? site.transport : publicTransport;
    const fetcher = createSimulatorFetcher(context, {
      send: (request, consume) => getTransport(request).send(request, consume),
    });

    await assert.rejects(fetcher.fetchPage('https://shop.example/item'), {
      code: 'private_address',
    });
    assert.deepEqual(site.requestedUrls, ['shop.example/robots.txt', 'shop.example/item']);
  });
});

describe('isPublicAddress', () => {
  it('is false for private, link-local, shared and reserved IPv4 ranges', () => {
    const addresses = [
      '10.0.0.1',
      '172.16.0.1',
      '192.168.0.1',
      '169.254.0.1',
      '100.64.0.1',
      '0.0.0.0',
      '224.0.0.1',
    ];
    assert.deepEqual(addresses.filter(isPublicAddress), []);
  });

  it('is false for local IPv6 ranges and those that embed an IPv4 address', () => {
    const addresses = [
      '::1',
      '::',
      'fe80::1',
      'fd00::1',
      '::ffff:a00:1',
      '::a00:1',
      '64:ff9b::a00:1',
      '2002:a00:1::',
    ];
    assert.deepEqual(addresses.filter(isPublicAddress), []);
  });

  it('is true for global unicast addresses', () => {
    assert.deepEqual(['211.1.2.3', '2400:1::1'].map(isPublicAddress), [true, true]);
  });
});
