import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { subDays } from 'date-fns';
import { createDeal } from '../../../test/deals.js';
import { setUpObservationTest } from '../../../test/observations.js';
import { createUser } from '../../../test/users.js';

const { context, malls, observeMalls, configureFeed, findOffers, listRequestedUrls } =
  await setUpObservationTest();
const { db, clock } = context;

const WATER = '제주 삼다수 2L 12병';

async function addLinkedItem({ daysAgo = 0, ...post } = {}) {
  const shopUrl = malls.addItem({ mallName: 'SSG', name: WATER, price: 11900 });
  await createDeal(context, { shopUrl, postedAt: subDays(clock.now(), daysAgo), ...post });
  return shopUrl;
}

describe('planObservations', () => {
  it('checks the page of an old deal once a day', async () => {
    const url = await addLinkedItem({ daysAgo: 10 });
    await observeMalls();
    await observeMalls({ hours: 6 });
    await observeMalls({ hours: 18 });
    assert.deepEqual(listRequestedUrls(), [url, url]);
  });

  it('checks the page of a live deal every three hours', async () => {
    const url = await addLinkedItem();
    await observeMalls();
    await observeMalls({ hours: 2 });
    await observeMalls({ hours: 1 });
    assert.deepEqual(listRequestedUrls(), [url, url]);
  });

  it('checks the page of a live deal before one that has been due for longer', async () => {
    const oldUrl = await addLinkedItem({ daysAgo: 10 });
    await observeMalls();
    clock.advance({ days: 2 });
    const liveUrl = await addLinkedItem();
    await observeMalls();
    assert.deepEqual(listRequestedUrls().slice(1), [liveUrl, oldUrl]);
  });

  it('checks the page of a watched product between two runs of its feed', async () => {
    configureFeed('SSG');
    const url = malls.addItem({ mallName: 'SSG', name: WATER, price: 11900 });
    await observeMalls();
    await db.PriceWatch.create({
      userId: (await createUser(context)).id,
      productId: (await db.Product.findOne()).id,
      baselinePrice: 11900,
      createdAt: clock.now(),
    });

    malls.setPrice(url, 9900);
    await observeMalls({ hours: 1 });

    assert.deepEqual(await findOffers(), [[WATER, 'SSG', 9900]]);
  });

  it('returns to daily checks once the deal is three days old', async () => {
    const url = await addLinkedItem();
    await observeMalls();
    await observeMalls({ days: 3 });
    await observeMalls({ hours: 3 });
    assert.deepEqual(listRequestedUrls(), [url, url]);
  });

  it('catches up with one check after days without a worker', async () => {
    const url = await addLinkedItem({ daysAgo: 10 });
    await observeMalls();
    await observeMalls({ days: 4 });
    assert.deepEqual(listRequestedUrls(), [url, url]);
  });

  it('checks an item once however its deals spell the link', async () => {
    const url = await addLinkedItem();
    await createDeal(context, { shopUrl: `${url.replace('www.', 'emart.')}&ckwhere=board` });
    await observeMalls();
    assert.deepEqual(listRequestedUrls(), [url]);
  });

  it('checks each option of an item that live deals link to', async () => {
    const url = malls.addItem({ mallName: '쿠팡', name: WATER, price: 11900 });
    await createDeal(context, { shopUrl: `${url}?itemId=1` });
    await observeMalls();
    await createDeal(context, { shopUrl: `${url}?itemId=2` });
    await observeMalls();
    assert.deepEqual(listRequestedUrls(), [`${url}?itemId=1`, `${url}?itemId=2`]);
  });

  it('ignores deals older than 90 days', async () => {
    await addLinkedItem({ daysAgo: 91 });
    await observeMalls();
    assert.deepEqual(listRequestedUrls(), []);
  });

  it('stops checking a feed that is removed from the config', async () => {
    configureFeed('SSG');
    malls.addItem({ mallName: 'SSG', name: WATER, price: 11900 });
    await observeMalls();
    context.config.MALL_FEEDS = [];
    await observeMalls({ days: 1 });
    assert.equal(listRequestedUrls().length, 1);
  });
});
