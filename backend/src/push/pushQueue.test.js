import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildRetryJob } from './pushQueue.js';

const BATCH = { platform: 'android', deliveries: [], isDigest: false, totalDelayMs: 0 };

function listRetryDelaysInSeconds(batch, retryAfterMs) {
  const job = buildRetryJob(batch, retryAfterMs);
  return job ? [job.delayMs / 1000, ...listRetryDelaysInSeconds(job.payload, retryAfterMs)] : [];
}

describe('buildRetryJob', () => {
  it('backs off exponentially and gives up within an hour', (test) => {
    test.mock.method(Math, 'random', () => 0);
    assert.deepEqual(
      listRetryDelaysInSeconds(BATCH, 10_000),
      [10, 10, 20, 40, 80, 160, 320, 640, 1280],
    );
  });

  it("adds jitter on top of the provider's delay", (test) => {
    test.mock.method(Math, 'random', () => 0.25);
    assert.equal(buildRetryJob(BATCH, 60_000).delayMs, 63_000);
  });
});
