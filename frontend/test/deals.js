import { range } from 'es-toolkit';

/** Builds a `DealCard` as `GET /deals` returns it. */
export function buildDeal(overrides) {
  return {
    id: 'deal-1',
    name: '코카콜라 제로 355ml 48캔',
    title: '[G마켓] 코카콜라 제로 355ml 48캔 (27,900원/무료)',
    url: 'https://community.example/posts/1',
    imageUrl: null,
    category: 'food',
    tags: ['코카콜라', '탄산음료'],
    mallName: 'G마켓',
    price: 27900,
    foreignPrice: null,
    priceCondition: null,
    priceNote: null,
    priceExclusion: null,
    shippingFee: 0,
    shippingNote: null,
    pack: { unit: 'ml', unitSize: 355, count: 48 },
    unitPrice: { price: 164, unit: 'ml' },
    isUsed: false,
    productId: null,
    verdictLevel: null,
    lowBadge: null,
    status: 'active',
    postedAt: '2026-03-02T03:00:00.000Z',
    source: { id: 1, name: '뽐뿌' },
    crossPostCount: 0,
    upvotes: 31,
    sourceComments: 42,
    ...overrides,
  };
}

/** Builds deals named "핫딜 <index>" for each index from `start` up to, but excluding, `end`. */
export function buildDeals(start, end) {
  return range(start, end).map((index) =>
    buildDeal({ id: `deal-${index}`, name: `핫딜 ${index}` }),
  );
}

export function buildFeedPage(items, overrides) {
  return { items, nextCursor: null, snapshot: 1, ...overrides };
}
