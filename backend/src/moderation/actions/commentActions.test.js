import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { createApiClient } from '../../../test/api.js';
import { createComment } from '../../../test/comments.js';
import { createDeal } from '../../../test/deals.js';
import { createReport, setUpAdminClient } from '../../../test/moderation.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { createUser } from '../../../test/users.js';

const context = await setUpTestContext();
const api = createApiClient(context);
const admin = setUpAdminClient(context);

describe('comment moderation', () => {
  let comment;

  beforeEach(async () => {
    const deal = await createDeal(context);
    comment = await createComment(context, { deal, user: await createUser(context), body: '광고' });
  });

  async function getPublicText() {
    const { body } = await api.get(`/deals/${comment.dealId}/comments`);
    return body.items[0].body;
  }

  it('hides the text', async () => {
    await admin.post(`/comments/${comment.id}/hide`).expect(200);
    assert.equal(await getPublicText(), '운영 정책에 따라 가려진 댓글');
  });

  it("resolves the hidden comment's reports", async () => {
    await createReport(context, { dealId: comment.dealId, commentId: comment.id, reason: 'spam' });
    await admin.post(`/comments/${comment.id}/hide`);
    assert.equal(await admin.countOpenReports(), 0);
  });

  it('restores the text', async () => {
    await admin.post(`/comments/${comment.id}/hide`);
    await admin.post(`/comments/${comment.id}/restore`).expect(200);
    assert.equal(await getPublicText(), '광고');
  });

  it('cannot restore a comment that its author deleted', async () => {
    await comment.update({ status: 'deleted', body: null });
    await admin.post(`/comments/${comment.id}/restore`).expect(409);
  });
});
