import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { keywordSchema } from '@salgak/common/alerts';
import {
  AIRPODS_TITLE,
  createSubscriber,
  runAlertJobs,
  runMatchingJobs,
  setUpFakePushSender,
} from '../../test/alerts.js';
import { createApiClient } from '../../test/api.js';
import { createDeal } from '../../test/deals.js';
import { setUpInbox } from '../../test/mail.js';
import { createObservedProduct } from '../../test/prices.js';
import { setUpTestContext } from '../../test/testContext.js';
import { describeDeal, draftKeywordAlert } from '../alerts/alertContent.js';
import { createKeyword } from '../alerts/keywords/keywords.js';
import { findMatchingKeywords } from '../alerts/keywords/matchKeywords.js';
import { logAlerts } from '../alerts/logAlerts.js';

const context = await setUpTestContext();
const { requestCode } = await setUpInbox(context);
const pushes = setUpFakePushSender(context);
const api = createApiClient(context);
const { db } = context;

const COMMENT_TEXT = '지난달보다 싸네요';

async function findTablesContaining(text) {
  const tableNames = Object.values(db.sequelize.models).map((model) => model.tableName);
  const queries = tableNames.map(
    (name) => `SELECT '${name}' AS name FROM ${name} AS row WHERE strpos(row::text, $text) > 0`,
  );
  const tables = await db.select(`${queries.join(' UNION ')} ORDER BY name`, { text });
  return tables.map((table) => table.name);
}

describe('DELETE /me', () => {
  let user;
  let otherUser;
  let deal;

  beforeEach(async () => {
    user = await createSubscriber(context, { nickname: '떠나는사람', keywords: ['에어팟'] });
    otherUser = await createSubscriber(context, { keywords: ['에어팟'] });
    deal = await createDeal(context, { title: AIRPODS_TITLE });
    await runMatchingJobs(context);
    await api.post(`/deals/${deal.id}/comments`).set(user.headers).send({ body: COMMENT_TEXT });
  });

  const deleteAccount = () => api.delete('/me').set(user.headers);

  async function createRemainingUserRows() {
    const { headers } = user;
    const product = await createObservedProduct(context, [50_000]);
    await api.put(`/watches/${product.id}`).set(headers).send({}).expect(200);
    await api.put(`/wishes/deals/${deal.id}`).set(headers).expect(204);
    await api.put(`/blocks/${otherUser.id}`).set(headers).expect(204);
    await api.put(`/blocks/${user.id}`).set(otherUser.headers).expect(204);
    await api.post(`/deals/${deal.id}/reports`).set(headers).send({ reason: 'ended' }).expect(204);
    const { id: commentId } = await db.Comment.findOne();
    const reportPath = `/comments/${commentId}/reports`;
    await api.post(reportPath).set(otherUser.headers).send({ reason: 'spam' }).expect(204);
    await requestCode(user.email);
  }

  it("leaves the user's id in no table but users", async () => {
    await createRemainingUserRows();
    await deleteAccount().expect(204);
    assert.deepEqual(await findTablesContaining(user.id), ['users']);
  });

  it('leaves the address, nickname, push token and comment text in no table', async () => {
    await createRemainingUserRows();
    await deleteAccount();

    for (const text of [user.email, user.nickname, user.token, COMMENT_TEXT]) {
      assert.deepEqual(await findTablesContaining(text), []);
    }
  });

  it("turns the user's comments into anonymous placeholders", async () => {
    await deleteAccount();
    const [{ body, author }] = (await api.get(`/deals/${deal.id}/comments`)).body.items;
    assert.deepEqual([body, author], ['삭제된 댓글', null]);
  });

  it("drops the user's waiting push, and no other", async () => {
    await deleteAccount();
    await runAlertJobs(context);

    const tokens = pushes.map((push) => push.token);
    assert.deepEqual(tokens, [otherUser.token]);
  });

  it('logs no alert for a keyword that was matched just before', async () => {
    const keywords = await findMatchingKeywords(context, deal);
    const drafts = keywords.map((keyword) => draftKeywordAlert(describeDeal(deal), keyword));
    await deleteAccount();
    await db.runTransaction((transaction) => logAlerts(context, drafts, transaction));
    assert.deepEqual(await findTablesContaining(user.id), ['users']);
  });

  it('rejects a write that was authenticated just before', async () => {
    await deleteAccount();
    const fields = keywordSchema.parse({ text: '기저귀' });
    await assert.rejects(createKeyword(context, user.id, fields), { status: 401 });
  });

  it('stops both tokens at once', async () => {
    await deleteAccount();
    await api.get('/me').set(user.headers).expect(401);
    await api.post('/auth/refresh').send({ refreshToken: user.refreshToken }).expect(401);
  });

  it('frees the address for a new account', async () => {
    await deleteAccount();
    const credentials = { email: user.email, code: await requestCode(user.email) };
    const { body } = await api.post('/auth/otp/verify').send(credentials).expect(200);
    assert.notEqual(body.user.id, user.id);
  });

  it('changes nothing when its last step fails', async (test) => {
    test.mock.method(db.User, 'create', () => Promise.reject(new Error('disk full')));
    await deleteAccount().expect(500);

    await api.get('/me').set(user.headers).expect(200);
    assert.deepEqual(await findTablesContaining(COMMENT_TEXT), ['comments']);
  });
});
