import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { subHours, subMinutes } from 'date-fns';
import { range } from 'es-toolkit';
import { createApiClient } from '../../test/api.js';
import { createDeal, createDeals } from '../../test/deals.js';
import { setUpTestContext } from '../../test/testContext.js';

const context = await setUpTestContext();
const { db, clock } = context;
const api = createApiClient(context);

const getIds = (deals) => deals.map((deal) => deal.id);
const getFeed = async (query) => (await api.get('/deals').query(query).expect(200)).body;
const getFeedIds = async (query) => getIds((await getFeed(query)).items);
const createManyDeals = (count) => createDeals(context, Array(count).fill({}));

describe('GET /deals', () => {
  it('lists deals newest first', async () => {
    const [older, newer] = await createDeals(context, [
      { postedAt: subMinutes(clock.now(), 10) },
      { postedAt: subMinutes(clock.now(), 1) },
    ]);
    assert.deepEqual(await getFeedIds(), [newer.id, older.id]);
  });

  it('presents what the title says', async () => {
    await createDeal(context, { title: '[지마켓]코카콜라 제로 355ml 48캔 (27,900원/무료)' });
    const [{ name, mallName, price, shippingFee, unitPrice, source }] = (await getFeed()).items;
    assert.deepEqual(
      { name, mallName, price, shippingFee, unitPrice, source },
      {
        name: '코카콜라 제로 355ml 48캔',
        mallName: 'G마켓',
        price: 27900,
        shippingFee: 0,
        unitPrice: { price: 164, unit: 'ml' },
        source: { id: 1, name: '뽐뿌' },
      },
    );
  });

  it('hides deleted deals and keeps ended ones', async () => {
    const [, ended] = await createDeals(context, [{ status: 'deleted' }, { status: 'ended' }]);
    assert.deepEqual(await getFeedIds(), [ended.id]);
  });

  it('treats empty parameters as absent', async () => {
    const deal = await createDeal(context);
    assert.deepEqual(await getFeedIds('cursor&limit=30&category&mall&q&tag'), [deal.id]);
  });

  for (const query of ['limit=0', 'limit=101', 'category=cars', 'cursor=abc', 'q=a&q=b', 'q=%00']) {
    it(`rejects ${query}`, async () => {
      const { body } = await api.get(`/deals?${query}`).expect(400);
      assert.equal(body.error.code, 'invalid_input');
    });
  }
});

describe('feed filters', () => {
  const POSTS = [
    { title: '[11번가] 삼성 NVMe SSD 1TB (99,000원/무료)' },
    { title: '[쿠팡] 로지텍 무선 마우스 (29,000원/무료)', status: 'ended' },
    { title: '[11번가] 농심 신라면 40봉 (25,000원/무료)' },
    { title: '[옥션] 제주 삼다수 2L 12병 (11,000원/무료)' },
  ];
  const cases = [
    ['category=digital', [1, 0]],
    ['mall=11번가', [2, 0]],
    ['mall=쿠팡&mall=옥션', [3, 1]],
    ['category=digital&mall=11번가', [0]],
    ['category=digital&hideEnded=true', [0]],
    ['tag=로지텍', [1]],
  ];
  for (const [query, expectedIndexes] of cases) {
    it(`applies ${query}`, async () => {
      const deals = await createDeals(context, POSTS);
      const expected = expectedIndexes.map((index) => deals[index].id);
      assert.deepEqual(await getFeedIds(encodeURI(query)), expected);
    });
  }

  it('keeps only good verdicts with goodOnly', async () => {
    const [good] = await createManyDeals(2);
    await db.Deal.update({ verdictLevel: 'good' }, { where: { id: good.id } });
    assert.deepEqual(await getFeedIds({ goodOnly: true }), [good.id]);
  });
});

describe('feed paging', () => {
  it('returns 30 deals a page', async () => {
    await createManyDeals(31);
    const first = await getFeed();
    const second = await getFeed({ cursor: first.nextCursor });
    assert.deepEqual([first.items.length, second.items.length, second.nextCursor], [30, 1, null]);
  });

  it('reloads a listing at its snapshot without the deals that arrived since', async () => {
    const deal = await createDeal(context);
    const { snapshot } = await getFeed();
    await createDeal(context);
    assert.deepEqual(await getFeedIds({ snapshot }), [deal.id]);
  });

  it('neither repeats nor skips a deal while others arrive', async () => {
    const deals = await createManyDeals(4);
    const first = await getFeed({ limit: 2 });
    await createDeals(context, [{}, { postedAt: subHours(clock.now(), 1) }]);
    const second = await getFeed({ cursor: first.nextCursor });
    assert.deepEqual(getIds([...first.items, ...second.items]), getIds(deals).reverse());
  });
});

describe('popular feed', () => {
  it('orders the last day by votes and comments', async () => {
    const [quiet, voted, discussed] = await createDeals(context, [
      { upvotes: 9, downvotes: 8 },
      { upvotes: 30 },
      { sourceComments: 20 },
      { upvotes: 99, postedAt: subHours(clock.now(), 25) },
    ]);
    assert.deepEqual(await getFeedIds({ sort: 'popular' }), getIds([voted, discussed, quiet]));
  });

  it('continues from its cursor', async () => {
    const posts = range(3).map((upvotes) => ({ upvotes }));
    const [leastPopular] = await createDeals(context, posts);
    const { nextCursor: cursor } = await getFeed({ sort: 'popular', limit: 2 });
    assert.deepEqual(await getFeedIds({ sort: 'popular', cursor }), [leastPopular.id]);
  });
});

describe('GET /deals/new-count', () => {
  const countNewDeals = async (query) =>
    (await api.get('/deals/new-count').query(query).expect(200)).body.count;

  it('counts a deal that arrived late with an older posting time', async () => {
    await createDeal(context);
    const { snapshot } = await getFeed();
    await createDeal(context, { postedAt: subMinutes(clock.now(), 4) });
    assert.equal(await countNewDeals({ snapshot }), 1);
  });

  it('counts only deals that match the filters', async () => {
    const { snapshot } = await getFeed();
    await createDeals(context, [{ title: '제주 감귤 5kg' }, { title: '청송 사과 3kg' }]);
    assert.equal(await countNewDeals({ snapshot, q: '감귤' }), 1);
  });
});

describe('GET /malls', () => {
  it('lists malls by their number of deals', async () => {
    const titles = ['[쿠팡] 생수', '[지마켓] 라면', '[G마켓] 우유', '이름 없는 가게의 수건'];
    await createDeals(
      context,
      titles.map((title) => ({ title })),
    );
    const { body } = await api.get('/malls').expect(200);
    assert.deepEqual(body.items, [
      { name: 'G마켓', dealCount: 2 },
      { name: '쿠팡', dealCount: 1 },
    ]);
  });
});

describe('GET /sources', () => {
  it('marks a source as delayed from its third consecutive failure', async () => {
    await db.Source.update({ consecutiveFailures: 2 }, { where: { board: 'ppomppu' } });
    await db.Source.update({ consecutiveFailures: 3 }, { where: { board: 'clien' } });
    const { body } = await api.get('/sources').expect(200);
    const delayedNames = body.items.filter((item) => item.isDelayed).map((item) => item.name);
    assert.deepEqual(delayedNames, ['클리앙']);
  });
});
