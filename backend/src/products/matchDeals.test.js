import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createDeal, createDeals } from '../../test/deals.js';
import {
  buildTitle,
  createNamedDeals,
  getProductId,
  listProductGroups,
} from '../../test/products.js';
import { resetDatabase } from '../../test/resetDatabase.js';
import { setUpTestContext } from '../../test/testContext.js';

const context = await setUpTestContext();
const { db } = context;

const SOY_MILK = '가람솔 검은콩 두유 190ml 24팩';
const REWORDED_SOY_MILK = '가람솔 두유 검은콩 190ml x 24개';
const SHAMPOO = '누리봄 샴푸 500ml 2개';
const SHOP_URL = 'https://item.gmarket.co.kr/Item?goodscode=1234567890';

const editDeal = (deal, fields) =>
  createDeal(context, { postId: deal.sourcePostId, title: deal.title, ...fields });

describe('matching new deals', () => {
  it('creates no product for a first deal', async () => {
    await createNamedDeals(context, [SOY_MILK]);
    assert.equal(await db.Product.count(), 0);
  });

  it('links both deals when a second one has the same key', async () => {
    await createNamedDeals(context, [SOY_MILK]);
    await createNamedDeals(context, [SOY_MILK]);
    assert.deepEqual(await listProductGroups(context), [[SOY_MILK, SOY_MILK]]);
  });

  it('links both deals when a second one words the product differently', async () => {
    await createNamedDeals(context, [SOY_MILK, SHAMPOO]);
    await createNamedDeals(context, [REWORDED_SOY_MILK]);
    assert.deepEqual(await listProductGroups(context), [[SOY_MILK, REWORDED_SOY_MILK]]);
  });

  it('gives the product a name, category, pack and picture', async () => {
    await createDeal(context, { title: buildTitle(SOY_MILK), imageUrl: 'https://img.example/1' });
    await createNamedDeals(context, [REWORDED_SOY_MILK]);

    const attributes = ['name', 'category', 'pack', 'imageUrl'];
    assert.deepEqual(await db.Product.findOne({ attributes, raw: true }), {
      name: SOY_MILK,
      category: 'food',
      pack: { unit: 'ml', unitSize: 190, count: 24 },
      imageUrl: 'https://img.example/1',
    });
  });

  it('links an identical title at any price, for outlier detection to judge', async () => {
    await createDeals(
      context,
      [59_000, 5900].map((price) => ({ title: buildTitle(SHAMPOO, price) })),
    );
    assert.deepEqual(await listProductGroups(context), [[SHAMPOO, SHAMPOO]]);
  });

  it('separates a game from the console bundle with the same title', async () => {
    const toPost = (price) => ({ title: buildTitle('스위치2 별빛기사단', price) });
    await createDeals(context, [60_000, 718_000].map(toPost));
    assert.deepEqual(await listProductGroups(context), []);
  });

  it('separates used goods from new ones', async () => {
    await createNamedDeals(context, ['가람솔 모니터 GS2700', '가람솔 모니터 GS2700 (리퍼)']);
    assert.deepEqual(await listProductGroups(context), []);
  });

  it('creates no product for a repeated point event', async () => {
    const post = { title: '[네이버페이] 일일적립, 클릭 38원' };
    await createDeals(context, [post, post]);
    assert.equal(await db.Product.count(), 0);
  });

  it('creates no product for a repeated name of fillers alone', async () => {
    await createNamedDeals(context, ['인기 상품 2개', '인기 상품 2개']);
    assert.equal(await db.Product.count(), 0);
  });

  it('T5: keeps tiers and capacities apart', async () => {
    const names = ['갤럭시 S25', '갤럭시 S25+', '아이패드 (128GB)', '아이패드 (256GB)'];
    await createNamedDeals(context, [...names, ...names]);
    assert.deepEqual(
      await listProductGroups(context),
      names.map((name) => [name, name]),
    );
  });

  it('does not chain two capacities through a title that states none', async () => {
    await createNamedDeals(context, ['갤럭시 S25 256GB', '갤럭시 S25', '갤럭시 S25 512GB']);
    assert.deepEqual(await listProductGroups(context), [['갤럭시 S25 256GB', '갤럭시 S25']]);
  });

  it('does not chain two brands through a title that states none', async () => {
    const names = ['가람솔 연탄불고기 4팩', '연탄불고기 4팩', '누리봄 연탄불고기 4팩'];
    await createNamedDeals(context, names);
    assert.deepEqual(await listProductGroups(context), [[names[0], names[1]]]);
  });

  it('does not chain two unknown flavours through a title that states none', async () => {
    const names = ['가람솔 젤리 12봉 은하수', '가람솔 젤리 12봉', '가람솔 젤리 12봉 노을빛'];
    await createNamedDeals(context, names);
    assert.deepEqual(await listProductGroups(context), [names.slice(0, 2)]);
  });

  it('finds a product behind many newer ones that share its common words', async () => {
    const others = Array.from({ length: 60 }, (_, index) => `검은콩 두유 ${index}호 190ml 24팩`);
    await createNamedDeals(context, [SOY_MILK, ...others, REWORDED_SOY_MILK]);
    assert.deepEqual(await listProductGroups(context), [[SOY_MILK, REWORDED_SOY_MILK]]);
  });

  it('gives the same result one deal at a time as in one batch', async () => {
    const names = [
      '갤럭시 S25 256GB',
      SOY_MILK,
      '갤럭시 S25',
      SHAMPOO,
      '갤럭시 S25 512GB',
      REWORDED_SOY_MILK,
      '삼성 갤럭시 S25 512GB',
      SHAMPOO,
    ];
    await createNamedDeals(context, names);
    const expected = await listProductGroups(context);

    await resetDatabase(context);
    for (const name of names) await createNamedDeals(context, [name]);

    assert.deepEqual(await listProductGroups(context), expected);
  });

  it('creates one product when several workers store it at once', async () => {
    const names = [SOY_MILK, REWORDED_SOY_MILK, SOY_MILK, REWORDED_SOY_MILK];
    await Promise.all(names.map((name) => createNamedDeals(context, [name, name])));
    assert.equal(await db.Product.count(), 1);
  });
});

describe('matching changed deals', () => {
  it('moves an edited deal to the product that it now names', async () => {
    const [deal, , shampooDeal] = await createNamedDeals(context, [
      SOY_MILK,
      SOY_MILK,
      SHAMPOO,
      SHAMPOO,
    ]);
    const edited = await editDeal(deal, { title: buildTitle(SHAMPOO) });
    assert.equal(edited.productId, shampooDeal.productId);
  });

  it('unlinks a deal that is edited to an unknown product', async () => {
    const [deal] = await createNamedDeals(context, [SOY_MILK, SOY_MILK]);
    assert.equal((await editDeal(deal, { title: buildTitle(SHAMPOO) })).productId, null);
  });

  it('does not let a deal confirm its own earlier title', async () => {
    const [deal] = await createNamedDeals(context, [SOY_MILK]);
    await editDeal(deal, { title: buildTitle(REWORDED_SOY_MILK) });
    assert.equal(await db.Product.count(), 0);
  });

  it('unlinks a deleted deal', async () => {
    const [deal] = await createNamedDeals(context, [SOY_MILK, SOY_MILK]);
    assert.equal((await editDeal(deal, { status: 'deleted' })).productId, null);
  });

  it('does not count a deleted deal as the first of two', async () => {
    const [deal] = await createNamedDeals(context, [SOY_MILK]);
    await editDeal(deal, { status: 'deleted' });
    await createNamedDeals(context, [SOY_MILK]);
    assert.equal(await db.Product.count(), 0);
  });

  it('links a deal when its shop link arrives later', async () => {
    await createDeal(context, {
      title: buildTitle('가람솔 밴딩 반바지', 20_000),
      shopUrl: SHOP_URL,
    });
    const deal = await createDeal(context, { title: buildTitle('코튼 밴딩 반바지', 23_000) });
    assert.equal(deal.productId, null);

    await editDeal(deal, { shopUrl: SHOP_URL });

    assert.notEqual(await getProductId(context, deal), null);
  });
});
