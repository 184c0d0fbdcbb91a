import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { pick } from 'es-toolkit';
import { createApiClient } from '../../test/api.js';
import { createDeal } from '../../test/deals.js';
import {
  createLinkedDeal,
  createObservedProduct,
  createProduct,
  observePrices,
} from '../../test/prices.js';
import { setUpTestContext } from '../../test/testContext.js';

const context = await setUpTestContext({
  AFFILIATE_URL_TEMPLATES: JSON.stringify({ G마켓: 'https://affiliate.example/go?to={url}' }),
});
const api = createApiClient(context);

const getDetail = async ({ id }) => (await api.get(`/deals/${id}`).expect(200)).body;

describe('GET /deals/:id', () => {
  it('is a 404 for an unknown or malformed id', async () => {
    await api.get(`/deals/${randomUUID()}`).expect(404);
    await api.get('/deals/1').expect(404);
  });

  it('hides a deleted deal', async () => {
    const deal = await createDeal(context, { postId: '1' });
    await createDeal(context, { postId: '1', status: 'deleted' });
    await api.get(`/deals/${deal.id}`).expect(404);
  });

  it('says that a deal without a product has no history', async () => {
    const detail = await getDetail(await createDeal(context));
    assert.deepEqual(
      pick(detail, ['product', 'verdict', 'noVerdictReason', 'priorDeals', 'sellers']),
      {
        product: null,
        verdict: null,
        noVerdictReason: { code: 'no_history', message: '가격 이력 없음' },
        priorDeals: [],
        sellers: [],
      },
    );
  });

  it('sends the shop link through the affiliate template', async () => {
    const deal = await createDeal(context, {
      shopUrl: 'https://item.gmarket.co.kr/Item?goodscode=12345',
    });
    assert.equal(
      (await getDetail(deal)).outboundUrl,
      'https://affiliate.example/go?to=https%3A%2F%2Fitem.gmarket.co.kr%2FItem%3Fgoodscode%3D12345',
    );
  });

  it('links every cross-post with its counts, the opened post first', async () => {
    const product = await createProduct(context);
    await createLinkedDeal(context, product, { price: 27_900, postId: '1', sourceComments: 42 });
    const deal = await createLinkedDeal(context, product, {
      price: 27_900,
      postId: '2',
      board: 'clien',
      sourceComments: 7,
    });
    const { posts } = await getDetail(deal);
    assert.deepEqual(
      posts.map(({ source, url, sourceComments }) => [source.name, url, sourceComments]),
      [
        ['클리앙', 'https://board.example/2', 7],
        ['뽐뿌', 'https://board.example/1', 42],
      ],
    );
  });

  it('lists earlier deals with their difference, folding cross-posts', async () => {
    const product = await createProduct(context);
    await createLinkedDeal(context, product, { price: 26_900, daysAgo: 60 });
    await createLinkedDeal(context, product, { price: 28_900, daysAgo: 30 });
    await createLinkedDeal(context, product, { price: 28_900, daysAgo: 30, board: 'arca' });
    await createLinkedDeal(context, product, { price: 27_900, daysAgo: 1, board: 'arca' });
    const deal = await createLinkedDeal(context, product, { price: 27_900, daysAgo: 1 });
    await createLinkedDeal(context, product, { price: 25_000 });
    const { priorDeals } = await getDetail(deal);
    assert.deepEqual(
      priorDeals.map((prior) => pick(prior, ['price', 'difference', 'crossPostCount'])),
      [
        { price: 28_900, difference: 1000, crossPostCount: 1 },
        { price: 26_900, difference: -1000, crossPostCount: 0 },
      ],
    );
  });
});

describe('the verdict of GET /deals/:id', () => {
  it('is good at 51,000 with a low of 50,000 and a reaction of 0.2 (acceptance check 7)', async () => {
    const product = await createObservedProduct(context, [55_000, 50_000, 56_000, 54_000, 55_000]);
    const deal = await createLinkedDeal(context, product, {
      price: 51_000,
      upvotes: 4,
      downvotes: 1,
    });
    assert.deepEqual((await getDetail(deal)).verdict, {
      level: 'good',
      line: '최저가 50,000원과 1,000원 차이예요',
      basis: 'deal',
      price: 51_000,
      yearLow: 50_000,
      reactionScore: 0.2,
    });
  });

  it('agrees with the card in the feed', async () => {
    const product = await createObservedProduct(context, Array(15).fill(50_000));
    const detail = await getDetail(await createLinkedDeal(context, product, { price: 45_000 }));
    const [card] = (await api.get('/deals?goodOnly=true')).body.items;
    assert.deepEqual(detail.deal, card);
    assert.deepEqual(
      [card.lowBadge, card.verdictLevel, detail.verdict.level],
      ['new', 'good', 'good'],
    );
  });

  it('is about the current lowest price once the deal has ended', async () => {
    const product = await createObservedProduct(context, Array(5).fill(60_000));
    const { deal, verdict } = await getDetail(
      await createLinkedDeal(context, product, { price: 50_000, status: 'ended' }),
    );
    assert.equal(deal.verdictLevel, null);
    assert.deepEqual(pick(verdict, ['level', 'basis', 'price']), {
      level: 'wait',
      basis: 'currentLowest',
      price: 60_000,
    });
  });

  it('P2: gives an outlier no low, drop or verdict', async () => {
    const product = await createObservedProduct(context, [59_000, 59_000, 59_000]);
    const detail = await getDetail(await createLinkedDeal(context, product, { price: 5900 }));
    assert.equal(detail.deal.priceExclusion, 'outlier');
    assert.equal(detail.product.lowestEver, 59_000);
    assert.equal(detail.noVerdictReason.code, 'outlier');
    assert.equal((await api.get('/drops')).body.total, 0);
  });

  it('P5: shows a card price with its condition, and the price for anyone as the lowest', async () => {
    const product = await createProduct(context);
    await observePrices(context, product, [{ price: 990_000 }]);
    const deal = await createLinkedDeal(context, product, {
      title: '[G마켓] 노트북 (삼성카드 900,000원/무료)',
    });
    const detail = await getDetail(deal);
    assert.equal(detail.product.currentLowest, 990_000);
    assert.deepEqual(
      detail.sellers.map(({ price, priceExclusion, isLowest }) => [
        price,
        priceExclusion,
        isLowest,
      ]),
      [
        [900_000, 'card', false],
        [990_000, null, true],
      ],
    );
  });

  it('P6: compares a new low with the previous low, not with itself', async () => {
    const product = await createObservedProduct(context, [52_000, 50_000, 53_000, 52_000]);
    const deal = await createLinkedDeal(context, product, { price: 45_000 });
    assert.equal((await getDetail(deal)).verdict.line, '이전 최저가 50,000원보다 5,000원 싸요');
  });
});
