import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setUpTestContext } from '../../test/testContext.js';
import { createRateLimiter, getClientKey } from './rateLimiter.js';

const context = await setUpTestContext();

describe('createRateLimiter', () => {
  const limiter = createRateLimiter(context, { name: 'test', limit: 1, windowSeconds: 7200 });

  it('says how long to wait', async () => {
    await limiter.consume('key');
    await assert.rejects(limiter.consume('key'), {
      status: 429,
      message: '요청이 너무 많아요. 2시간 뒤에 다시 시도해 주세요.',
    });
  });

  it('stores a hash in place of the key', async () => {
    await limiter.consume('mina@example.com');
    assert.match((await context.db.RateLimit.findOne()).key, /^test:[\w-]{43}$/);
  });
});

describe('getClientKey', () => {
  const cases = [
    ['203.0.113.7', '203.0.113.7'],
    ['::ffff:203.0.113.7', '203.0.113.7'],
    ['not an address', 'unknown'],
    [undefined, 'unknown'],
  ];
  for (const [ip, expected] of cases) {
    it(`maps ${ip} to ${expected}`, () => {
      assert.equal(getClientKey({ ip }), expected);
    });
  }

  it('gives one key to an IPv6 /64 network', () => {
    const key = getClientKey({ ip: '2001:db8:0:1::1' });
    assert.equal(getClientKey({ ip: '2001:db8:0:1:ffff::2' }), key);
    assert.notEqual(getClientKey({ ip: '2001:db8:0:2::1' }), key);
  });
});
