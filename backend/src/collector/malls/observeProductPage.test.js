import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createDeal } from '../../../test/deals.js';
import { setUpObservationTest } from '../../../test/observations.js';

const { context, malls, observeMalls, findOffers, countOutcomes, listRequestedUrls } =
  await setUpObservationTest();

const WATER = '제주 삼다수 2L 12병';
const MONITOR = 'LG 울트라기어 27GR93U 모니터';

function postDeal(name, price, shopUrl) {
  return createDeal(context, { title: `${name} (${price}원/무료)`, shopUrl });
}

async function addLinkedItem(fields) {
  const item = { mallName: 'G마켓', name: WATER, price: 11900, ...fields };
  const url = malls.addItem(item);
  return { url, deal: await postDeal(item.name, item.price, url) };
}

async function findProductId(deal) {
  return (await context.db.Deal.findByPk(deal.id)).productId;
}

describe('observeProductPage', () => {
  for (const mallName of [
    'G마켓',
    '옥션',
    '11번가',
    '쿠팡',
    '네이버',
    'SSG',
    '무신사',
    '롯데홈쇼핑',
    'tea.example',
  ]) {
    it(`records the offer on the ${mallName} page that a deal links to`, async () => {
      await addLinkedItem({ mallName });
      await observeMalls();
      assert.deepEqual(await findOffers(), [[WATER, mallName, 11900]]);
    });
  }

  it('gives a lone deal the product that its page creates', async () => {
    const { deal } = await addLinkedItem();
    await observeMalls();
    assert.equal(await findProductId(deal), (await context.db.SellerOffer.findOne()).productId);
  });

  it('keeps the price of a wrongly picked link away from the deal', async () => {
    const cableUrl = malls.addItem({ mallName: 'G마켓', name: '넥시 HDMI 케이블 2m', price: 9900 });
    const deal = await postDeal(MONITOR, 480000, cableUrl);
    await observeMalls();
    assert.equal(await findProductId(deal), null);
  });

  it('P3: records no price from the suggestion on a sold-out page', async () => {
    await addLinkedItem({ name: MONITOR, price: 480000, inStock: false });
    await observeMalls();
    assert.equal(await context.db.PricePoint.count(), 0);
    assert.deepEqual(await countOutcomes('G마켓'), { 'sold-out': 1 });
  });

  it('withdraws the offer of an item that sells out', async () => {
    const { url } = await addLinkedItem();
    await observeMalls();
    malls.sellOut(url);
    await observeMalls({ hours: 3 });
    assert.deepEqual(await findOffers(), [[WATER, 'G마켓', 'sold_out']]);
  });

  it('withdraws the offer of an item whose page is gone', async () => {
    const { url } = await addLinkedItem();
    await observeMalls();
    malls.removeItem(url);
    await observeMalls({ hours: 3 });
    assert.deepEqual(await findOffers(), [[WATER, 'G마켓', 'sold_out']]);
  });

  it('T6: starts a second history when the seller changes the pack of an item', async () => {
    const { url } = await addLinkedItem();
    await observeMalls();
    malls.updateItem(url, { name: '제주 삼다수 2L 6병', price: 6400 });
    await observeMalls({ hours: 3 });
    assert.deepEqual(await findOffers(), [
      ['제주 삼다수 2L 6병', 'G마켓', 6400],
      [WATER, 'G마켓', 11900],
    ]);
  });

  it('records only the option that is the product of the deal', async () => {
    const options = [
      { name: '6병', price: 6400 },
      { name: '12병', price: 11900 },
      { name: '24병', price: 22900 },
    ];
    const url = malls.addItem({
      mallName: 'G마켓',
      name: '제주 삼다수 2L 6병',
      price: 6400,
      options,
    });
    await postDeal(WATER, 10900, url);
    await observeMalls();
    assert.deepEqual(await findOffers(), [[WATER, 'G마켓', 11900]]);
  });

  it('counts a page as unmatched when no option is the product of the deal', async () => {
    const options = [
      { name: '6병', price: 6400 },
      { name: '24병', price: 22900 },
    ];
    const url = malls.addItem({ mallName: 'G마켓', name: '제주 삼다수 2L', price: 6400, options });
    await postDeal(WATER, 10900, url);
    await observeMalls();
    assert.deepEqual(await countOutcomes('G마켓'), { unmatched: 1 });
  });

  it('counts a page that shows no price', async () => {
    await addLinkedItem({ mallName: '컬리' });
    await observeMalls();
    assert.deepEqual(await countOutcomes('컬리'), { 'no-price': 1 });
  });

  it('requests no page from a mall that shows only list prices', async () => {
    await addLinkedItem({ mallName: '롯데온' });
    await observeMalls();
    assert.deepEqual(listRequestedUrls(), []);
  });
});
