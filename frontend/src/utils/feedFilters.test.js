import { buildDeal } from '../../test/deals';
import { filterDeals } from './feedFilters';

const DEALS = [
  buildDeal({ id: 'cola', status: 'ended' }),
  buildDeal({
    id: 'earbuds',
    title: '[쿠팡] 애플 에어팟 프로 2세대',
    category: 'digital',
    mallName: '쿠팡',
    tags: ['애플'],
    verdictLevel: 'good',
  }),
];

describe('filterDeals', () => {
  it.each([
    { category: 'digital' },
    { malls: ['쿠팡', '옥션'] },
    { tag: '애플' },
    { query: '에어팟프로' },
    { hideEnded: true },
    { goodOnly: true },
  ])('applies %j', (filters) => {
    expect(filterDeals(DEALS, filters).map((deal) => deal.id)).toEqual(['earbuds']);
  });

  it('keeps every deal without filters', () => {
    expect(filterDeals(DEALS, {})).toHaveLength(2);
  });
});
