import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, it } from 'node:test';
import { range } from 'es-toolkit';
import { createApiClient } from '../../test/api.js';
import { itRequiresUser } from '../../test/authentication.js';
import { createComment } from '../../test/comments.js';
import { createDeal } from '../../test/deals.js';
import { setUpTestContext } from '../../test/testContext.js';
import { createUser } from '../../test/users.js';

const context = await setUpTestContext();
const api = createApiClient(context);
const { db, clock } = context;

const blockUser = (user, { id }) => api.put(`/blocks/${id}`).set(user.headers);
const unblockUser = (user, { id }) => api.delete(`/blocks/${id}`).set(user.headers);
const getBlocks = (user) => api.get('/blocks').set(user.headers);

async function createBlocks(user, blockCount) {
  const createdAt = clock.now();
  const buildUser = (index) => ({ email: `${index}@example.com`, nickname: '광고', createdAt });
  const blockedUsers = await db.User.bulkCreate(range(blockCount).map(buildUser));
  await db.UserBlock.bulkCreate(
    blockedUsers.map(({ id }) => ({ userId: user.id, blockedUserId: id, createdAt })),
  );
}

describe('blocking a writer', () => {
  let deal;
  let viewer;
  let writer;

  beforeEach(async () => {
    deal = await createDeal(context);
    viewer = await createUser(context);
    writer = await createUser(context, { nickname: '광고꾼' });
    await createComment(context, { deal, user: writer });
  });

  const getComments = (user) => api.get(`/deals/${deal.id}/comments`).set(user.headers);

  itRequiresUser(context, ['GET /blocks', 'PUT /blocks/:userId', 'DELETE /blocks/:userId']);

  it("removes the writer's comments from the page and its total", async () => {
    await blockUser(viewer, writer).expect(204);
    await getComments(viewer).expect({ items: [], nextCursor: null, total: 0 });
  });

  it('changes nothing for other users', async () => {
    const otherUser = await createUser(context);
    await blockUser(viewer, writer);

    assert.equal((await getComments(otherUser)).body.total, 1);
    await getBlocks(otherUser).expect({ items: [] });
  });

  it('lists the writer once, however often it is repeated', async () => {
    await blockUser(viewer, writer);
    await blockUser(viewer, writer).expect(204);

    await getBlocks(viewer).expect({
      items: [{ userId: writer.id, nickname: '광고꾼', createdAt: '2027-01-08T03:00:00.000Z' }],
    });
  });

  it('can be undone', async () => {
    await blockUser(viewer, writer);
    await unblockUser(viewer, writer).expect(204);
    assert.equal((await getComments(viewer)).body.total, 1);
  });

  it('cannot be undone by another user', async () => {
    await blockUser(viewer, writer);
    await unblockUser(writer, writer);
    assert.equal((await getComments(viewer)).body.total, 0);
  });

  it('is refused for oneself', async () => {
    await blockUser(viewer, viewer).expect(400);
  });

  it('answers 404 for an unknown user', async () => {
    await blockUser(viewer, { id: randomUUID() }).expect(404);
  });

  it('stops at 500 writers', async () => {
    await createBlocks(viewer, 500);
    const { body } = await blockUser(viewer, writer).expect(409);
    assert.equal(body.error.code, 'block_limit');
  });
});
