import { pick } from 'es-toolkit';
import { DEAL_CARD, PRODUCT_CARD } from './dealFixtures.js';

const createdAt = '2027-01-08T03:05:00.000Z';

const USER = {
  id: '00000000-0000-4000-8000-0000000000b1',
  email: 'stub@salgak.example',
  nickname: '스텁회원',
  hasPassword: true,
  createdAt,
};

export const STUB_TOKENS = { accessToken: 'stub-access-token', refreshToken: 'stub-refresh-token' };

const SESSION = { ...STUB_TOKENS, user: USER };
const PREFERENCES = { quietStart: '23:00', quietEnd: '07:00', pushEnabled: true };

const KEYWORD = {
  id: '00000000-0000-4000-8000-0000000000e1',
  text: '콜라 제로',
  excludedWords: [],
  maxPrice: 30000,
  enabled: true,
  weeklyAlertCount: 1,
  createdAt,
};

const WATCH = {
  id: '00000000-0000-4000-8000-0000000000e2',
  product: PRODUCT_CARD,
  baselinePrice: 27900,
  lastNotifiedPrice: null,
  createdAt,
};

const ALERT = {
  ...pick(DEAL_CARD, ['imageUrl', 'category']),
  id: '00000000-0000-4000-8000-0000000000e3',
  kind: 'keyword',
  refId: DEAL_CARD.id,
  url: `/deals/${DEAL_CARD.id}`,
  title: DEAL_CARD.name,
  summary: '27,900원 · 무료배송 · G마켓 · 살 각',
  reason: '키워드 ‘콜라 제로’',
  dealStatus: 'active',
  deferred: false,
  sentAt: createdAt,
};

const WISH = {
  ...pick(DEAL_CARD, ['name', 'imageUrl', 'category', 'mallName', 'status']),
  id: '00000000-0000-4000-8000-0000000000e4',
  kind: 'deal',
  dealId: DEAL_CARD.id,
  productId: null,
  savedPrice: 29900,
  currentPrice: 27900,
  priceChange: -2000,
  createdAt,
};

const COMMENT = {
  id: '00000000-0000-4000-8000-0000000000e5',
  status: 'visible',
  body: '지난달보다 싸네요',
  author: pick(USER, ['id', 'nickname']),
  isMine: true,
  createdAt,
  editedAt: null,
};

/** Response bodies by route, for the fixed user. A null body is a 204. */
export const USER_FIXTURES = {
  'POST /auth/otp/request': { expiresInSeconds: 600, resendInSeconds: 30 },
  'POST /auth/otp/verify': SESSION,
  'POST /auth/login': SESSION,
  'POST /auth/password/reset': SESSION,
  'POST /auth/refresh': STUB_TOKENS,
  'POST /auth/logout': null,
  'GET /me': USER,
  'PATCH /me': USER,
  'PUT /me/password': USER,
  'DELETE /me': null,
  'POST /devices': null,
  'GET /alert-preferences': PREFERENCES,
  'PATCH /alert-preferences': PREFERENCES,
  'GET /alerts': { items: [ALERT], nextCursor: null },
  'GET /keywords': { items: [KEYWORD] },
  'POST /keywords': KEYWORD,
  'POST /keywords/preview': { count: 1, items: [DEAL_CARD] },
  'PATCH /keywords/:keywordId': KEYWORD,
  'DELETE /keywords/:keywordId': null,
  'GET /watches': { items: [WATCH] },
  'PUT /watches/:productId': WATCH,
  'POST /watches/:productId/reset': WATCH,
  'DELETE /watches/:productId': null,
  'GET /wishes': { items: [WISH], nextCursor: null, total: 1 },
  'GET /wishes/ids': { dealIds: [DEAL_CARD.id], productIds: [] },
  'PUT /wishes/deals/:dealId': null,
  'DELETE /wishes/deals/:dealId': null,
  'PUT /wishes/products/:productId': null,
  'DELETE /wishes/products/:productId': null,
  'GET /deals/:dealId/comments': { items: [COMMENT], nextCursor: null, total: 1 },
  'POST /deals/:dealId/comments': COMMENT,
  'PATCH /comments/:commentId': COMMENT,
  'DELETE /comments/:commentId': {
    ...COMMENT,
    status: 'deleted',
    body: '삭제된 댓글',
    author: null,
    isMine: false,
  },
  'POST /deals/:dealId/reports': null,
  'GET /blocks': { items: [] },
};
