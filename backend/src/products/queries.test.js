import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { calculateUnitPrice } from '@salgak/common/unitPrice';
import { createDeals } from '../../test/deals.js';
import { createProduct } from '../../test/prices.js';
import { buildTitle, createNamedDeals, matchItems } from '../../test/products.js';
import { setUpTestContext } from '../../test/testContext.js';
import { extractSearchGrams } from '../core/textSearch.js';
import {
  findOtherPacks,
  findProduct,
  findProductsByMallItem,
  listProductKeys,
  searchProducts,
} from './queries.js';

const context = await setUpTestContext();

const createProducts = (names) =>
  matchItems(
    context,
    names.map((name, index) => ({ name, itemKey: `gmarket:${index}` })),
  );
const listNames = (products) => products.map((product) => product.name);
const searchNames = async (query, limit = 10) =>
  listNames(await searchProducts(context, { query, limit }));

describe('findProduct', () => {
  it('returns null for an unknown id', async () => {
    assert.equal(await findProduct(context, randomUUID()), null);
  });
});

describe('findOtherPacks', () => {
  it('returns the same item in other sizes and counts, smallest first', async () => {
    const [productId] = await createProducts([
      '가람솔 콜라 제로 355ml 24캔',
      '가람솔 콜라 제로 1.5L 12병',
      '가람솔 제로콜라 355ml 48캔',
    ]);
    assert.deepEqual(listNames(await findOtherPacks(context, productId)), [
      '가람솔 제로콜라 355ml 48캔',
      '가람솔 콜라 제로 1.5L 12병',
    ]);
  });

  it('leaves out packs that are counted in another unit', async () => {
    const [productId] = await createProducts(['가람솔 콜라 355ml 24캔', '가람솔 콜라 48캔']);
    assert.deepEqual(await findOtherPacks(context, productId), []);
  });

  it('leaves out other flavours', async () => {
    const [productId] = await createProducts([
      '가람솔 콜라 355ml 24캔',
      '가람솔 콜라 라임 355ml 48캔',
    ]);
    assert.deepEqual(await findOtherPacks(context, productId), []);
  });
});

describe('searchProducts', () => {
  it('finds all terms in any order and spacing', async () => {
    await createProducts(['애플 에어팟 프로 3세대', '애플 에어팟 4세대']);
    assert.deepEqual(await searchNames('에어팟프로 애플'), ['애플 에어팟 프로 3세대']);
  });

  it('lists products with a current price first', async () => {
    await createProducts(['햇쌀 10kg']);
    await createNamedDeals(context, ['가람솔 찰진 쌀 20kg', '가람솔 찰진 쌀 20kg']);
    assert.deepEqual(await searchNames('쌀', 1), ['가람솔 찰진 쌀 20kg']);
  });

  it('orders by which prices are known, and then by the length of the name', async () => {
    const priceSets = [{ currentLowest: 1, lowestEver: 1 }, { lowestEver: 1 }, {}];
    const products = priceSets.flatMap((prices, index) =>
      [2, 3, 4, 44, 60, 200].map((length) => ({
        name: `쌀${index}`.padEnd(length, '가'),
        searchText: '쌀',
        searchGrams: extractSearchGrams('쌀'),
        ...prices,
      })),
    );
    for (const fields of products.toReversed()) await createProduct(context, fields);
    assert.deepEqual(await searchNames('쌀', 20), listNames(products));
  });

  it('finds nothing for a query without terms', async () => {
    await createProducts(['햇쌀 10kg']);
    assert.deepEqual(await searchNames('!?'), []);
  });
});

describe('findProductsByMallItem', () => {
  it('T6: returns two packs of one mall item, comparable by unit price', async () => {
    const shopUrl = 'https://item.gmarket.co.kr/Item?goodscode=1234567890';
    const small = { title: buildTitle('가람솔 탄산수 500ml 24병', 9900), shopUrl };
    const large = { title: buildTitle('가람솔 탄산수 500ml 72병', 27_900), shopUrl };
    await createDeals(context, [small, large, small, large]);

    const products = await findProductsByMallItem(context, 'gmarket:1234567890');

    const unitPrices = products.map(({ pack, lowestEver }) =>
      calculateUnitPrice({ ...pack, price: lowestEver }),
    );
    assert.deepEqual(unitPrices, [83, 78]);
  });
});

describe('listProductKeys', () => {
  it('counts the deals of each wording', async () => {
    const [deal] = await createNamedDeals(context, [
      '두유 가람솔 24팩',
      '가람솔 두유 24팩',
      '가람솔 두유 24팩',
    ]);
    assert.deepEqual(await listProductKeys(context, deal.productId), [
      { normalizedKey: '가람솔두유24팩', name: '가람솔 두유 24팩', dealCount: 2 },
      { normalizedKey: '두유가람솔24팩', name: '두유 가람솔 24팩', dealCount: 1 },
    ]);
  });
});
