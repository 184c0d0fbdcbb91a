const POSTED_AT = '2027-01-08T03:00:00.000Z';
const SHOP_URL = 'https://mall.example/items/1';
const SOURCE = { id: 1, name: '뽐뿌' };

const ITEM = {
  name: '코카콜라 제로 355ml 48캔',
  imageUrl: null,
  category: 'food',
  tags: ['코카콜라', '콜라'],
  pack: { unit: 'ml', unitSize: 355, count: 48 },
  unitPrice: { price: 164, unit: 'ml' },
};

const OFFER = {
  mallName: 'G마켓',
  price: 27900,
  priceNote: null,
  priceExclusion: null,
  shippingFee: 0,
  shippingNote: null,
};

const POST = {
  source: SOURCE,
  url: 'https://community.example/posts/1',
  status: 'active',
  postedAt: POSTED_AT,
  upvotes: 31,
  sourceComments: 42,
};

export const PRODUCT_CARD = {
  ...ITEM,
  id: '00000000-0000-4000-8000-0000000000a1',
  currentLowest: 27900,
  lowestEver: 27900,
  lowestEverAt: '2027-01-08',
};

export const DEAL_CARD = {
  ...ITEM,
  ...OFFER,
  ...POST,
  id: '00000000-0000-4000-8000-0000000000d1',
  title: '[G마켓] 코카콜라 제로 355ml 48캔 (27,900원/무료)',
  foreignPrice: null,
  priceCondition: null,
  isUsed: false,
  productId: PRODUCT_CARD.id,
  verdictLevel: 'good',
  lowBadge: 'new',
  crossPostCount: 0,
};

const PAST_DEAL = {
  ...POST,
  ...OFFER,
  dealId: '00000000-0000-4000-8000-0000000000d0',
  title: '[G마켓] 코카콜라 제로 355ml 48캔 (28,900원/무료)',
  status: 'ended',
  postedAt: '2026-11-22T03:00:00.000Z',
  downvotes: 0,
  price: 28900,
  foreignPrice: null,
  crossPostCount: 0,
  difference: 1000,
};

const PRICE_DETAIL = {
  product: {
    ...PRODUCT_CARD,
    currentLowestMallName: 'G마켓',
    lastPrice: { price: 27900, day: '2027-01-08', mallName: 'G마켓' },
    observedSince: '2026-09-01',
    pointCount: 5,
  },
  verdict: {
    level: 'good',
    line: '이전 최저가 28,900원보다 1,000원 싸고 반응도 좋아요',
    basis: 'deal',
    price: 27900,
    yearLow: 27900,
    reactionScore: 0.46,
  },
  noVerdictReason: null,
  sellers: [
    {
      ...OFFER,
      id: `deal:${DEAL_CARD.id}`,
      origin: 'deal',
      dealId: DEAL_CARD.id,
      sourceName: SOURCE.name,
      totalPrice: 27900,
      isLowest: true,
      url: SHOP_URL,
      checkedAt: POSTED_AT,
    },
  ],
  olderOffers: [],
  otherPacks: [],
  analysis: {
    suitedFor: '48개 묶음이라 쟁여 두고 드시는 분께 맞아요',
    notable: ['평소 가격 33,900원보다 18% 싸요'],
    checkPoints: [],
    reaction: '추천 31 · 비추천 0, 좋다는 댓글이 더 많아요',
  },
};

const POINTS = [
  { day: '2026-09-01', price: 34900, mallName: '옥션', dealId: null },
  { day: '2026-10-15', price: 33900, mallName: '11번가', dealId: null },
  { day: '2026-11-22', price: 28900, mallName: 'G마켓', dealId: PAST_DEAL.dealId },
  { day: '2027-01-07', price: 33900, mallName: '11번가', dealId: null },
  { day: '2027-01-08', price: 27900, mallName: 'G마켓', dealId: DEAL_CARD.id },
];

const DROP = {
  product: PRODUCT_CARD,
  oldPrice: 33900,
  newPrice: 27900,
  percent: 17.7,
  mallName: 'G마켓',
  lowBadge: 'new',
  droppedAt: POSTED_AT,
};

const DISCOUNT_CODE = {
  id: '00000000-0000-4000-8000-0000000000c1',
  kind: 'travel',
  site: '아고다',
  siteUrl: 'https://travel.example/',
  code: 'STUB8',
  benefit: '일본 호텔 8% 할인',
  expiresAt: null,
  lastCheckedAt: '2027-01-08',
  valid: true,
  source: { type: 'official', name: '공식 페이지', url: 'https://travel.example/deals' },
};

/** Response bodies by route, for the routes that guests can call. */
export const DEAL_FIXTURES = {
  'GET /health/live': { status: 'ok' },
  'GET /deals': { items: [DEAL_CARD], nextCursor: null, snapshot: 1 },
  'GET /deals/new-count': { count: 0 },
  'GET /deals/:dealId': {
    ...PRICE_DETAIL,
    deal: DEAL_CARD,
    outboundUrl: SHOP_URL,
    posts: [{ ...POST, dealId: DEAL_CARD.id, downvotes: 0 }],
    priorDeals: [PAST_DEAL],
  },
  'GET /malls': { items: [{ name: 'G마켓', dealCount: 1 }] },
  'GET /sources': { items: [{ ...SOURCE, lastCheckedAt: POSTED_AT, isDelayed: false }] },
  'GET /products': { matchedBy: 'words', items: [PRODUCT_CARD] },
  'GET /products/:productId': { ...PRICE_DETAIL, recentDeals: [PAST_DEAL] },
  'GET /products/:productId/prices': {
    range: '1y',
    from: '2026-01-08',
    to: '2027-01-08',
    points: POINTS,
    rangeLow: POINTS.at(-1),
    allTimeLow: { day: '2027-01-08', price: 27900, mallName: 'G마켓' },
  },
  'GET /drops': { items: [DROP], nextCursor: null, total: 1 },
  'GET /codes': { items: [DISCOUNT_CODE] },
};
