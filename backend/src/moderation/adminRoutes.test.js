import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { createApiClient } from '../../test/api.js';
import { itRequiresUser } from '../../test/authentication.js';
import { createDeal } from '../../test/deals.js';
import { setUpAdminClient } from '../../test/moderation.js';
import { setUpTestContext } from '../../test/testContext.js';
import { createUser } from '../../test/users.js';
import { recordOutcomes } from '../observations/mallHealth.js';
import { ACTIONS } from './actions/index.js';

const context = await setUpTestContext();
const api = createApiClient(context);
const admin = setUpAdminClient(context);
const { db, clock } = context;

const READ_PATHS = ['/reports', '/products/:id/keys', '/codes', '/health', '/actions'];
const ROUTES = [
  ...READ_PATHS.map((path) => `GET /admin${path}`),
  ...ACTIONS.map(({ path }) => `POST /admin${path}`),
];

describe('admin routes', () => {
  itRequiresUser(context, ROUTES);

  for (const route of ROUTES) {
    it(`${route} rejects a user who is not a moderator`, async () => {
      const [method, path] = route.split(' ');
      const { headers } = await createUser(context);
      await api[method.toLowerCase()](path).set(headers).expect(403);
    });
  }

  it('reject an unknown body field', async () => {
    const deal = await createDeal(context);
    await admin.post(`/deals/${deal.id}/end`, { ended: false }).expect(400);
  });
});

describe('the action log', () => {
  it('records who did what, and why', async () => {
    const deal = await createDeal(context);
    const { body: entry } = await admin.post(`/deals/${deal.id}/end`, { note: '품절 확인' });

    await admin.get('/actions').expect({ items: [entry], nextCursor: null });
    const { id, moderator, ...fields } = entry;
    assert.equal(moderator.nickname, '지킴이');
    assert.deepEqual(fields, {
      action: 'end_deal',
      targetId: deal.id,
      details: { isEnded: true },
      note: '품절 확인',
      createdAt: '2027-01-08T03:00:00.000Z',
    });
  });

  it('can be filtered by target', async () => {
    const deals = [await createDeal(context), await createDeal(context)];
    for (const deal of deals) await admin.post(`/deals/${deal.id}/end`);

    const { body } = await admin.get(`/actions?targetId=${deals[0].id}`);
    const targetIds = body.items.map((entry) => entry.targetId);
    assert.deepEqual(targetIds, [deals[0].id]);
  });

  it('omits an action that failed', async () => {
    await admin.post(`/deals/${randomUUID()}/end`).expect(404);
    assert.equal(await db.ModerationAction.count(), 0);
  });

  it('rolls an action back when it cannot be recorded', async (test) => {
    const deal = await createDeal(context);
    test.mock.method(db.ModerationAction, 'create', () => Promise.reject(new Error('disk full')));

    await admin.post(`/deals/${deal.id}/end`).expect(500);
    assert.equal((await db.Deal.findByPk(deal.id)).status, 'active');
  });
});

describe('GET /admin/health', () => {
  it('shows why a source fails', async () => {
    await db.Source.update({ consecutiveFailures: 3, lastError: 'blocked' }, { where: { id: 1 } });

    const { body } = await admin.get('/health').expect(200);
    assert.deepEqual(body.sources[0], {
      id: 1,
      name: '뽐뿌',
      active: true,
      lastPolledAt: null,
      lastSucceededAt: null,
      consecutiveFailures: 3,
      lastError: 'blocked',
    });
  });

  it("shows a mall's outcomes by day", async () => {
    await recordOutcomes(context, { mallName: '11번가', counts: { ok: 40, blocked: 2 } });

    const [{ day, mallName, ok, blocked }] = (await admin.get('/health')).body.malls;
    assert.deepEqual([day, mallName, ok, blocked], ['2027-01-08', '11번가', 40, 2]);
  });

  it('shows only the hosts that are backed off now', async () => {
    const host = { availableAt: clock.now(), consecutiveFailures: 3 };
    await db.Host.bulkCreate([
      { ...host, name: 'down.example', backoffUntil: '2027-01-08T03:02:00Z' },
      { ...host, name: 'recovered.example', backoffUntil: '2027-01-08T02:00:00Z' },
    ]);

    const { body } = await admin.get('/health');
    assert.deepEqual(body.backedOffHosts, [
      { name: 'down.example', consecutiveFailures: 3, backoffUntil: '2027-01-08T03:02:00.000Z' },
    ]);
  });
});
