import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createApiClient } from '../../test/api.js';
import { createDeals } from '../../test/deals.js';
import { setUpTestContext } from '../../test/testContext.js';

const context = await setUpTestContext();
const api = createApiClient(context);

function createDatedDeals(titlesByTime) {
  const toPost = ([time, title]) => ({ title, postedAt: new Date(time) });
  return createDeals(context, Object.entries(titlesByTime).map(toPost));
}

async function listNamesByPage(query) {
  const pages = [];
  let cursor;
  do {
    const { body } = await api
      .get('/deals')
      .query({ ...query, cursor })
      .expect(200);
    pages.push(body.items.map((deal) => deal.name));
    cursor = body.nextCursor;
  } while (cursor);
  return pages;
}

describe('a search over several months', () => {
  it('pages newest first across month boundaries and empty months', async () => {
    await createDatedDeals({
      '2024-02-29T12:00:00Z': '햅쌀 1kg',
      '2026-11-30T23:59:59Z': '햅쌀 2kg',
      '2026-12-01T00:00:00Z': '햅쌀 3kg',
      '2026-12-31T20:00:00Z': '햅쌀 4kg',
      '2027-01-07T00:00:00Z': '햅쌀 5kg',
    });

    assert.deepEqual(await listNamesByPage({ q: '햅쌀', limit: 3 }), [
      ['햅쌀 5kg', '햅쌀 4kg', '햅쌀 3kg'],
      ['햅쌀 2kg', '햅쌀 1kg'],
    ]);
  });

  it('applies the mall and category filters', async () => {
    await createDatedDeals({
      '2026-09-01T00:00:00Z': '[옥션] 삼성 모니터',
      '2026-10-01T00:00:00Z': '[쿠팡] 삼성 노트북',
      '2026-11-01T00:00:00Z': '[옥션] 삼성농원 햅쌀',
    });

    const query = { q: '삼성', mall: ['옥션', 'G마켓'], category: 'digital' };
    assert.deepEqual(await listNamesByPage(query), [['삼성 모니터']]);
  });

  it('finds nothing in an empty table', async () => {
    assert.deepEqual(await listNamesByPage({ q: '햅쌀' }), [[]]);
  });
});

describe('a filter on several malls', () => {
  const TITLES_BY_TIME = {
    '2027-01-01T00:00:00Z': '[옥션] 생수',
    '2027-01-02T00:00:00Z': '[쿠팡] 두유',
    '2027-01-03T00:00:00Z': '[G마켓] 라면',
    '2027-01-04T00:00:00Z': '[쿠팡] 만두',
    '2027-01-05T00:00:00Z': '[옥션] 햅쌀',
  };

  it('pages through the deals of all of them, newest first', async () => {
    await createDatedDeals(TITLES_BY_TIME);

    assert.deepEqual(await listNamesByPage({ mall: ['쿠팡', '옥션'], limit: 2 }), [
      ['햅쌀', '만두'],
      ['두유', '생수'],
    ]);
  });

  it('lists a deal once when its mall is given twice', async () => {
    await createDatedDeals(TITLES_BY_TIME);

    assert.deepEqual(await listNamesByPage({ mall: ['G마켓', 'G마켓'] }), [['라면']]);
  });
});
