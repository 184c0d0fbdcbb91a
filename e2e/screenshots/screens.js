import { getButton, getField, selectTab } from '../support/controls.js';

const REQUEST_STATES = ['full', 'loading', 'error', 'offline'];
const LIST_STATES = [...REQUEST_STATES, 'empty'];
const USER_LIST_STATES = [...LIST_STATES, 'guest'];

const tapButton = (name) => (page) => page.getByRole('button', { name }).first().tap();
const fillField = (name, text) => (page) => page.getByLabel(name, { exact: true }).fill(text);

async function requestSignInCode(page) {
  await getField(page, '이메일').fill('new@example.com');
  await getButton(page, '인증번호 받기').tap();
}

/** `:name` in a path is a key of the `ids` from `populateBackend`. `states` defaults to full. */
export const SCREENS = [
  { name: 'feed', path: '/', states: LIST_STATES },
  { name: 'search', path: '/', states: ['full', 'empty'], prepare: fillField('핫딜 검색', '제로') },
  { name: 'mall-sheet', path: '/', prepare: tapButton('쇼핑몰 선택') },
  { name: 'tag', path: '/tags/콜라', states: LIST_STATES },
  { name: 'deal', path: '/deals/:dealId', states: LIST_STATES },
  { name: 'deal-ended', path: '/deals/:endedDealId' },
  { name: 'deal-without-history', path: '/deals/:unmatchedDealId', states: ['guest'] },
  { name: 'share-sheet', path: '/deals/:dealId', prepare: tapButton('공유하기') },
  { name: 'report-sheet', path: '/deals/:dealId', prepare: tapButton('잘못된 정보 신고') },
  { name: 'comment-box', path: '/deals/:dealId', prepare: tapButton('댓글 쓰기') },
  { name: 'browser', path: '/deals/:dealId', prepare: tapButton('원문') },
  { name: 'product', path: '/products/:productId', states: LIST_STATES },
  { name: 'drops', path: '/drops', states: LIST_STATES },
  { name: 'codes', path: '/codes', states: LIST_STATES },
  { name: 'calculator', path: '/calculator?price=27900&count=48&unitSize=355&unit=ml' },
  { name: 'keywords', path: '/alerts', states: USER_LIST_STATES },
  { name: 'keyword-preview', path: '/alerts', prepare: fillField('키워드', '갤럭시') },
  { name: 'watches', path: '/alerts?section=watches', states: LIST_STATES },
  { name: 'target-sheet', path: '/alerts?section=watches', prepare: tapButton('목표 수정') },
  { name: 'alert-history', path: '/alerts?section=history', states: LIST_STATES },
  { name: 'my', path: '/my', states: USER_LIST_STATES },
  { name: 'quiet-hours-sheet', path: '/my', prepare: tapButton('방해 금지 시간') },
  { name: 'delete-account-sheet', path: '/my', prepare: tapButton('계정 삭제') },
  { name: 'wishlist', path: '/wishlist', states: USER_LIST_STATES },
  { name: 'blocked-users', path: '/blocked-users', states: USER_LIST_STATES },
  { name: 'password', path: '/password', states: ['full', 'guest'] },
  { name: 'sign-in', path: '/sign-in', states: ['guest'] },
  { name: 'sign-in-code', path: '/sign-in', states: ['guest'], prepare: requestSignInCode },
  {
    name: 'sign-in-password',
    path: '/sign-in',
    states: ['guest'],
    prepare: (page) => selectTab(page, '비밀번호로'),
  },
  { name: 'about', path: '/about' },
  { name: 'licenses', path: '/licenses' },
];
