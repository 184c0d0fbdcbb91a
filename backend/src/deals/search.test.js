import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createApiClient } from '../../test/api.js';
import { createDeal, createDeals } from '../../test/deals.js';
import { setUpTestContext } from '../../test/testContext.js';

const context = await setUpTestContext();
const api = createApiClient(context);

async function searchTitles(query) {
  const { body } = await api.get('/deals').query(query).expect(200);
  return body.items.map((deal) => deal.title);
}

describe('feed search', () => {
  const POSTS = [
    '[쿠팡]애플 에어팟 프로 2세대',
    '소화편한 우유 24팩',
    '횡성 한우 1++ 등심',
    '햅쌀 10kg',
    '삼성 ＳＳＤ 1TB',
    '100% 착즙 주스',
    '물티슈 100매',
  ].map((title) => ({ title }));

  const cases = [
    ['에어팟프로', ['[쿠팡]애플 에어팟 프로 2세대']],
    ['  프로   애플 ', ['[쿠팡]애플 에어팟 프로 2세대']],
    ['한우', ['횡성 한우 1++ 등심']],
    ['1++', ['횡성 한우 1++ 등심']],
    ['쌀', ['햅쌀 10kg']],
    ['ssd', ['삼성 ＳＳＤ 1TB']],
    ['100%', ['100% 착즙 주스']],
    ['에어팟 맥스', []],
    ["'; --", []],
    ['.*', []],
  ];
  for (const [q, expected] of cases) {
    it(`answers "${q}"`, async () => {
      await createDeals(context, POSTS);
      assert.deepEqual(await searchTitles({ q }), expected);
    });
  }

  it('finds a mall that the board keeps in its own column', async () => {
    await createDeal(context, { board: 'arca', title: '생수 2L 12병', boardMall: '쿠팡' });
    assert.deepEqual(await searchTitles({ q: '쿠팡 생수' }), ['생수 2L 12병']);
  });

  it('pages through the matches', async () => {
    await createDeals(context, [{ title: '햅쌀 4kg' }, { title: '찹쌀 2kg' }, { title: '쌀국수' }]);
    const { body } = await api.get('/deals').query({ q: '쌀', limit: 2 });
    assert.deepEqual(await searchTitles({ q: '쌀', cursor: body.nextCursor }), ['햅쌀 4kg']);
  });
});
