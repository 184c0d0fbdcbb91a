import assert from 'node:assert/strict';
import { describe, it, mock } from 'node:test';
import { cacheResults } from './cache.js';

const ONE_HOUR_MS = 3_600_000;

describe('cacheResults', () => {
  it('shares one load between calls with an equal argument', async () => {
    const load = mock.fn(async ({ page }) => page);
    const getPage = cacheResults(load, ONE_HOUR_MS);
    const pages = await Promise.all([{ page: 1 }, { page: 1 }, { page: 2 }].map(getPage));
    assert.deepEqual(pages, [1, 1, 2]);
    assert.equal(load.mock.callCount(), 2);
  });

  it('does not keep a failure', async () => {
    const load = mock.fn(async () => 'loaded');
    load.mock.mockImplementationOnce(() => Promise.reject(new Error('unavailable')));
    const getValue = cacheResults(load, ONE_HOUR_MS);
    await assert.rejects(getValue(), /unavailable/);
    assert.equal(await getValue(), 'loaded');
  });
});
