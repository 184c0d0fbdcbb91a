import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { omit } from 'es-toolkit';
import { startPushProviders } from '../../../dev/fakes/pushProviders/startPushProviders.js';
import { systemClock } from '../core/clock.js';
import { createLogger } from '../core/logger.js';
import { createPushSender } from './pushSender.js';

const MESSAGE = {
  title: '에어팟',
  body: '259,000원',
  url: '/alerts',
  collapseId: 'alert-1',
  ttlSeconds: 60,
};

const providers = await startPushProviders();
const { environment, endpoints } = providers;
after(() => providers.stop());

function createSender(variables) {
  const config = { LOG_LEVEL: 'silent', PUSH_TIMEOUT_MS: 10_000, ...variables };
  return createPushSender({ config, clock: systemClock, logger: createLogger(config) }, endpoints);
}

describe('createPushSender', () => {
  for (const platform of ['ios', 'android']) {
    it(`cuts a long text to fit the ${platform} payload limit`, async (test) => {
      const sender = createSender(environment);
      test.after(sender.close);
      const text = '🔥'.repeat(5000);

      const result = await sender.send(
        { platform, token: platform },
        { ...MESSAGE, title: text, body: text },
      );
      assert.deepEqual(result, { outcome: 'sent' });
      const push = providers.listPushes().find(({ token }) => token === platform);
      assert.equal(push.title, `${'🔥'.repeat(79)}…`);
    });

    it(`sends nothing to ${platform} without credentials`, async () => {
      const result = await createSender({}).send({ platform, token: 'a1' }, MESSAGE);
      assert.deepEqual(result, { outcome: 'unconfigured' });
    });
  }

  it('names the missing APNs variables', () => {
    assert.throws(() => createSender(omit(environment, ['APNS_TEAM_ID'])), {
      message: 'APNs is partly configured. Also set: APNS_TEAM_ID',
    });
  });

  it('names a key file that cannot be read', () => {
    assert.throws(() => createSender({ ...environment, APNS_KEY_FILE: 'missing.p8' }), {
      message: 'APNS_KEY_FILE=missing.p8 cannot be read (ENOENT)',
    });
  });

  it('names a credential file of the wrong kind', () => {
    assert.throws(
      () => createSender({ FCM_SERVICE_ACCOUNT_FILE: environment.APNS_KEY_FILE }),
      /FCM_SERVICE_ACCOUNT_FILE=.* is not a service account key/,
    );
  });
});
