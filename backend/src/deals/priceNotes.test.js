import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createApiClient } from '../../test/api.js';
import { createDeals } from '../../test/deals.js';
import { createLinkedDeal, createObservedProduct } from '../../test/prices.js';
import { setUpTestContext } from '../../test/testContext.js';

const context = await setUpTestContext();
const api = createApiClient(context);

const getFirstCard = async () => (await api.get('/deals').expect(200)).body.items[0];

describe('the price note of a card', () => {
  it('warns of an outlier', async () => {
    const product = await createObservedProduct(context, [59_000, 59_000, 59_000]);
    await createLinkedDeal(context, product, { price: 5900 });
    assert.equal((await getFirstCard()).priceNote, '가격 확인 필요');
  });

  it('names a condition that only a cross-post states', async () => {
    await createDeals(context, [
      { title: '[G마켓] 코카콜라 제로 355ml 48캔 (27,900원/무료)' },
      { title: '[G마켓] 코카콜라 제로 355ml 48캔 (삼성카드 27,900원/무료)', board: 'clien' },
    ]);
    assert.equal((await getFirstCard()).priceNote, '카드 할인가');
  });
});
