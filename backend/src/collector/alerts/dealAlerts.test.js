import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { subMinutes } from 'date-fns';
import {
  AIRPODS_TITLE,
  createSubscriber,
  postDeal,
  runAlertJobs,
  setUpFakePushSender,
} from '../../../test/alerts.js';
import { createDeal } from '../../../test/deals.js';
import { setUpTestContext } from '../../../test/testContext.js';

const context = await setUpTestContext();
const { db, clock } = context;
const pushes = setUpFakePushSender(context);

const EDITED_TITLE = '[11번가] 애플 에어팟 프로 2세대 (249,000원/무료)';

let user;
beforeEach(async () => {
  user = await createSubscriber(context, { keywords: ['에어팟', '에어팟 프로'] });
});

describe('a keyword alert', () => {
  it('is one push that names the most specific keyword and opens the deal', async () => {
    const deal = await postDeal(context, { title: AIRPODS_TITLE });
    assert.deepEqual(pushes, [
      {
        token: user.token,
        platform: 'ios',
        title: '애플 에어팟 프로 2세대',
        body: '259,000원 · 무료배송 · 11번가\n키워드 ‘에어팟 프로’',
        data: { url: `/deals/${deal.id}` },
      },
    ]);
  });

  it('reaches only the users whose keyword matches', async () => {
    await createSubscriber(context, { keywords: ['기저귀'] });
    await postDeal(context, { title: AIRPODS_TITLE });
    assert.deepEqual(
      pushes.map(({ token }) => token),
      [user.token],
    );
  });

  it('is sent when an edit makes the deal match for the first time', async () => {
    await postDeal(context, { postId: '7', title: '[11번가] 애플 에...' });
    clock.advance({ minutes: 10 });
    await postDeal(context, { postId: '7', title: AIRPODS_TITLE });
    assert.equal(pushes.length, 1);
  });

  it('is sent when a post that was first seen ended is on sale again', async () => {
    await postDeal(context, { postId: '7', title: AIRPODS_TITLE, status: 'ended' });
    await postDeal(context, { postId: '7', title: AIRPODS_TITLE, status: 'active' });
    assert.equal(pushes.length, 1);
  });

  it('names a condition that only a cross-post states', async () => {
    const title = AIRPODS_TITLE.replace('(', '(삼성카드 ');
    await postDeal(context, { board: 'clien', title }, { isSilent: true });
    await postDeal(context, { title: AIRPODS_TITLE });
    assert.match(pushes[0].body, /^259,000원 · 카드 할인가/);
  });

  it('reaches the history when push is off', async () => {
    await db.User.update({ pushEnabled: false }, { where: { id: user.id } });
    await postDeal(context, { title: AIRPODS_TITLE });
    assert.deepEqual([await db.AlertLog.count(), pushes.length], [1, 0]);
  });

  it('reaches the history when the user has no device', async () => {
    await db.Device.destroy({ where: { userId: user.id } });
    await postDeal(context, { title: AIRPODS_TITLE });
    assert.equal(await db.AlertLog.count(), 1);
  });
});

describe('after an alert', () => {
  beforeEach(() => postDeal(context, { postId: '7', board: 'ppomppu', title: AIRPODS_TITLE }));

  it('C7: an edit sends no second push', async () => {
    await postDeal(context, { postId: '7', board: 'ppomppu', title: EDITED_TITLE });
    assert.equal(pushes.length, 1);
  });

  it('a cross-post sends no second push', async () => {
    await postDeal(context, { board: 'clien', title: AIRPODS_TITLE });
    assert.equal(pushes.length, 1);
  });

  it('a cross-post that changes the group id sends no second push', async () => {
    await postDeal(context, { board: 'clien', title: AIRPODS_TITLE });
    const postedAt = subMinutes(clock.now(), 30);
    const earliestPost = await postDeal(context, { board: 'arca', title: AIRPODS_TITLE, postedAt });
    assert.equal(earliestPost.crossPostGroupId, earliestPost.id);
    assert.equal(pushes.length, 1);
  });

  it('a cross-post in a foreign currency sends no second push', async () => {
    const title = '[아마존] 애플 에어팟 프로 2세대 ($169.99/무료)';
    await postDeal(context, { board: 'quasarzone', title });
    await postDeal(context, { board: 'arca', title });
    assert.equal(pushes.filter(({ body }) => body.startsWith('$169.99')).length, 1);
  });

  it('a cross-post that names no mall sends no second push', async () => {
    await postDeal(context, { board: 'clien', title: '애플 에어팟 프로 2세대 259,000원' });
    assert.equal(pushes.length, 1);
  });

  it("an edit of a cross-post's price sends no second push", async () => {
    await postDeal(context, { postId: '8', board: 'clien', title: AIRPODS_TITLE });
    await postDeal(context, { postId: '8', board: 'clien', title: EDITED_TITLE });
    assert.equal(pushes.length, 1);
  });

  it('a visit to a cross-post after the first post was deleted sends no second push', async () => {
    const crossPost = { postId: '8', board: 'clien', title: AIRPODS_TITLE };
    await postDeal(context, crossPost);
    await postDeal(context, { postId: '7', title: AIRPODS_TITLE, status: 'deleted' });
    await postDeal(context, { ...crossPost, shopUrl: 'https://www.11st.co.kr/products/1234' });
    assert.equal(pushes.length, 1);
  });

  it('the same price at another mall is a new deal', async () => {
    await postDeal(context, { board: 'clien', title: AIRPODS_TITLE.replace('11번가', '옥션') });
    assert.equal(pushes.length, 2);
  });

  it('a new post on the same source is a new deal', async () => {
    await postDeal(context, { postId: '8', board: 'ppomppu', title: AIRPODS_TITLE });
    assert.equal(pushes.length, 2);
  });
});

describe('no alert is logged for', () => {
  const silentCases = {
    'an import': () => postDeal(context, { title: AIRPODS_TITLE }, { isSilent: true }),
    'an edit of a silent post': async () => {
      await postDeal(context, { postId: '7', title: AIRPODS_TITLE }, { isSilent: true });
      await postDeal(context, { postId: '7', title: EDITED_TITLE });
    },
    'an ended post': () => postDeal(context, { title: AIRPODS_TITLE, status: 'ended' }),
    'a post that ends before it is matched': async () => {
      await createDeal(context, { postId: '7', title: AIRPODS_TITLE });
      await postDeal(context, { postId: '7', title: AIRPODS_TITLE, status: 'ended' });
    },
    'a post over two hours old when first seen': () =>
      postDeal(context, { title: AIRPODS_TITLE, postedAt: subMinutes(clock.now(), 121) }),
    'an edit of a post over a day old': async () => {
      await postDeal(context, { postId: '7', title: '[11번가] 애플 에...' });
      clock.advance({ hours: 25 });
      await postDeal(context, { postId: '7', title: AIRPODS_TITLE });
    },
  };
  for (const [description, arrange] of Object.entries(silentCases)) {
    it(description, async () => {
      await arrange();
      assert.equal(await db.AlertLog.count(), 0);
    });
  }
});

describe('the two-hour limit', () => {
  it('applies when the post is first seen, not when a delayed job runs', async () => {
    await createDeal(context, { title: AIRPODS_TITLE, postedAt: subMinutes(clock.now(), 120) });
    clock.advance({ minutes: 5 });
    await runAlertJobs(context);
    assert.equal(pushes.length, 1);
  });
});
