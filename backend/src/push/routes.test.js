import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import {
  AIRPODS_TITLE,
  createSubscriber,
  postDeal,
  runAlertJobs,
  runMatchingJobs,
  setUpFakePushSender,
} from '../../test/alerts.js';
import { createApiClient } from '../../test/api.js';
import { itRequiresUser } from '../../test/authentication.js';
import { createDeal } from '../../test/deals.js';
import { setUpTestContext } from '../../test/testContext.js';
import { createUser, signIn } from '../../test/users.js';

const context = await setUpTestContext();
const api = createApiClient(context);
const pushes = setUpFakePushSender(context);

let user;
beforeEach(async () => {
  user = await createSubscriber(context, { keywords: ['에어팟'], token: 'token-a' });
});

const registerToken = ({ headers }, pushInterestId) =>
  api.post('/devices').set(headers).send({ pushInterestId, platform: 'ios' });
const listPushedTokens = () => pushes.map(({ token }) => token).sort();

describe('device routes', () => {
  itRequiresUser(context, ['POST /devices', 'DELETE /devices/current']);
});

describe('POST /devices', () => {
  it("A5: replaces the install's earlier token", async () => {
    await registerToken(user, 'token-b').expect(204);
    await postDeal(context, { title: AIRPODS_TITLE });
    assert.deepEqual(listPushedTokens(), ['token-b']);
  });

  it('A5: takes the token from the user who was signed in before', async () => {
    await registerToken(await createUser(context), 'token-a').expect(204);
    await postDeal(context, { title: AIRPODS_TITLE });
    assert.deepEqual(pushes, []);
  });

  it("adds a device for each of a user's sessions", async () => {
    await registerToken(await signIn(context, user), 'token-b').expect(204);
    await postDeal(context, { title: AIRPODS_TITLE });
    assert.deepEqual(listPushedTokens(), ['token-a', 'token-b']);
  });

  it('gives a token one owner under simultaneous requests', async () => {
    const users = [user, user, await createUser(context), await createUser(context)];
    await Promise.all(users.map((each) => registerToken(each, 'token-a').expect(204)));
    assert.equal(await context.db.Device.count(), 1);
  });

  it('rejects a token that would change the APNs request path', async () => {
    await registerToken(user, '../1/apps/x').expect(400);
  });
});

describe('DELETE /devices/current', () => {
  it("unregisters only the calling session's device", async () => {
    await registerToken(await signIn(context, user), 'token-b');
    await createSubscriber(context, { keywords: ['에어팟'], token: 'token-c' });
    await api.delete('/devices/current').set(user.headers).expect(204);
    await postDeal(context, { title: AIRPODS_TITLE });
    assert.deepEqual(listPushedTokens(), ['token-b', 'token-c']);
  });
});

describe('a push that waits in the queue', () => {
  beforeEach(async () => {
    await createDeal(context, { postId: '7', title: AIRPODS_TITLE });
    await runMatchingJobs(context);
  });

  it("goes to the device's new token", async () => {
    await registerToken(user, 'token-b');
    await runAlertJobs(context);
    assert.deepEqual(listPushedTokens(), ['token-b']);
  });

  const cancellations = {
    'another user signs in on the device': async () =>
      registerToken(await createUser(context), 'token-a'),
    'the user signs out': () => api.post('/auth/logout').send({ refreshToken: user.refreshToken }),
    'the account is deleted': () => api.delete('/me').set(user.headers),
    'push is switched off': () =>
      api.patch('/alert-preferences').set(user.headers).send({ pushEnabled: false }),
    'the deal ends': () =>
      createDeal(context, { postId: '7', title: AIRPODS_TITLE, status: 'ended' }),
  };
  for (const [description, cancel] of Object.entries(cancellations)) {
    it(`is dropped when ${description}`, async () => {
      await cancel();
      await runAlertJobs(context);
      assert.deepEqual(pushes, []);
    });
  }
});
