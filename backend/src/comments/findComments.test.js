import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, it } from 'node:test';
import { createApiClient } from '../../test/api.js';
import { createComment } from '../../test/comments.js';
import { createDeal } from '../../test/deals.js';
import { setUpTestContext } from '../../test/testContext.js';
import { createExpiredHeaders, createUser } from '../../test/users.js';

const context = await setUpTestContext();
const api = createApiClient(context);

const getComments = (deal, query = {}) => api.get(`/deals/${deal.id}/comments`).query(query);
const listBodies = (page) => page.items.map((comment) => comment.body);

describe('GET /deals/:id/comments', () => {
  let deal;
  let user;

  beforeEach(async () => {
    deal = await createDeal(context);
    user = await createUser(context, { nickname: '미나' });
  });

  it("shows a guest the deal's comments", async () => {
    const comment = await createComment(context, { deal, user, body: '싸네요' });
    await createComment(context, { deal: await createDeal(context), user });

    const expected = {
      id: comment.id,
      status: 'visible',
      body: '싸네요',
      author: { id: user.id, nickname: '미나' },
      isMine: false,
      createdAt: '2027-01-08T03:00:00.000Z',
      editedAt: null,
    };
    await getComments(deal).expect(200, { items: [expected], nextCursor: null, total: 1 });
  });

  it("marks the viewer's own comments", async () => {
    await createComment(context, { deal, user });
    await createComment(context, { deal, user: await createUser(context) });

    const { body } = await getComments(deal).set(user.headers);
    const flags = body.items.map((comment) => comment.isMine);
    assert.deepEqual(flags, [false, true]);
  });

  it('pages newest first, without repeats when a comment arrives in between', async () => {
    for (const body of ['1', '2', '3']) await createComment(context, { deal, user, body });
    const { body: firstPage } = await getComments(deal, { limit: 2 });
    await createComment(context, { deal, user, body: '4' });
    const { body: lastPage } = await getComments(deal, { limit: 2, cursor: firstPage.nextCursor });

    assert.deepEqual([firstPage, lastPage].map(listBodies), [['3', '2'], ['1']]);
    assert.equal(lastPage.nextCursor, null);
  });

  it('reveals neither the text nor the author of a hidden comment', async () => {
    await createComment(context, { deal, user, status: 'hidden' });

    const [comment] = (await getComments(deal)).body.items;
    assert.equal(comment.body, '운영 정책에 따라 가려진 댓글');
    assert.equal(comment.author, null);
  });

  it('counts only visible comments in the total', async () => {
    await createComment(context, { deal, user });
    await createComment(context, { deal, user, status: 'hidden' });
    await createComment(context, { deal, user, status: 'deleted', body: null });
    assert.equal((await getComments(deal)).body.total, 1);
  });

  it('rejects an expired token instead of treating the user as a guest', async () => {
    const headers = await createExpiredHeaders(context, user);
    await getComments(deal).set(headers).expect(401);
  });

  it('rejects a malformed cursor', async () => {
    await getComments(deal, { cursor: 'nonsense' }).expect(400);
  });

  it('answers 404 for an unknown deal', async () => {
    await getComments({ id: randomUUID() }).expect(404);
  });
});
