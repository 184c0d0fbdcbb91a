import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createDeal } from '../../../test/deals.js';
import { renderTsv } from '../../../test/mallFeeds.js';
import { setUpObservationTest } from '../../../test/observations.js';
import { FEED_FORMATS } from '../../malls/feeds/parseFeed.js';

const { context, malls, observeMalls, configureFeed, findOffers, countOutcomes } =
  await setUpObservationTest();

const MALL = '하이마트';

function addItems() {
  return [
    malls.addItem({ mallName: MALL, name: '제주 삼다수 2L 12병', price: 11900 }),
    malls.addItem({ mallName: MALL, name: '농심 신라면 120g 20봉', price: 13900 }),
    malls.addItem({ mallName: MALL, name: '오뚜기 똠얌꿍 500g', price: 4900 }),
  ];
}

async function observeFirstDay() {
  configureFeed(MALL);
  const urls = addItems();
  await observeMalls();
  return urls;
}

const findPrices = async () => (await findOffers()).map(([, , price]) => price);

describe('observeFeed', () => {
  for (const format of FEED_FORMATS) {
    it(`records the items of a ${format} feed`, async () => {
      configureFeed(MALL, { format, encoding: 'euc-kr' });
      addItems();
      await observeMalls();
      assert.deepEqual(await findOffers(), [
        ['제주 삼다수 2L 12병', MALL, 11900],
        ['농심 신라면 120g 20봉', MALL, 13900],
        ['오뚜기 똠얌꿍 500g', MALL, 4900],
      ]);
    });
  }

  it('withdraws an item that a full feed no longer lists', async () => {
    const [, ramenUrl] = await observeFirstDay();
    malls.removeItem(ramenUrl);
    await observeMalls({ days: 1 });
    assert.deepEqual(await findPrices(), [11900, 'sold_out', 4900]);
  });

  it('keeps the offer of an item whose name was only reworded', async () => {
    const [waterUrl] = await observeFirstDay();
    malls.updateItem(waterUrl, { name: '제주삼다수 2L 12병', price: 10900 });
    await observeMalls({ days: 1 });
    assert.deepEqual(await findPrices(), [10900, 13900, 4900]);
  });

  it('applies a summary feed without withdrawing what it leaves out', async () => {
    const [waterUrl, ramenUrl] = await observeFirstDay();
    configureFeed(MALL, { isSummary: true });
    await observeMalls({ hours: 1 });
    malls.sellOut(waterUrl);
    malls.removeItem(ramenUrl);
    await observeMalls({ hours: 3 });
    assert.deepEqual(await findPrices(), ['sold_out', 13900, 4900]);
  });

  it('applies only the last change of an item that a summary feed repeats', async () => {
    const [waterUrl, ramenUrl] = await observeFirstDay();
    const water = { id: 1, title: '제주 삼다수 2L 12병', link: waterUrl };
    const ramen = { id: 2, title: '농심 신라면 120g 20봉', link: ramenUrl };
    configureFeed(MALL, { isSummary: true });
    malls.setFeedEditor(MALL, () =>
      renderTsv(
        { ...water, price_pc: 9900, class: 'U' },
        { ...ramen, price_pc: 12900, class: 'U' },
        { ...water, price_pc: 12500, class: 'U' },
        { ...ramen, price_pc: 12900, class: 'D' },
      ),
    );
    await observeMalls({ hours: 1 });
    assert.deepEqual(await findPrices(), [12500, 'sold_out', 4900]);
  });

  it("gives a shop's pages the mall name of its feed", async () => {
    configureFeed('tea.example');
    context.config.MALL_FEEDS[0].mallName = '찻집';
    await createDeal(context, {
      shopUrl: malls.addItem({ mallName: 'tea.example', name: '보성 녹차 100g', price: 9900 }),
    });
    await observeMalls();
    assert.deepEqual(await findOffers(), [['보성 녹차 100g', '찻집', 9900]]);
  });

  it('reports an invalid row and stores the others', async () => {
    malls.setFeedEditor(MALL, (text) => text.replace('13900', '전화문의'));
    await observeFirstDay();
    const { lastError } = await context.db.ObservationTarget.findOne();
    assert.equal(
      lastError,
      'line 3: price_pc: expected a positive amount in whole won, got "전화문의"',
    );
    assert.deepEqual(await countOutcomes(MALL), { ok: 2, 'invalid-row': 1 });
  });

  for (const invalidPrice of ['전화문의', '13\t900']) {
    it(`does not withdraw an item whose price is ${JSON.stringify(invalidPrice)}`, async () => {
      await observeFirstDay();
      malls.setFeedEditor(MALL, (text) => text.replace('13900', invalidPrice));
      await observeMalls({ days: 1 });
      assert.deepEqual(await findPrices(), [11900, 13900, 4900]);
    });
  }

  const cuts = {
    'inside a row': (text) => text.slice(0, text.indexOf('13900') + 2),
    'at a line end': (text) => text.split('\n').slice(0, 2).join('\n'),
    'after its header': (text) => text.split('\n')[0],
    'to nothing': () => '',
  };
  for (const [position, cutFeed] of Object.entries(cuts)) {
    it(`withdraws nothing when the feed is cut ${position}`, async () => {
      await observeFirstDay();
      malls.setFeedEditor(MALL, cutFeed);
      await observeMalls({ days: 1 });
      assert.deepEqual(await findPrices(), [11900, 13900, 4900]);
    });
  }

  it('withdraws the last item of a feed once a second day confirms its absence', async () => {
    const urls = await observeFirstDay();
    malls.removeItem(urls.at(-1));
    await observeMalls({ days: 1 });
    await observeMalls({ days: 1 });
    assert.deepEqual(await findPrices(), [11900, 13900, 'sold_out']);
  });
});
