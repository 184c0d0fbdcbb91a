import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { describe, it } from 'node:test';
import { FAULTS } from '../../../../dev/simulator/faults.js';
import {
  createSimulatorFetcher,
  createSimulatorTransport,
} from '../../../../dev/simulator/transport.js';
import { setUpStubSite } from '../../../test/stubSite.js';
import { setUpTestContext } from '../../../test/testContext.js';

const context = await setUpTestContext();
const site = await setUpStubSite();
const fetcher = createSimulatorFetcher(context, site.transport);

const ITEM_URL = 'https://shop.example/item';

const serveText = (path, body) => site.router.get(path, (request, response) => response.send(body));
const serveRedirect = (path, location) =>
  site.router.get(path, (request, response) => response.redirect(location));

describe('fetchPage', () => {
  it('names the crawler and its contact address in the User-Agent', async () => {
    site.router.get('/item', (request, response) => response.send(request.get('User-Agent')));
    const { body } = await fetcher.fetchPage(ITEM_URL);
    assert.equal(body.toString(), 'SalgakBot/1.0 (+crawler@salgak.example)');
  });

  it('resolves with a 404 page', async () => {
    assert.equal((await fetcher.fetchPage(ITEM_URL)).status, 404);
  });

  it('follows a redirect and reports the final URL', async () => {
    serveRedirect('/item', '/new');
    assert.equal((await fetcher.fetchPage(ITEM_URL)).url, 'https://shop.example/new');
  });

  it('gives up on endless redirects', async () => {
    site.router.get('/item', FAULTS['redirect-loop']);
    await assert.rejects(fetcher.fetchPage(ITEM_URL), { code: 'too_many_redirects' });
  });

  for (const url of ['ftp://shop.example/', 'https://user:secret@shop.example/', 'not a url']) {
    it(`refuses ${url} without a request`, async () => {
      await assert.rejects(fetcher.fetchPage(url), { code: 'invalid_url' });
      assert.deepEqual(site.requestedUrls, []);
    });
  }

  it('refuses a redirect to another scheme', async () => {
    serveRedirect('/item', 'shopapp://item/1');
    await assert.rejects(fetcher.fetchPage(ITEM_URL), { code: 'invalid_url' });
  });

  it('answers a 304 to a conditional request with the stored body', async () => {
    const statuses = [];
    site.router.get('/item', (request, response) =>
      statuses.push(response.send('핫딜').statusCode),
    );
    await fetcher.fetchPage(ITEM_URL, { isConditional: true });
    const { status, body } = await fetcher.fetchPage(ITEM_URL, { isConditional: true });

    assert.deepEqual(statuses, [200, 304]);
    assert.deepEqual([status, body.toString()], [200, '핫딜']);
  });
});

describe('robots.txt', () => {
  it('prevents a request to a disallowed path', async () => {
    serveText('/robots.txt', 'User-agent: SalgakBot\nDisallow: /item');
    await assert.rejects(fetcher.fetchPage(ITEM_URL), { code: 'disallowed' });
    assert.deepEqual(site.requestedUrls, ['shop.example/robots.txt']);
  });

  it('applies to the target of a redirect', async () => {
    serveText('/robots.txt', 'User-agent: *\nDisallow: /private');
    serveRedirect('/item', 'https://other.example/private');
    await assert.rejects(fetcher.fetchPage(ITEM_URL), { code: 'disallowed' });
  });

  it('is fetched once a day', async () => {
    for (let count = 0; count < 3; count += 1) {
      await fetcher.fetchPage(ITEM_URL);
      context.clock.advance({ hours: 12 });
    }
    assert.equal(site.requestedUrls.filter((url) => url.endsWith('robots.txt')).length, 2);
  });

  it('has no rules when it answers a plain 403', async () => {
    site.router.get('/robots.txt', FAULTS.forbidden);
    serveText('/item', '핫딜');
    assert.equal((await fetcher.fetchPage(ITEM_URL)).status, 200);
  });

  for (const fault of ['unavailable', 'challenge']) {
    it(`prevents all requests while it answers with fault=${fault}`, async () => {
      site.router.get('/robots.txt', FAULTS[fault]);
      await assert.rejects(fetcher.fetchPage(ITEM_URL), { name: 'FetchError' });
      assert.deepEqual(site.requestedUrls, ['shop.example/robots.txt']);
    });
  }
});

describe('fetchStream', () => {
  it('streams a body that is over the limit of a page', async () => {
    serveText('/item', Buffer.alloc(9_000_000, 'a'));
    assert.equal((await fetcher.fetchStream(ITEM_URL, ({ body }) => text(body))).length, 9_000_000);
  });

  it('does not pass on a server error', async () => {
    site.router.get('/item', FAULTS.unavailable);
    await assert.rejects(fetcher.fetchStream(ITEM_URL, assert.fail), { code: 'server_error' });
  });

  it('rethrows an error of the consumer unchanged', async () => {
    serveText('/item', '핫딜');
    const consume = () => Promise.reject(new RangeError('bad row'));
    await assert.rejects(fetcher.fetchStream(ITEM_URL, consume), RangeError);
  });
});

describe('resolveShortLink', () => {
  const resolve = (url) => fetcher.resolveShortLink(url, (link) => link.includes('short.example'));

  it('stops at the first URL that is not a short link, without requesting it', async () => {
    serveRedirect('/a', '/b');
    serveRedirect('/b', ITEM_URL);
    assert.equal(await resolve('https://short.example/a'), ITEM_URL);
    assert.deepEqual(site.requestedUrls, [
      'short.example/robots.txt',
      'short.example/a',
      'short.example/b',
    ]);
  });

  it('resolves with null if the short link does not redirect', async () => {
    assert.equal(await resolve('https://short.example/expired'), null);
  });
});

describe('close', () => {
  it('aborts a request without counting a failure of its host', async () => {
    const transport = createSimulatorTransport(`http://127.0.0.1:${site.port}`);
    const closingFetcher = createSimulatorFetcher(context, transport);
    site.router.get('/item', () => closingFetcher.close());
    await assert.rejects(closingFetcher.fetchPage(ITEM_URL), { name: 'AbortError' });
    assert.equal((await context.db.Host.findByPk('shop.example')).consecutiveFailures, 0);
  });
});
