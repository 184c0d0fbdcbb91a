import { EMAIL, PASSWORD } from './fixtures.js';

const TIME = '2027-01-08T03:00:00.000Z';
const ID = '00000000-0000-4000-8000-000000000000';

const page = { limit: 10, cursor: 100 };
const feedFilter = {
  category: 'food',
  mall: 'G마켓',
  q: '라면',
  tag: '농심',
  hideEnded: true,
  goodOnly: false,
  snapshot: 1,
};
const feedCursor = { snapshot: 100, sequence: 100, postedAt: TIME, popularity: 1 };
const keyword = { text: '햇반', excludedWords: ['현미'], maxPrice: 20000, enabled: true };
const codeTerms = {
  kind: 'travel',
  siteUrl: 'https://travel.example/',
  benefit: '10% 할인',
  expiresAt: '2027-02-01',
  sourceUrl: 'https://travel.example/offers',
};

/** The input of each route that takes any. `__name__` is a placeholder for a fixture's value. */
const INPUTS = {
  'GET /deals': { query: { ...feedFilter, sort: 'popular', limit: 10, cursor: feedCursor } },
  'GET /deals/new-count': { query: feedFilter },
  'GET /products': { query: { q: '라면' } },
  'GET /products/:id/prices': { query: { range: 'all' } },
  'GET /drops': { query: { limit: 10, cursor: { basisPoints: 500, id: ID } } },
  'GET /codes': { query: { kind: 'travel' } },

  'POST /auth/otp/request': { body: { email: EMAIL } },
  'POST /auth/otp/verify': { body: { email: EMAIL, code: '__signInCode__' } },
  'POST /auth/login': { body: { email: EMAIL, password: PASSWORD } },
  'POST /auth/password/reset': {
    body: { email: EMAIL, code: '__signInCode__', password: PASSWORD },
  },
  'POST /auth/refresh': { body: { refreshToken: '__refreshToken__' } },
  'POST /auth/logout': { body: { refreshToken: '__refreshToken__' } },
  'PATCH /me': { body: { nickname: '알뜰이' } },
  'PUT /me/password': { body: { code: '__signInCode__', password: PASSWORD } },

  'GET /deals/:id/comments': { query: page },
  'POST /deals/:id/comments': { body: { body: '좋아요' } },
  'PATCH /comments/:id': { body: { body: '좋아요' } },
  'POST /deals/:id/reports': { body: { reason: 'ended', note: '품절' } },
  'POST /comments/:id/reports': { id: '__otherComment__', body: { reason: 'spam', note: '광고' } },
  'GET /wishes': { query: page },

  'POST /keywords': { body: keyword },
  'POST /keywords/preview': { body: keyword },
  'PATCH /keywords/:id': { body: keyword },
  'PUT /watches/:productId': { body: { baselinePrice: 19000 } },
  'GET /alerts': { query: { limit: 10, cursor: { sentAt: TIME, id: ID } } },
  'PATCH /alert-preferences': {
    body: { quietStart: '23:00', quietEnd: '07:00', pushEnabled: true },
  },
  'POST /devices': { body: { pushInterestId: 'token', platform: 'ios' } },

  'GET /admin/reports': { query: { ...page, status: 'open' } },
  'GET /admin/actions': { query: { ...page, targetId: ID } },
  'GET /admin/codes': { query: { kind: 'travel' } },
  'POST /admin/reports/:id/close': { body: { status: 'resolved', note: '확인' } },
  'POST /admin/deals/:id/end': { body: { isEnded: true } },
  'POST /admin/deals/:id/relink': { body: { productId: '__otherProduct__' } },
  'POST /admin/deals/:id/void-price': { body: { isVoided: true } },
  'POST /admin/products/:id/merge': { body: { intoProductId: '__otherProduct__' } },
  'POST /admin/products/:id/split': { body: { normalizedKey: '__normalizedKey__' } },
  'POST /admin/products/:id/void-price': { body: { mallName: '11번가', price: 27000 } },
  'POST /admin/codes': { body: { ...codeTerms, site: '여행사', code: 'TRIP10' } },
  'POST /admin/codes/:id/edit': { body: codeTerms },
  'POST /admin/codes/:id/hide': { body: { isHidden: true } },
};

/** Describes a request that the route accepts. `query.cursor` is the content of a cursor. */
export function buildValidRequest({ method, path }) {
  const resource = path.match(/(\w+)\/:/)?.[1];
  return {
    method,
    path,
    role: path.startsWith('/admin/') ? 'moderator' : 'user',
    ...(resource && { id: `__${resource}__` }),
    ...INPUTS[`${method.toUpperCase()} ${path}`],
  };
}
