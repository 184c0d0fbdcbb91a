import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { omit } from 'es-toolkit';
import {
  AIRPODS_TITLE,
  createSubscriber,
  postDeal,
  setUpFakePushSender,
} from '../../test/alerts.js';
import { createApiClient } from '../../test/api.js';
import { itRequiresUser } from '../../test/authentication.js';
import { setUpTestContext } from '../../test/testContext.js';
import { createUser, signIn } from '../../test/users.js';
import { deleteExpiredAlerts } from './history.js';

const context = await setUpTestContext();
const api = createApiClient(context);
setUpFakePushSender(context);

let user;
beforeEach(async () => {
  user = await createSubscriber(context, { keywords: ['에어팟'] });
});

async function getHistory(query = {}, owner = user) {
  const { headers } = await signIn(context, owner);
  const { body } = await api.get('/alerts').query(query).set(headers).expect(200);
  return body;
}

const getPreferences = (owner = user) => api.get('/alert-preferences').set(owner.headers);
const patchPreferences = (body) => api.patch('/alert-preferences').set(user.headers).send(body);

describe('alert routes', () => {
  itRequiresUser(context, ['GET /alerts', 'GET /alert-preferences', 'PATCH /alert-preferences']);
});

describe('GET /alerts', () => {
  it('describes an alert and links its deal', async () => {
    const deal = await postDeal(context, { title: AIRPODS_TITLE });
    const { items } = await getHistory();
    assert.deepEqual(omit(items[0], ['id']), {
      kind: 'keyword',
      refId: deal.id,
      url: `/deals/${deal.id}`,
      title: '애플 에어팟 프로 2세대',
      summary: '259,000원 · 무료배송 · 11번가',
      reason: '키워드 ‘에어팟’',
      imageUrl: null,
      category: deal.category,
      dealStatus: 'active',
      deferred: false,
      sentAt: '2027-01-08T03:00:00.000Z',
    });
  });

  it('A7: keeps the row of a deleted deal, without a link', async () => {
    await postDeal(context, { postId: '7', title: AIRPODS_TITLE });
    await postDeal(context, { postId: '7', title: AIRPODS_TITLE, status: 'deleted' });
    const { items } = await getHistory();
    assert.deepEqual(
      items.map(({ title, url }) => [title, url]),
      [['애플 에어팟 프로 2세대', null]],
    );
  });

  it('lists the newest first', async () => {
    await postDeal(context, { title: '에어팟 프로' });
    context.clock.advance({ minutes: 1 });
    await postDeal(context, { title: '에어팟 맥스' });
    const { items } = await getHistory();
    assert.deepEqual(
      items.map(({ title }) => title),
      ['에어팟 맥스', '에어팟 프로'],
    );
  });

  it('pages through alerts of the same instant without a repeat or a gap', async () => {
    const titles = ['에어팟 맥스', '에어팟 케이스', '에어팟 프로'];
    for (const title of titles) await postDeal(context, { title });

    const firstPage = await getHistory({ limit: 2 });
    const lastPage = await getHistory({ limit: 2, cursor: firstPage.nextCursor });
    const items = [...firstPage.items, ...lastPage.items];
    assert.deepEqual(items.map(({ title }) => title).sort(), titles);
    assert.equal(lastPage.nextCursor, null);
  });

  it('omits alerts older than 30 days', async () => {
    await postDeal(context, { title: AIRPODS_TITLE });
    context.clock.advance({ days: 30, seconds: 1 });
    assert.deepEqual((await getHistory()).items, []);
  });

  it("omits another user's alerts", async () => {
    await postDeal(context, { title: AIRPODS_TITLE });
    assert.deepEqual((await getHistory({}, await createUser(context))).items, []);
  });

  it('rejects a malformed cursor', async () => {
    await api.get('/alerts?cursor=abc').set(user.headers).expect(400);
  });
});

describe('deleteExpiredAlerts', () => {
  it('deletes only alerts older than 30 days', async () => {
    await postDeal(context, { title: '에어팟 프로' });
    context.clock.advance({ seconds: 1 });
    await postDeal(context, { title: '에어팟 맥스' });
    context.clock.advance({ days: 30 });

    await deleteExpiredAlerts(context);
    const alerts = await context.db.AlertLog.findAll();
    assert.deepEqual(
      alerts.map(({ title }) => title),
      ['에어팟 맥스'],
    );
  });
});

describe('/alert-preferences', () => {
  const DEFAULTS = { quietStart: null, quietEnd: null, pushEnabled: true };
  const OVERNIGHT = { quietStart: '23:00', quietEnd: '07:00' };

  it('starts with push on and no quiet hours', async () => {
    await getPreferences().expect(200, DEFAULTS);
  });

  it('changes only the given fields', async () => {
    await patchPreferences(OVERNIGHT).expect(200);
    await patchPreferences({ pushEnabled: false }).expect(200);
    await getPreferences().expect(200, { ...OVERNIGHT, pushEnabled: false });
  });

  it('clears quiet hours', async () => {
    await patchPreferences(OVERNIGHT);
    await patchPreferences({ quietStart: null, quietEnd: null }).expect(200, DEFAULTS);
  });

  it("leaves another user's preferences alone", async () => {
    const otherUser = await createUser(context);
    await patchPreferences({ ...OVERNIGHT, id: otherUser.id });
    await getPreferences(otherUser).expect(200, DEFAULTS);
  });
});
