import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createApiClient } from '../../test/api.js';
import { withLockHeld } from '../../test/locks.js';
import { createProxiedContext } from '../../test/proxiedContext.js';
import { setUpTestContext } from '../../test/testContext.js';
import { isDatabaseUnavailable } from './database.js';
import { lockCatalog } from './locks.js';

const context = await setUpTestContext();

async function connectThroughProxy(test, timeoutMs = 3000) {
  const connection = await createProxiedContext(context, { DATABASE_TIMEOUT_MS: timeoutMs });
  test.after(connection.close);
  return { ...connection, api: createApiClient(connection.proxiedContext) };
}

describe('a request', () => {
  it('gets 503 when its statement exceeds the timeout', async (test) => {
    const { api } = await connectThroughProxy(test);
    await withLockHeld(context, 'LOCK sources', () => api.get('/sources').expect(503));
  });

  it('gets 503 when its connection closes during a query', async (test) => {
    const { api, proxy } = await connectThroughProxy(test, 0);
    await withLockHeld(context, 'LOCK sources', (waitForBlockedSession) =>
      Promise.all([
        api.get('/sources').expect(503),
        waitForBlockedSession().then(proxy.dropConnections),
      ]),
    );
  });

  it('does not reuse a connection on which the rate limiter got no reply', async (test) => {
    const { api, proxy } = await connectThroughProxy(test);
    await api.post('/auth/login').expect(400);
    proxy.dropReplies();
    await api.post('/auth/login').expect(503);
    await api.post('/auth/login').expect(400);
  });
});

describe('a transaction on a black-holed connection', () => {
  it('loses its locks', async (test) => {
    const { proxiedContext, proxy } = await connectThroughProxy(test);
    const attempt = proxiedContext.db.runTransaction(async (transaction) => {
      await lockCatalog(proxiedContext, transaction);
      proxy.blackHole();
      await lockCatalog(context);
      proxy.dropConnections();
      throw new Error('the lock was released');
    });
    await assert.rejects(attempt, /the lock was released/);
  });
});

describe('isDatabaseUnavailable', () => {
  it('is false for a defective query', async () => {
    await assert.rejects(
      context.db.select('SELECT 1 / 0'),
      (error) => !isDatabaseUnavailable(error),
    );
  });
});
