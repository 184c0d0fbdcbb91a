import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { subHours } from 'date-fns';
import {
  createSubscriber,
  postDeal,
  postMallPrice,
  runAlertJobs,
  setUpFakePushSender,
} from '../../../test/alerts.js';
import { createObservedProduct, observePrices } from '../../../test/prices.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { enqueueWatchChecks } from '../../alerts/enqueueChecks.js';
import { resetWatch, saveWatch } from '../../alerts/watches/watches.js';
import { matchMallItems } from '../../products/matchMallItems.js';
import { findProduct } from '../../products/queries.js';
import { refreshDueProducts } from '../prices/refreshDueProducts.js';

const context = await setUpTestContext();
const { db, clock } = context;
const pushes = setUpFakePushSender(context);

const NAME = '로지텍 MX Master 3S 마우스';
const buildTitle = (priceText) => `[G마켓] ${NAME} (${priceText}/무료)`;

async function createMatchableProduct() {
  const item = { name: NAME, itemKey: '11st:1', mallName: '11번가', price: 100000 };
  const [id] = await db.runTransaction((transaction) =>
    matchMallItems(context, [item], transaction),
  );
  const history = [5, 4, 3, 2, 1].map((daysAgo) => ({ price: 100000, daysAgo }));
  await observePrices(context, { id }, history);
  return findProduct(context, id);
}

let product;
let watch;
beforeEach(async () => {
  product = await createMatchableProduct();
  const user = await createSubscriber(context);
  watch = await saveWatch(context, { userId: user.id, product });
});

async function listAlertedPrices() {
  const alerts = await db.AlertLog.findAll({ order: ['sentAt'] });
  return alerts.map(({ price }) => price);
}

const getLastNotifiedPrice = async () => (await watch.reload()).lastNotifiedPrice;

describe("a mall's price", () => {
  it('under the target sends a push that opens the product', async () => {
    await postMallPrice(context, product, { price: 95000 });
    const [{ title, body, data }] = pushes;
    assert.equal(title, NAME);
    assert.equal(body, '95,000원 · 무료배송 · 11번가 · 살 각\n목표가 100,000원보다 5,000원 낮아요');
    assert.deepEqual(data, { url: `/products/${product.id}` });
  });

  it('that returns after selling out sends no second alert', async () => {
    await postMallPrice(context, product, { price: 95000 });
    await postMallPrice(context, product, { price: null, inStock: false });
    await postMallPrice(context, product, { price: 95000 });
    assert.deepEqual(await listAlertedPrices(), [95000]);
  });

  it('A1: a price that returns after failed checks is neither an alert nor a drop', async () => {
    await postMallPrice(context, product, { price: 95000 });
    clock.advance({ days: 3 });
    await refreshDueProducts(context);
    await runAlertJobs(context);
    await postMallPrice(context, product, { price: 95000 });
    assert.deepEqual(await listAlertedPrices(), [95000]);
    assert.equal(await db.PriceDrop.count(), 0);
  });

  it('A2: alerts again at 1% under the last alert, not under the last price', async () => {
    for (const price of [95000, 94500, 94000]) await postMallPrice(context, product, { price });
    assert.deepEqual(await listAlertedPrices(), [95000, 94000]);
  });

  it('P4: a used offer under the target sends no alert', async () => {
    await postMallPrice(context, product, { price: 70000, isUsed: true, mallName: '옥션' });
    assert.deepEqual(pushes, []);
  });

  it('that is unchanged enqueues no job', async () => {
    await observePrices(context, product, [{ price: 100000 }]);
    await enqueueWatchChecks(context, [product.id]);
    assert.deepEqual(await db.select('SELECT id FROM graphile_worker.jobs'), []);
  });

  it('that stays above the target enqueues no job', async () => {
    await observePrices(context, product, [{ price: 110000 }]);
    await enqueueWatchChecks(context, [product.id]);
    assert.deepEqual(await db.select('SELECT id FROM graphile_worker.jobs'), []);
  });

  it('that rises and returns fires a watch whose target was above it', async () => {
    await saveWatch(context, { userId: watch.userId, product, baselinePrice: 105000 });
    await postMallPrice(context, product, { price: 110000 });
    await postMallPrice(context, product, { price: 100000 });
    assert.deepEqual(await listAlertedPrices(), [100000]);
  });
});

describe('a target that is raised above the current price', () => {
  it('does not fire for a price change from before the edit', async () => {
    await postMallPrice(context, product, { price: 110000 });
    const currentProduct = await findProduct(context, product.id);
    await saveWatch(context, {
      userId: watch.userId,
      product: currentProduct,
      baselinePrice: 120000,
    });
    await postMallPrice(context, product, { price: 110000 });
    assert.deepEqual(pushes, []);
  });
});

describe('two watched products that drop in one batch', () => {
  let otherProduct;
  beforeEach(async () => {
    otherProduct = await createObservedProduct(context, [50000]);
    await saveWatch(context, { userId: watch.userId, product: otherProduct, baselinePrice: 50000 });
    await observePrices(context, product, [{ price: 95000 }]);
    await observePrices(context, otherProduct, [{ price: 45000 }]);
    await enqueueWatchChecks(context, [product.id, otherProduct.id]);
  });

  it('share one job', async () => {
    assert.equal((await db.select('SELECT id FROM graphile_worker.jobs')).length, 1);
  });

  it('send their watcher a push each', async () => {
    await runAlertJobs(context);
    assert.deepEqual(
      pushes.map(({ data }) => data.url).sort(),
      [`/products/${product.id}`, `/products/${otherProduct.id}`].sort(),
    );
  });

  it('record their own prices as notified', async () => {
    await runAlertJobs(context);
    const watches = await db.PriceWatch.findAll({ order: ['baselinePrice'] });
    assert.deepEqual(
      watches.map(({ lastNotifiedPrice }) => lastNotifiedPrice),
      [45000, 95000],
    );
  });
});

describe('a posted deal', () => {
  it('under the target sends a push that opens the deal', async () => {
    const deal = await postDeal(context, { title: buildTitle('90,000원') });
    assert.deepEqual(
      pushes.map(({ data }) => data.url),
      [`/deals/${deal.id}`],
    );
    assert.equal(await getLastNotifiedPrice(), 90000);
  });

  it('that also matches a keyword is one price alert', async () => {
    const user = await createSubscriber(context, { keywords: ['로지텍'] });
    await saveWatch(context, { userId: user.id, product });
    await postDeal(context, { title: buildTitle('90,000원') });
    const alerts = await db.AlertLog.findAll({ where: { userId: user.id } });
    assert.deepEqual(
      alerts.map(({ kind }) => kind),
      ['price'],
    );
  });

  it('that is edited to a lower price sends no second push', async () => {
    await postDeal(context, { postId: '7', title: buildTitle('90,000원') });
    await postDeal(context, { postId: '7', title: buildTitle('85,000원') });
    assert.deepEqual([pushes.length, await getLastNotifiedPrice()], [1, 90000]);
  });

  it('is not announced again when a mall shows the same price', async () => {
    await postDeal(context, { title: buildTitle('90,000원') });
    await postMallPrice(context, product, { price: 90000 });
    assert.equal(pushes.length, 1);
  });

  it('at a card-only price sends no alert', async () => {
    await postDeal(context, { title: buildTitle('삼성카드 90,000원') });
    assert.deepEqual(pushes, []);
  });
});

describe('a silent deal under the target', () => {
  beforeEach(() =>
    postDeal(context, { title: buildTitle('90,000원'), postedAt: subHours(clock.now(), 3) }),
  );

  it('does not fire the watch at a later check', async () => {
    await postMallPrice(context, product, { price: 100000 });
    assert.deepEqual([pushes.length, await getLastNotifiedPrice()], [0, null]);
  });

  it('is not announced through a stale offer at the same price', async () => {
    await postMallPrice(context, product, { price: 90000, mallName: '옥션', daysAgo: 3 });
    assert.deepEqual(pushes, []);
  });

  it('lets a new deal at the same price fire the watch', async () => {
    const deal = await postDeal(context, { board: 'clien', title: buildTitle('90,000원') });
    assert.deepEqual(
      pushes.map(({ data }) => data.url),
      [`/deals/${deal.id}`],
    );
  });
});

describe('an outlier under the target', () => {
  beforeEach(() => postDeal(context, { postId: '7', title: buildTitle('9,900원') }));

  it('is announced once, as needing a check', async () => {
    await postDeal(context, { postId: '7', title: buildTitle('9,800원') });
    assert.equal(pushes.length, 1);
    assert.match(pushes[0].body, /^가격 확인 필요 · 9,900원/);
  });

  it('leaves lastNotifiedPrice alone', async () => {
    assert.equal(await getLastNotifiedPrice(), null);
  });
});

describe('a watch that was reset', () => {
  beforeEach(async () => {
    await postMallPrice(context, product, { price: 95000 });
    await resetWatch(context, { userId: watch.userId, product });
  });

  it('does not fire while the price is unchanged', async () => {
    await postMallPrice(context, product, { price: 95000 });
    assert.deepEqual(await listAlertedPrices(), [95000]);
  });

  it('fires when the price next moves under the target', async () => {
    for (const price of [100000, 97000]) await postMallPrice(context, product, { price });
    assert.deepEqual(await listAlertedPrices(), [95000, 97000]);
  });
});
