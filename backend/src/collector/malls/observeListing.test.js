import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { range } from 'es-toolkit';
import { createDeal } from '../../../test/deals.js';
import { setUpObservationTest } from '../../../test/observations.js';

const { context, malls, observeMalls, configureListings, findOffers } =
  await setUpObservationTest();

const WATER = '제주 삼다수 2L 12병';

describe('observeListing', () => {
  for (const mallName of ['G마켓', '11번가', '오늘의집', 'SSG']) {
    it(`discovers products on the default ${mallName} listing`, async () => {
      configureListings();
      malls.addItem({ mallName, name: WATER, price: 11900, isListed: true });
      await observeMalls();
      assert.deepEqual(await findOffers(), [[WATER, mallName, 11900]]);
    });
  }

  it('makes one product of the same item at two malls', async () => {
    configureListings();
    malls.addItem({ mallName: 'G마켓', name: WATER, price: 11900, isListed: true });
    malls.addItem({ mallName: 'SSG', name: WATER, price: 12400, isListed: true });
    await observeMalls();
    const products = await context.db.Product.findAll();
    assert.deepEqual(
      products.map((product) => product.currentLowest),
      [11900],
    );
  });

  it('keeps the offer of an item that leaves the listing', async () => {
    configureListings();
    const url = malls.addItem({ mallName: 'SSG', name: WATER, price: 11900, isListed: true });
    malls.addItem({ mallName: 'SSG', name: '농심 신라면 120g 20봉', price: 13900, isListed: true });
    await observeMalls();
    malls.updateItem(url, { isListed: false });
    await observeMalls({ days: 1 });
    assert.deepEqual((await findOffers())[0], [WATER, 'SSG', 11900]);
  });

  it('records no from-price', async () => {
    configureListings();
    const options = [
      { name: '6병', price: 6400 },
      { name: '12병', price: 11900 },
    ];
    malls.addItem({ mallName: 'G마켓', name: WATER, price: 6400, options, isListed: true });
    await observeMalls();
    assert.deepEqual(await findOffers(), []);
  });

  it('pages through the catalogue of a Cafe24 shop that a deal links to', async () => {
    const [shopUrl] = range(250).map((index) =>
      malls.addItem({
        mallName: 'tea.example',
        name: `티젠 찻잔 TZ${1000 + index}`,
        price: 9900,
        isListed: true,
      }),
    );
    await createDeal(context, { shopUrl });
    await observeMalls();
    assert.equal(await context.db.SellerOffer.count(), 250);
  });
});
