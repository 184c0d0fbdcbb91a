import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createDeal, createDeals } from '../../test/deals.js';
import { setUpTestContext } from '../../test/testContext.js';

const context = await setUpTestContext();

const TITLE = '[11번가] 제주 감귤 5kg (12,900원/무료)';

const storePost = (fields) => createDeal(context, { postId: '7', title: TITLE, ...fields });

describe('storeDeals', () => {
  it('stores one deal for a post that a batch holds twice', async () => {
    await createDeals(context, [{ postId: '7' }, { postId: '7' }]);
    assert.equal(await context.db.Deal.count(), 1);
  });

  it('stores one deal for a post that two workers see at once', async () => {
    await Promise.all([storePost(), storePost()]);
    assert.equal(await context.db.Deal.count(), 1);
  });

  it('keeps fields that a later page does not give', async () => {
    await storePost({ upvotes: 5 });
    assert.equal((await storePost({ sourceComments: 2 })).upvotes, 5);
  });

  it('keeps the whole title when a list shows a truncated copy', async () => {
    await storePost();
    const deal = await storePost({
      title: '[11번가] 제주 감귤 5kg (12,...',
      isTitleTruncated: true,
    });
    assert.equal(deal.title, TITLE);
  });

  it('keeps the first posting time when a list repeats a rounded one', async () => {
    const first = await storePost();
    context.clock.advance({ minutes: 5 });
    assert.deepEqual((await storePost()).postedAt, first.postedAt);
  });

  it('takes the exact posting time from the post page', async () => {
    const exactPostedAt = new Date('2027-01-08T02:41:07Z');
    await storePost();
    assert.deepEqual((await storePost({ exactPostedAt })).postedAt, exactPostedAt);
  });

  it('replaces a posting time in the future with the present', async () => {
    const deal = await storePost({ postedAt: new Date('2072-01-08T03:00:00Z') });
    assert.deepEqual(deal.postedAt, new Date('2027-01-08T03:00:00Z'));
  });

  it('ignores an exact posting time after the deal was first seen', async () => {
    await storePost();
    context.clock.advance({ days: 1 });
    const deal = await storePost({ exactPostedAt: new Date('2027-01-08T12:00:00Z') });
    assert.deepEqual(deal.postedAt, new Date('2027-01-08T03:00:00Z'));
  });

  it('ends a deal whose title is marked as ended', async () => {
    assert.equal((await storePost({ title: `[품절] ${TITLE}` })).status, 'ended');
  });

  it('reopens a deal when the marker is removed', async () => {
    await storePost({ title: `[품절] ${TITLE}` });
    assert.equal((await storePost()).status, 'active');
  });

  it('removes characters that PostgreSQL cannot store', async () => {
    assert.equal((await storePost({ title: '감귤\0 5kg \ud83d' })).title, '감귤 5kg \ufffd');
  });
});
