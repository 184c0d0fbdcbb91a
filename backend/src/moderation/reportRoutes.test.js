import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, it } from 'node:test';
import { createApiClient } from '../../test/api.js';
import { itRequiresUser } from '../../test/authentication.js';
import { createComment } from '../../test/comments.js';
import { createDeal } from '../../test/deals.js';
import { setUpAdminClient } from '../../test/moderation.js';
import { countConcurrentStatuses } from '../../test/rateLimits.js';
import { setUpTestContext } from '../../test/testContext.js';
import { createUser } from '../../test/users.js';

const context = await setUpTestContext();
const api = createApiClient(context);
const admin = setUpAdminClient(context);

let deal;
let user;

beforeEach(async () => {
  deal = await createDeal(context);
  user = await createUser(context, { nickname: '미나' });
});

const reportDeal = (body, reporter = user) =>
  api.post(`/deals/${deal.id}/reports`).set(reporter.headers).send(body);
const reportComment = ({ id }, reason = 'spam') =>
  api.post(`/comments/${id}/reports`).set(user.headers).send({ reason });
const listReports = async (query = '') => (await admin.get(`/reports${query}`)).body.items;

describe('report routes', () => {
  itRequiresUser(context, ['POST /deals/:id/reports', 'POST /comments/:id/reports']);
});

describe('POST /deals/:id/reports', () => {
  it('queues the report for moderators', async () => {
    await reportDeal({ reason: 'wrong_price', note: '12,000원이에요' }).expect(204);

    const [{ id, ...report }] = await listReports();
    const { title, url } = deal;
    assert.deepEqual(report, {
      reason: 'wrong_price',
      note: '12,000원이에요',
      status: 'open',
      createdAt: '2027-01-08T03:00:00.000Z',
      closedAt: null,
      reporter: { id: user.id, nickname: '미나' },
      deal: { id: deal.id, title, url, price: 10_000, status: 'active', productId: null },
      comment: null,
    });
  });

  it('queues a repeated report once', async () => {
    await reportDeal({ reason: 'ended' });
    await reportDeal({ reason: 'ended' }).expect(204);
    assert.equal(await admin.countOpenReports(), 1);
  });

  it('rejects a reason that is for comments', async () => {
    const { body } = await reportDeal({ reason: 'abuse' }).expect(400);
    assert.equal(body.error.message, '신고 사유를 골라 주세요.');
  });

  it('answers 404 for an unknown deal', async () => {
    const path = `/deals/${randomUUID()}/reports`;
    await api.post(path).set(user.headers).send({ reason: 'ended' }).expect(404);
  });

  it('allows a user 20 reports an hour', async () => {
    const statuses = await countConcurrentStatuses(21, () => reportDeal({ reason: 'ended' }));
    assert.deepEqual(statuses, { 204: 20, 429: 1 });
  });
});

describe('POST /comments/:id/reports', () => {
  it('shows moderators the text and its author', async () => {
    const author = await createUser(context);
    const comment = await createComment(context, { deal, user: author, body: '광고입니다' });
    await reportComment(comment).expect(204);

    const [report] = await listReports();
    assert.deepEqual(report.comment, {
      id: comment.id,
      body: '광고입니다',
      reportedBody: '광고입니다',
      status: 'visible',
      authorId: author.id,
      editedAt: null,
    });
  });

  it('keeps the reported text when its author edits the comment', async () => {
    const author = await createUser(context);
    const comment = await createComment(context, { deal, user: author, body: '광고입니다' });
    await reportComment(comment);
    await api.patch(`/comments/${comment.id}`).set(author.headers).send({ body: '싸네요' });

    const [report] = await listReports();
    assert.deepEqual([report.comment.reportedBody, report.comment.body], ['광고입니다', '싸네요']);
  });

  it('rejects a reason that is for deals', async () => {
    const comment = await createComment(context, { deal, user: await createUser(context) });
    await reportComment(comment, 'ended').expect(400);
  });

  it("rejects the reporter's own comment", async () => {
    await reportComment(await createComment(context, { deal, user })).expect(400);
  });

  it('answers 404 for an unknown comment', async () => {
    await reportComment({ id: randomUUID() }).expect(404);
  });
});

describe('POST /admin/reports/:id/close', () => {
  const dismissReport = ({ id }) => admin.post(`/reports/${id}/close`, { status: 'dismissed' });
  const listReasons = async (query) => (await listReports(query)).map((report) => report.reason);

  it('closes all open reports of that target and reason', async () => {
    await reportDeal({ reason: 'wrong_price' });
    await reportDeal({ reason: 'ended' });
    await reportDeal({ reason: 'ended' }, await createUser(context));
    const [latestReport] = await listReports();
    await dismissReport(latestReport).expect(200);

    assert.deepEqual(await listReasons(), ['wrong_price']);
    assert.deepEqual(await listReasons('?status=dismissed'), ['ended', 'ended']);
  });

  it('refuses a report that is already closed', async () => {
    await reportDeal({ reason: 'ended' });
    const [report] = await listReports();
    await dismissReport(report);
    await dismissReport(report).expect(409);
  });
});
