import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setUpTestContext } from '../../../test/testContext.js';
import { lockCatalog } from '../../core/locks.js';
import { createMallItem } from '../../malls/mallItem.js';
import { mergeProducts, splitProductKey } from '../productCorrections.js';
import { recordBatch } from './recordBatch.js';
import { prepareBatch, storeItems } from './storeItems.js';

const context = await setUpTestContext();
const { db, clock } = context;

const WATER = { itemKey: 'ssg:1', name: '제주 삼다수 2L 12병', price: 11900 };
const RAMEN = { itemKey: 'ssg:2', name: '농심 신라면 120g 20봉', price: 13900 };

function buildItem(fields) {
  return { ...createMallItem({ url: 'https://www.ssg.com/', ...fields }), mallName: 'SSG' };
}

const storeFields = (...fieldsList) => storeItems(context, fieldsList.map(buildItem));

const findOffers = () => db.SellerOffer.findAll({ order: ['itemKey'], raw: true });
const findOfferProductIds = async () => (await findOffers()).map((offer) => offer.productId);

async function storeAndMergeProducts() {
  await storeFields(WATER, RAMEN);
  const [targetId, sourceId] = await findOfferProductIds();
  await db.runTransaction((transaction) =>
    mergeProducts(context, { sourceId, targetId }, transaction),
  );
  return { sourceId, targetId };
}

describe('recordBatch', () => {
  it('keeps the price of a later batch that was recorded first', async () => {
    const earlierBatch = await prepareBatch(context, [buildItem(WATER)]);
    clock.advance({ seconds: 1 });
    await storeFields({ ...WATER, price: 12900 });
    await recordBatch(context, earlierBatch);
    const [offer] = await findOffers();
    assert.equal(offer.price, 12900);
  });
});

describe('storeItems', () => {
  it('counts its items by outcome', async () => {
    const counts = await storeFields(
      WATER,
      { ...RAMEN, inStock: false },
      { ...WATER, itemKey: 'ssg:3', isFromPrice: true },
      { itemKey: 'ssg:4', name: '여름 의류 모음전', price: 9900 },
    );
    assert.deepEqual(counts, { ok: 1, 'sold-out': 1, 'no-price': 1, unmatched: 1 });
  });

  it('creates no product for a sold-out item', async () => {
    await storeFields({ ...WATER, inStock: false });
    assert.equal(await db.Product.count(), 0);
  });

  it('takes the cheapest variant that is in stock', async () => {
    await storeFields({ ...WATER, price: 12900 }, WATER, { ...WATER, price: 9900, inStock: false });
    assert.deepEqual(
      (await findOffers()).map((offer) => offer.price),
      [11900],
    );
  });

  it('records known items while another transaction holds the catalog lock', async () => {
    await storeFields(WATER);
    await db.runTransaction(async (transaction) => {
      await lockCatalog(context, transaction);
      assert.equal((await storeFields(WATER)).ok, 1);
    });
  });

  it('follows a merge of products', async () => {
    const { targetId } = await storeAndMergeProducts();
    clock.advance({ days: 1 });
    await storeFields(WATER, RAMEN);
    assert.deepEqual(await findOfferProductIds(), [targetId, targetId]);
  });

  it('follows a split of a product', async () => {
    const { sourceId, targetId } = await storeAndMergeProducts();
    const { normalizedKey } = await db.Product.findByPk(sourceId);
    const productIds = await db.runTransaction((transaction) =>
      splitProductKey(context, { productId: targetId, normalizedKey }, transaction),
    );
    clock.advance({ days: 1 });
    await storeFields(WATER, RAMEN);
    assert.deepEqual(await findOfferProductIds(), productIds);
  });
});
