import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { createLinkedDeal, createObservedProduct, observePrices } from '../../../test/prices.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { NotFoundError } from '../../core/errors.js';
import { setDealPriceVoided, setMallPriceVoided } from './priceCorrections.js';

const context = await setUpTestContext();
const { db } = context;

const applyCorrection = (correct, args) =>
  db.runTransaction((transaction) => correct(context, args, transaction));
const getLowestEver = async ({ id }) => (await db.Product.findByPk(id)).lowestEver;

describe('setDealPriceVoided', () => {
  const post = { postId: '1', price: 30_000 };
  const setVoided = (dealId, isVoided) => applyCorrection(setDealPriceVoided, { dealId, isVoided });

  async function createVoidedDeal() {
    const product = await createObservedProduct(context, Array(15).fill(50_000));
    const deal = await createLinkedDeal(context, product, post);
    await setVoided(deal.id, true);
    return { product, deal };
  }

  it('undoes the low, the drop and the badges', async () => {
    const { product, deal } = await createVoidedDeal();
    const { priceExclusion, verdictLevel, lowBadge } = await db.Deal.findByPk(deal.id);
    assert.deepEqual([priceExclusion, verdictLevel, lowBadge], ['voided', null, null]);
    assert.equal(await getLowestEver(product), 50_000);
    assert.equal(await db.PriceDrop.count(), 0);
  });

  it('outlasts a later poll of the post', async () => {
    const { product } = await createVoidedDeal();
    await createLinkedDeal(context, product, { ...post, upvotes: 5 });
    assert.equal(await getLowestEver(product), 50_000);
  });

  it('restores the price', async () => {
    const { product, deal } = await createVoidedDeal();
    await setVoided(deal.id, false);
    assert.equal(await getLowestEver(product), 30_000);
  });

  it('voids the cross-posts of the deal too', async () => {
    const product = await createObservedProduct(context, [50_000]);
    await createLinkedDeal(context, product, { ...post, board: 'clien' });
    await setVoided((await createLinkedDeal(context, product, post)).id, true);
    assert.equal(await getLowestEver(product), 50_000);
  });

  it('voids a cross-post that arrives later', async () => {
    const { product } = await createVoidedDeal();
    await createLinkedDeal(context, product, { ...post, board: 'clien' });
    assert.equal(await getLowestEver(product), 50_000);
  });

  it('does not apply to the price that the post is corrected to', async () => {
    const { product } = await createVoidedDeal();
    await createLinkedDeal(context, product, { ...post, price: 39_000 });
    assert.equal(await getLowestEver(product), 39_000);
  });

  it('rejects an unknown deal', async () => {
    await assert.rejects(setVoided(randomUUID(), true), NotFoundError);
  });
});

describe('setMallPriceVoided', () => {
  const setVoided = ({ id }, isVoided, price = 30_000) =>
    applyCorrection(setMallPriceVoided, { productId: id, mallName: '11번가', price, isVoided });

  it('voids past and later observations of the price', async () => {
    const product = await createObservedProduct(context, [50_000, 30_000, 50_000]);
    await setVoided(product, true);
    await observePrices(context, product, [{ price: 30_000 }]);
    assert.equal(await getLowestEver(product), 50_000);
  });

  it('keeps the same price at another mall', async () => {
    const product = await createObservedProduct(context, [50_000, 30_000]);
    await observePrices(context, product, [{ price: 30_000, mallName: '옥션' }]);
    await setVoided(product, true);
    assert.equal(await getLowestEver(product), 30_000);
  });

  it('restores the price', async () => {
    const product = await createObservedProduct(context, [50_000, 30_000, 50_000]);
    await setVoided(product, true);
    await setVoided(product, false);
    assert.equal(await getLowestEver(product), 30_000);
  });

  it('rejects a price that was never observed', async () => {
    const product = await createObservedProduct(context, [50_000]);
    await assert.rejects(setVoided(product, true, 12_345), NotFoundError);
  });
});
