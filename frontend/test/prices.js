import { buildDeal } from './deals';

export const PRODUCT = {
  id: 'product-1',
  name: '코카콜라 제로 355ml 48캔',
  imageUrl: null,
  category: 'food',
  currentLowest: 27900,
  currentLowestMallName: 'G마켓',
  unitPrice: { price: 164, unit: 'ml' },
  lowestEver: 26900,
  lowestEverAt: '2025-11-22',
  lastPrice: { price: 27900, day: '2025-12-02', mallName: 'G마켓' },
  observedSince: '2025-03-01',
  pointCount: 12,
};

export function buildSeller(overrides) {
  return {
    id: 'offer-1',
    origin: 'mall',
    mallName: '옥션',
    price: 30900,
    shippingFee: 3000,
    shippingNote: null,
    totalPrice: 33900,
    priceExclusion: null,
    priceNote: null,
    isLowest: false,
    url: 'https://mall.example/items/2',
    checkedAt: '2025-12-01T21:10:00.000Z',
    ...overrides,
  };
}

/** Builds a body that serves as both `GET /deals/:id` and `GET /products/:id`. */
export function buildDetail(overrides) {
  return {
    deal: buildDeal({ productId: PRODUCT.id }),
    outboundUrl: 'https://mall.example/items/1',
    posts: [],
    product: PRODUCT,
    verdict: { level: 'good', line: '1년 최저가와 1,000원 차이예요', basis: 'deal' },
    noVerdictReason: null,
    priorDeals: [],
    recentDeals: [],
    sellers: [],
    olderOffers: [],
    otherPacks: [],
    analysis: { suitedFor: null, notable: [], checkPoints: [], reaction: null },
    ...overrides,
  };
}
