import { times } from 'es-toolkit/compat';
import { CATALOG } from './catalog/index.js';
import { listOffers, roundPrice } from './mallOffers.js';
import { composeTitle } from './titles.js';

const WEIGHTED_BOARDS = [
  ...['ppomppu', 'ppomppu', 'ppomppu', 'arca', 'arca', 'quasarzone', 'quasarzone'],
  ...['ruliweb', 'clien', 'eomisae', 'dealbada'],
];
const CARDS = ['삼성카드', '현대카드', '국민카드'];
const POSITIVE_COMMENTS = [
  '역대가네요 탑승합니다',
  '감사합니다 잘 샀어요',
  '가격 좋네요',
  '바로 구매했습니다',
];
const NEUTRAL_COMMENTS = [
  '배송은 얼마나 걸리나요?',
  '써 보신 분 계신가요?',
  '쿠폰은 어디서 받나요?',
];
const NEGATIVE_COMMENTS = ['지난번보다 비싸네요', '별로 안 싼데요', '평소 가격입니다'];

/** Posts that are not one product with a price in won, as about one real post in ten is. */
export const IRREGULAR_TITLES = [
  '[네이버페이] 일일적립, 클릭 42원, 라이브예고 6원',
  '[에픽게임즈] 이번 주 무료 배포 문라이터 (무료/무료)',
  '[알리] 베이스어스 GaN 100W 멀티 충전기 ($24.90/무료)',
  '[무신사] 겨울 아우터 클리어런스 최대 70% (가격다양/무료)',
  '[제주항공] 인천-후쿠오카 왕복 항공권 (129,000원~)',
  '[쿠팡] 리퍼 LG 코드제로 A9 무선청소기 (329,000원/무료)',
  '[카카오] 해남 꿀고구마 중 사이즈 5kg (13,900원/무배)',
  '[롯데온] 국내생산 극세사 차렵이불 SS/Q 베개커버 포함 먼지 없는 알러지케어 겨울 침구 세트 12종 택1 (34,900원부터/3만원 이상 무료)',
  '[컬리] 프렌치 버터 크루아상 생지 12개입 (8,900원/3,000원)',
];

function generateReaction(discountShare, random) {
  const isWellReceived = discountShare > 0.55;
  const texts = [...(isWellReceived ? POSITIVE_COMMENTS : NEGATIVE_COMMENTS), ...NEUTRAL_COMMENTS];
  return {
    upvotes: isWellReceived ? random.pickInteger(2, Math.round(34 * discountShare)) : 0,
    downvotes: isWellReceived ? 0 : random.pickInteger(0, 3),
    comments: times(random.pickInteger(1, Math.round(30 * discountShare)), () =>
      random.pickItem(texts),
    ),
  };
}

export const pickBoard = (random) => random.pickItem(WEIGHTED_BOARDS);

/** Invents a discount on `item` at one of its malls. */
export function generateDeal(random, item = random.pickItem(CATALOG)) {
  const discountShare = random.pickNumber(0.35, 1);
  return {
    offer: random.pickItem(listOffers(item)),
    amount: roundPrice(item.listPrice * (1 - item.maxDiscount * discountShare)),
    card: random.pickBoolean(0.08) ? random.pickItem(CARDS) : undefined,
    discountShare,
  };
}

/** Describes `deal` as a post for the board simulator. */
export function composePost(deal, board, random) {
  return {
    board,
    shopUrl: deal.offer.url,
    imageUrl: deal.offer.imageUrl,
    ...composeTitle({ ...deal, board }, random),
    ...generateReaction(deal.discountShare, random),
  };
}
