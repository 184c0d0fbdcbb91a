import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createDevConfig } from '../../../dev/config.js';
import { createApiClient } from '../../test/api.js';
import { setUpInbox } from '../../test/mail.js';
import { setUpTestContext } from '../../test/testContext.js';
import { buildAuthHeaders } from '../../test/users.js';
import { createLogger } from '../core/logger.js';

const context = await setUpTestContext();
const { inbox } = await setUpInbox(context);

const EMAIL = 'mina@example.com';

function createLoggingClient(services = {}) {
  const lines = [];
  const logger = createLogger({ LOG_LEVEL: 'debug' }, { write: (line) => lines.push(line) });
  return {
    api: createApiClient({ ...context, ...services, logger }),
    getLog: () => lines.join(''),
  };
}

describe('AUTH_SECRET', () => {
  const parseWithSecret = (secret) =>
    createDevConfig({ DATABASE_URL: context.config.DATABASE_URL, AUTH_SECRET: secret });

  it('has no default', () => {
    assert.throws(() => parseWithSecret(undefined), /AUTH_SECRET: is required/);
  });

  it('must be long', () => {
    assert.throws(() => parseWithSecret('secret'), /AUTH_SECRET: expected 32 or more/);
  });
});

describe('the log', () => {
  it('holds no address, code, password or token', async () => {
    const { api, getLog } = createLoggingClient();
    await api.post('/auth/otp/request').send({ email: EMAIL });
    const credentials = { email: EMAIL, code: inbox.findLatestCode(EMAIL), password: 'passphrase' };
    const { body } = await api.post('/auth/password/reset').send(credentials).expect(200);
    await api.get('/me').set(buildAuthHeaders(body.accessToken));
    await api.post('/auth/refresh').send({ refreshToken: body.refreshToken });

    assert.match(getLog(), /\/auth\/password\/reset/);
    for (const secret of [...Object.values(credentials), body.accessToken, body.refreshToken]) {
      assert.doesNotMatch(getLog(), new RegExp(`(?<!\\d)${secret}(?!\\d)`));
    }
  });

  it('omits an SMTP reply that quotes the address', async () => {
    const mailer = { send: () => Promise.reject(new Error(`550 No such user: ${EMAIL}`)) };
    const { api, getLog } = createLoggingClient({ mailer });
    await api.post('/auth/otp/request').send({ email: EMAIL }).expect(503);

    assert.match(getLog(), /sending mail failed/);
    assert.doesNotMatch(getLog(), /mina@example/);
  });
});
