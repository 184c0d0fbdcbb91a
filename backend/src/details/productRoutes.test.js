import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { omit, pick } from 'es-toolkit';
import { createApiClient } from '../../test/api.js';
import { createDeals } from '../../test/deals.js';
import {
  createLinkedDeal,
  createObservedProduct,
  createProduct,
  observePrices,
} from '../../test/prices.js';
import { setUpTestContext } from '../../test/testContext.js';

const context = await setUpTestContext();
const api = createApiClient(context);

const getBody = async (path, query) => (await api.get(path).query(query).expect(200)).body;
const getDetail = ({ id }) => getBody(`/products/${id}`);

/** Two posts of one title make a product. */
async function createPostedProduct(post) {
  const [deal] = await createDeals(context, [post, post]);
  return { id: deal.productId };
}

describe('GET /products/:id', () => {
  it('is a 404 for an unknown id', async () => {
    await api.get(`/products/${randomUUID()}`).expect(404);
  });

  it('tags the product by its name', async () => {
    const post = { title: '[G마켓] 펩시 제로 콜라 355ml 24캔 (14,900원/무료)' };
    const [deal] = await createDeals(context, [post, post]);
    assert.deepEqual((await getDetail({ id: deal.productId })).product.tags, ['펩시', '콜라']);
  });

  it('gives the lows and since when the product has been observed', async () => {
    const { product } = await getDetail(
      await createObservedProduct(context, [52_000, 50_000, 51_000]),
    );
    assert.deepEqual(
      omit(product, ['id', 'name', 'imageUrl', 'category', 'tags', 'pack', 'unitPrice']),
      {
        currentLowest: 51_000,
        currentLowestMallName: '11번가',
        lowestEver: 50_000,
        lowestEverAt: '2027-01-06',
        lastPrice: { day: '2027-01-07', price: 51_000, mallName: '11번가' },
        observedSince: '2027-01-05',
        pointCount: 3,
      },
    );
  });

  it('orders sellers by price with shipping, and sold-out ones last', async () => {
    const product = await createProduct(context);
    await observePrices(context, product, [
      { mallName: '옥션', price: 30_900, shippingFee: 3000 },
      { mallName: '쿠팡', price: 29_000, inStock: false },
      { mallName: 'SSG', price: 32_400, shippingFee: null },
      { mallName: '11번가', price: 32_400 },
    ]);
    const { sellers } = await getDetail(product);
    assert.deepEqual(
      sellers.map((seller) => [
        seller.mallName,
        seller.totalPrice,
        seller.shippingFee,
        seller.priceNote,
      ]),
      [
        ['11번가', 32_400, 0, null],
        ['SSG', 32_400, null, null],
        ['옥션', 33_900, 3000, null],
        ['쿠팡', 29_000, 0, '품절'],
      ],
    );
  });

  it('lists cross-posts of one offer as one seller', async () => {
    const product = await createProduct(context);
    await createLinkedDeal(context, product, { price: 27_900 });
    await createLinkedDeal(context, product, { price: 27_900, board: 'clien' });
    assert.equal((await getDetail(product)).sellers.length, 1);
  });

  it('lists stale offers apart, and says why there is no verdict', async () => {
    const product = await createObservedProduct(context, Array(5).fill(50_000));
    context.clock.advance({ days: 1 });
    const { sellers, olderOffers, noVerdictReason } = await getDetail(product);
    assert.deepEqual(
      [sellers.length, olderOffers.length, noVerdictReason.code],
      [0, 1, 'no_current_price'],
    );
  });

  it('lists recent deals with their difference from the current lowest price', async () => {
    const product = await createObservedProduct(context, [50_000]);
    await createLinkedDeal(context, product, { price: 45_000, daysAgo: 20 });
    await createLinkedDeal(context, product, { price: 47_000, daysAgo: 10 });
    const { recentDeals } = await getDetail(product);
    assert.deepEqual(
      recentDeals.map(({ difference }) => difference),
      [-3000, -5000],
    );
  });

  it('compares other packs by unit price, at their last price when none is current', async () => {
    await createPostedProduct({ title: '[G마켓] 코카콜라 제로 355ml 24캔 (17,040원/무료)' });
    context.clock.advance({ days: 3 });
    const product = await createPostedProduct({
      title: '[G마켓] 코카콜라 제로 355ml 48캔 (27,900원/무료)',
    });
    const [otherPack] = (await getDetail(product)).otherPacks;
    assert.deepEqual(pick(otherPack, ['price', 'unitPrice']), {
      price: 17_040,
      unitPrice: { price: 200, unit: 'ml' },
    });
  });
});

describe('GET /products/:id/prices', () => {
  it("gives each day's lowest price with its mall, and marks deals", async () => {
    const product = await createObservedProduct(context, [52_000, 50_000]);
    const deal = await createLinkedDeal(context, product, { price: 45_000, daysAgo: 1 });
    const low = { day: '2027-01-07', price: 45_000, mallName: 'G마켓' };
    assert.deepEqual(await getBody(`/products/${product.id}/prices`), {
      range: '1y',
      from: '2026-01-08',
      to: '2027-01-08',
      points: [
        { day: '2027-01-06', price: 52_000, mallName: '11번가', dealId: null },
        { ...low, dealId: deal.id },
      ],
      rangeLow: { ...low, dealId: deal.id },
      allTimeLow: low,
    });
  });

  it('is empty for a product without prices', async () => {
    const { id } = await createProduct(context);
    const { points, rangeLow, allTimeLow } = await getBody(`/products/${id}/prices`, {
      range: 'all',
    });
    assert.deepEqual([points, rangeLow, allTimeLow], [[], null, null]);
  });

  it('rejects an unknown range', async () => {
    const { id } = await createProduct(context);
    await api.get(`/products/${id}/prices?range=2y`).expect(400);
  });
});

describe('GET /products', () => {
  const post = {
    title: '[G마켓] 코카콜라 제로 355ml 48캔 (27,900원/무료)',
    shopUrl: 'https://item.gmarket.co.kr/Item?goodscode=4740816628',
  };

  async function searchProductIds(q) {
    const { matchedBy, items } = await getBody('/products', { q });
    return { matchedBy, ids: items.map(({ id }) => id) };
  }

  it('finds a product by words', async () => {
    const { id } = await createPostedProduct(post);
    assert.deepEqual(await searchProductIds('제로 코카콜라'), { matchedBy: 'words', ids: [id] });
  });

  it('finds a product by a mall link inside shared text', async () => {
    const { id } = await createPostedProduct(post);
    const text = '[G마켓] 이거 봐!\n(http://item.gmarket.co.kr/Item?goodsCode=4740816628)에서 샀어';
    assert.deepEqual(await searchProductIds(text), { matchedBy: 'link', ids: [id] });
  });

  it('finds a product by a short link that a post had', async () => {
    const shopUrl = 'https://link.gmarket.co.kr/aB3dE';
    const { id } = await createPostedProduct({ ...post, shopUrl, resolvedShopUrl: post.shopUrl });
    assert.deepEqual(await searchProductIds(shopUrl), { matchedBy: 'link', ids: [id] });
  });

  it('finds nothing for a link to an item that is not tracked', async () => {
    await createPostedProduct(post);
    const text = '코카콜라 https://item.gmarket.co.kr/Item?goodscode=1111111';
    assert.deepEqual(await searchProductIds(text), { matchedBy: 'link', ids: [] });
  });

  it('rejects a missing query', async () => {
    await api.get('/products').expect(400);
  });
});
