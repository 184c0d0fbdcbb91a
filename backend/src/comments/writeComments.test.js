import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, it } from 'node:test';
import { createApiClient } from '../../test/api.js';
import { itRequiresUser } from '../../test/authentication.js';
import { createComment } from '../../test/comments.js';
import { createDeal } from '../../test/deals.js';
import { countConcurrentStatuses } from '../../test/rateLimits.js';
import { setUpTestContext } from '../../test/testContext.js';
import { createUser } from '../../test/users.js';

const context = await setUpTestContext();
const api = createApiClient(context);
const { clock } = context;

let deal;
let user;

beforeEach(async () => {
  deal = await createDeal(context);
  user = await createUser(context);
});

const postComment = (body, { author = user, dealId = deal.id, client = api } = {}) =>
  client.post(`/deals/${dealId}/comments`).set(author.headers).send({ body });
const editComment = ({ id }, body) => api.patch(`/comments/${id}`).set(user.headers).send({ body });
const deleteComment = ({ id }) => api.delete(`/comments/${id}`).set(user.headers);

async function listComments() {
  const { body } = await api.get(`/deals/${deal.id}/comments`).set(user.headers);
  return body.items;
}

describe('comment routes', () => {
  itRequiresUser(context, [
    'POST /deals/:id/comments',
    'PATCH /comments/:id',
    'DELETE /comments/:id',
  ]);
});

describe('POST /deals/:id/comments', () => {
  it('returns the comment as the list shows it', async () => {
    const { body: comment } = await postComment('싸네요').expect(201);
    assert.deepEqual(await listComments(), [comment]);
  });

  it('trims the text and collapses blank lines', async () => {
    const { body: comment } = await postComment('  첫 줄\r\n\n \n\n둘째 줄\n');
    assert.equal(comment.body, '첫 줄\n\n둘째 줄');
  });

  it('accepts 500 characters, counting an emoji as one', async () => {
    await postComment('👍'.repeat(500)).expect(201);
  });

  it('rejects 501 characters', async () => {
    const { body } = await postComment('가'.repeat(501)).expect(400);
    assert.deepEqual(body.error.fields, { body: '댓글은 500자까지 쓸 수 있어요.' });
  });

  for (const text of [undefined, 5, '', ' \n ', '\u3164\u200b']) {
    it(`rejects the text ${JSON.stringify(text)}`, async () => {
      const { body } = await postComment(text).expect(400);
      assert.equal(body.error.message, '댓글 내용을 입력해 주세요.');
    });
  }

  it('answers 404 for a deal that was deleted at its source', async () => {
    const deletedDeal = await createDeal(context, { status: 'deleted' });
    await postComment('싸네요', { dealId: deletedDeal.id }).expect(404);
  });
});

describe('the comment interval', () => {
  it('refuses a second comment within ten seconds, on any deal', async () => {
    const otherDeal = await createDeal(context);
    await postComment('하나');
    clock.advance({ seconds: 9 });

    const { body, headers } = await postComment('둘', { dealId: otherDeal.id }).expect(429);
    assert.equal(body.error.message, '댓글은 10초에 한 번만 쓸 수 있어요. 잠시 기다려 주세요.');
    assert.equal(headers['retry-after'], '1');
  });

  it('ends after ten seconds', async () => {
    await postComment('하나');
    clock.advance({ seconds: 10 });
    await postComment('둘').expect(201);
  });

  it('holds for simultaneous requests to separate API instances', async () => {
    const statuses = await countConcurrentStatuses(5, () =>
      postComment('동시에', { client: createApiClient(context) }),
    );
    assert.deepEqual(statuses, { 201: 1, 429: 4 });
  });

  it('outlasts the deletion of the first comment', async () => {
    await deleteComment((await postComment('하나')).body);
    await postComment('둘').expect(429);
  });

  it('does not delay another user', async () => {
    await postComment('하나');
    await postComment('둘', { author: await createUser(context) }).expect(201);
  });
});

describe('PATCH /comments/:id', () => {
  it('changes the text and records the time', async () => {
    const comment = await createComment(context, { deal, user });
    clock.advance({ minutes: 1 });
    await editComment(comment, '고쳤어요').expect(200);

    const [{ body, editedAt }] = await listComments();
    assert.deepEqual([body, editedAt], ['고쳤어요', '2027-01-08T03:01:00.000Z']);
  });

  it('rejects empty text', async () => {
    await editComment(await createComment(context, { deal, user }), ' ').expect(400);
  });

  it("refuses another user's comment", async () => {
    const comment = await createComment(context, { deal, user: await createUser(context) });
    await editComment(comment, '고쳤어요').expect(403);
  });

  it('refuses a hidden comment', async () => {
    const comment = await createComment(context, { deal, user, status: 'hidden' });
    await editComment(comment, '고쳤어요').expect(409);
  });

  it('answers 404 for an unknown comment', async () => {
    await editComment({ id: randomUUID() }, '고쳤어요').expect(404);
  });
});

describe('DELETE /comments/:id', () => {
  it('leaves an anonymous placeholder', async () => {
    await deleteComment(await createComment(context, { deal, user })).expect(200);

    const [{ status, body, author }] = await listComments();
    assert.deepEqual([status, body, author], ['deleted', '삭제된 댓글', null]);
  });

  it('erases the stored text', async () => {
    const comment = await createComment(context, { deal, user });
    await deleteComment(comment);
    assert.equal((await comment.reload()).body, null);
  });

  it('can be repeated', async () => {
    const comment = await createComment(context, { deal, user });
    await deleteComment(comment);
    await deleteComment(comment).expect(200);
  });

  it("refuses another user's comment", async () => {
    const comment = await createComment(context, { deal, user: await createUser(context) });
    await deleteComment(comment).expect(403);
  });

  it('answers 404 for a malformed id', async () => {
    await deleteComment({ id: 'nonsense' }).expect(404);
  });
});
