import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createObservedProduct, createProduct, observePrices } from '../../test/prices.js';
import { setUpTestContext } from '../../test/testContext.js';
import { moveObservations } from './moveObservations.js';
import { refreshProducts } from './refreshProducts.js';

const context = await setUpTestContext();
const { db, clock } = context;

const findProduct = ({ id }) => db.Product.findByPk(id, { raw: true });
const findOffer = ({ id }) => db.SellerOffer.findOne({ where: { productId: id }, raw: true });

async function listPoints({ id }) {
  const points = await db.PricePoint.findAll({
    where: { productId: id },
    order: ['observedAt', 'price'],
  });
  return points.map(({ observedAt, mallName, price }) => `${observedAt} ${mallName} ${price}`);
}

describe('recordObservations', () => {
  it('keeps one point per mall and day, at the lowest price', async () => {
    const product = await createProduct(context);
    for (const price of [50_000, 48_000, 49_000]) {
      await observePrices(context, product, [{ price }, { price: 52_000, mallName: '옥션' }]);
      clock.advance({ hours: 1 });
    }
    assert.deepEqual(await listPoints(product), [
      '2027-01-08 11번가 48000',
      '2027-01-08 옥션 52000',
    ]);
  });

  it('starts a new point at Korean midnight', async () => {
    const product = await createProduct(context);
    await observePrices(context, product, [
      { price: 50_000, observedAt: new Date('2027-01-07T14:59:59Z') },
      { price: 50_000, observedAt: new Date('2027-01-07T15:00:00Z') },
    ]);
    assert.deepEqual(await listPoints(product), [
      '2027-01-07 11번가 50000',
      '2027-01-08 11번가 50000',
    ]);
  });

  it('takes the current price from the latest check, not the lowest of the day', async () => {
    const product = await createProduct(context);
    await observePrices(context, product, [{ price: 48_000 }]);
    clock.advance({ hours: 1 });
    await observePrices(context, product, [{ price: 50_000 }]);
    assert.equal((await findProduct(product)).currentLowest, 50_000);
  });

  it('adds a late observation to the history without making it current', async () => {
    const product = await createProduct(context);
    await observePrices(context, product, [{ price: 50_000 }]);
    await observePrices(context, product, [{ price: 45_000, daysAgo: 1 }]);
    const { currentLowest, lowestEver, lowestEverAt } = await findProduct(product);
    assert.deepEqual([currentLowest, lowestEver, lowestEverAt], [50_000, 45_000, '2027-01-07']);
  });

  it('stores only the check time when a price repeats within a day', async () => {
    const product = await createProduct(context);
    await observePrices(context, product, [{ price: 50_000, shippingFee: null }]);
    clock.advance({ hours: 3 });
    await observePrices(context, product, [{ price: 50_000, shippingFee: null }]);
    const { observedPrices, checkedAt } = await findOffer(product);
    assert.deepEqual([observedPrices, checkedAt], [[50_000], clock.now()]);
  });

  it('keeps a known shipping fee while the price is unchanged', async () => {
    const product = await createObservedProduct(context, [50_000]);
    await observePrices(context, product, [{ price: 50_000, shippingFee: null }]);
    assert.equal((await findOffer(product)).shippingFee, 0);
  });

  it('does not assume the old shipping fee for a new price', async () => {
    const product = await createObservedProduct(context, [50_000]);
    await observePrices(context, product, [{ price: 45_000, shippingFee: null }]);
    assert.equal((await findOffer(product)).shippingFee, null);
  });

  it('P1: leaves a price of zero out of the low', async () => {
    const product = await createObservedProduct(context, [41_000, 0, 39_000]);
    assert.equal((await findProduct(product)).lowestEver, 39_000);
  });

  it('P4: leaves a refurbished offer out of the current lowest price', async () => {
    const product = await createObservedProduct(context, [320_000]);
    await observePrices(context, product, [{ price: 210_000, mallName: '옥션', isUsed: true }]);
    const { currentLowest, lowestEver } = await findProduct(product);
    assert.deepEqual([currentLowest, lowestEver], [320_000, 320_000]);
  });

  it('P5: prefers the price for anyone when one check also gives a card price', async () => {
    const product = await createProduct(context);
    await observePrices(context, product, [
      { price: 990_000 },
      { price: 900_000, priceCondition: 'card' },
    ]);
    assert.equal((await findProduct(product)).currentLowest, 990_000);
  });

  it('keeps the history but no current price once an offer is sold out', async () => {
    const product = await createObservedProduct(context, [50_000]);
    await observePrices(context, product, [{ price: 40_000, inStock: false }]);
    const { currentLowest, lowestEver } = await findProduct(product);
    assert.deepEqual([currentLowest, lowestEver], [null, 50_000]);
  });

  it('loses nothing when workers observe one product at once', async () => {
    const product = await createProduct(context);
    const observeMall = (price) =>
      observePrices(context, product, [{ price, mallName: `몰 ${price}` }]);
    await Promise.all([50_000, 47_000, 49_000, 48_000].map(observeMall));
    assert.equal((await listPoints(product)).length, 4);
    assert.equal((await findProduct(product)).currentLowest, 47_000);
  });
});

describe('moveObservations', () => {
  function moveOffers(source, target, itemKeys) {
    return db.runTransaction(async (transaction) => {
      await moveObservations(
        context,
        { sourceId: source.id, targetId: target.id, itemKeys },
        transaction,
      );
      await refreshProducts(context, [source.id, target.id], transaction);
    });
  }

  it('joins the histories of an item that both products have', async () => {
    const source = await createObservedProduct(context, [45_000]);
    const target = await createProduct(context);
    await observePrices(context, target, [{ price: 50_000 }]);
    await moveOffers(source, target);
    assert.deepEqual(await listPoints(source), []);
    assert.deepEqual(await listPoints(target), [
      '2027-01-07 11번가 45000',
      '2027-01-08 11번가 50000',
    ]);
  });

  it('moves only the given items', async () => {
    const source = await createObservedProduct(context, [45_000]);
    await observePrices(context, source, [{ price: 50_000, mallName: '옥션' }]);
    const target = await createProduct(context);
    await moveOffers(source, target, ['옥션:1']);
    assert.deepEqual(await listPoints(source), ['2027-01-07 11번가 45000']);
    assert.deepEqual(await listPoints(target), ['2027-01-08 옥션 50000']);
  });
});
