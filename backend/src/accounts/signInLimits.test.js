import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createApiClient } from '../../test/api.js';
import { setUpInbox } from '../../test/mail.js';
import { advanceRateLimits, countConcurrentStatuses } from '../../test/rateLimits.js';
import { setUpTestContext } from '../../test/testContext.js';

const context = await setUpTestContext();
const { requestCode } = await setUpInbox(context);
const api = createApiClient(context);

const EMAIL = 'mina@example.com';

const sendCodeRequest = (client, email = EMAIL) => client.post('/auth/otp/request').send({ email });
const guessPassword = (client, email = EMAIL) =>
  client.post('/auth/login').send({ email, password: 'a wrong guess' });

function createClientWithConfig(overrides) {
  return createApiClient({ ...context, config: { ...context.config, ...overrides } });
}

async function requestCodes(codeCount, intervalSeconds) {
  for (let index = 0; index < codeCount; index += 1) {
    await requestCode(EMAIL);
    await advanceRateLimits(context, intervalSeconds);
  }
}

describe('limits per address', () => {
  it('send one code among simultaneous requests to separate API instances', async () => {
    const statuses = await countConcurrentStatuses(4, () =>
      sendCodeRequest(createApiClient(context)),
    );
    assert.deepEqual(statuses, { 200: 1, 429: 3 });
  });

  it('treat every spelling of an address as one', async () => {
    await requestCode(EMAIL);
    await sendCodeRequest(api, ' MINA@example.com').expect(429);
  });

  it('allow five codes an hour', async () => {
    await requestCodes(5, 30);
    await sendCodeRequest(api).expect(429);
  });

  it('allow fifteen codes a day', async () => {
    await requestCodes(15, 3600);
    await sendCodeRequest(api).expect(429);
  });

  it('allow a new code right after a sign-in', async () => {
    await api.post('/auth/otp/verify').send({ email: EMAIL, code: await requestCode(EMAIL) });
    await sendCodeRequest(api).expect(200);
  });

  it('allow ten password attempts', async () => {
    const statuses = await countConcurrentStatuses(12, () => guessPassword(api));
    assert.deepEqual(statuses, { 400: 10, 429: 2 });
  });

  it('leave sign-in by code open when password attempts are used up', async () => {
    await countConcurrentStatuses(11, () => guessPassword(api));
    const code = await requestCode(EMAIL);
    await api.post('/auth/otp/verify').send({ email: EMAIL, code }).expect(200);
  });
});

describe('limits per client', () => {
  const sendForwarded = (client, email, forwardedFor) =>
    sendCodeRequest(client, email).set('X-Forwarded-For', forwardedFor);

  it('count sign-in attempts across addresses', async () => {
    const client = createClientWithConfig({ SIGN_IN_ATTEMPTS_PER_CLIENT_PER_HOUR: 1 });
    await guessPassword(client, 'a@example.com').expect(400);
    await guessPassword(client, 'b@example.com').expect(429);
  });

  it('ignore X-Forwarded-For without a trusted proxy', async () => {
    const client = createClientWithConfig({ CODE_REQUESTS_PER_CLIENT_PER_HOUR: 1 });
    await sendForwarded(client, 'a@example.com', '203.0.113.1').expect(200);
    await sendForwarded(client, 'b@example.com', '203.0.113.2').expect(429);
  });

  describe('behind a proxy', () => {
    const client = createClientWithConfig({
      CODE_REQUESTS_PER_CLIENT_PER_HOUR: 1,
      TRUSTED_PROXY_COUNT: 1,
    });

    it('tell clients apart', async () => {
      await sendForwarded(client, 'a@example.com', '203.0.113.1').expect(200);
      await sendForwarded(client, 'b@example.com', '203.0.113.2').expect(200);
    });

    it('ignore addresses that the client put in the header itself', async () => {
      await sendForwarded(client, 'a@example.com', '198.51.100.1, 203.0.113.1').expect(200);
      await sendForwarded(client, 'b@example.com', '198.51.100.2, 203.0.113.1').expect(429);
    });
  });
});
