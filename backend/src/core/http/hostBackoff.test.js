import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { FAULTS } from '../../../../dev/simulator/faults.js';
import { createSimulatorFetcher } from '../../../../dev/simulator/transport.js';
import { setUpStubSite } from '../../../test/stubSite.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { computeBackoffMs } from './hostBackoff.js';

const context = await setUpTestContext();
const site = await setUpStubSite();
const fetcher = createSimulatorFetcher(context, site.transport);

/** Fetches each path in turn, and returns the status or the error code of each. */
async function fetchOutcomes(paths, options) {
  const outcomes = [];
  for (const path of paths) {
    const request = fetcher.fetchPage(new URL(path, 'https://shop.example').href, options);
    outcomes.push(await request.then((page) => page.status).catch((error) => error.code));
  }
  return outcomes;
}

describe('host back-off', () => {
  it('starts after the third failure in a row', async () => {
    site.router.get('/bad', FAULTS.unavailable);
    const outcomes = await fetchOutcomes(['/bad', '/bad', '/bad', '/other']);
    assert.deepEqual(outcomes, ['server_error', 'server_error', 'server_error', 'backing_off']);
  });

  it('forgets failures once the host answers', async () => {
    site.router.get('/bad', FAULTS.forbidden);
    const outcomes = await fetchOutcomes(['/bad', '/bad', '/other', '/bad', '/other']);
    assert.deepEqual(outcomes, ['blocked', 'blocked', 404, 'blocked', 404]);
  });

  it('starts at once after a challenge page, for that host only', async () => {
    site.router.get('/bad', FAULTS.challenge);
    const outcomes = await fetchOutcomes(['/bad', '/other', 'https://other.example/']);
    assert.deepEqual(outcomes, ['blocked', 'backing_off', 404]);
  });

  it('starts at once after a block page that the caller recognizes', async () => {
    const outcomes = await fetchOutcomes(['/bad', '/other'], { isBlockPage: () => true });
    assert.deepEqual(outcomes, ['blocked', 'backing_off']);
  });

  for (const retryAfter of ['900', 'Fri, 08 Jan 2027 03:15:00 GMT']) {
    it(`lasts as long as Retry-After: ${retryAfter}`, async () => {
      site.router.get('/bad', (request, response) =>
        response.set('Retry-After', retryAfter).sendStatus(503),
      );
      await fetchOutcomes(['/bad']);
      context.clock.advance({ minutes: 14 });
      assert.deepEqual(await fetchOutcomes(['/other']), ['backing_off']);
      context.clock.advance({ minutes: 1 });
      assert.deepEqual(await fetchOutcomes(['/other']), [404]);
    });
  }
});

describe('computeBackoffMs', () => {
  it('doubles from 2 minutes up to 30', () => {
    const minutes = [1, 2, 3, 4, 5, 5000].map((count) => computeBackoffMs(count, 0) / 60_000);
    assert.deepEqual(minutes, [2, 4, 8, 16, 30, 30]);
  });

  it('limits Retry-After to one day', () => {
    assert.equal(computeBackoffMs(1, Infinity), 86_400_000);
  });
});
