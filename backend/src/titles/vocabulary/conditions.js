import { buildAlternation } from './parseTerms.js';

function defineConditions(type, rows) {
  return rows.map(([note, words, shortWords = '']) => ({
    type,
    note,
    word: buildAlternation(words),
    wordBesidePrice: buildAlternation(`${words} ${shortWords}`),
  }));
}

/**
 * What a price may depend on, most specific first. A row holds the note that users see, the words
 * that state the condition anywhere in a title, and short forms that do so only directly before
 * the price: "삼성" is a card in "(삼성 9,900원/무료)" and a brand elsewhere.
 */
export const CONDITIONS = [
  ...defineConditions('card', [
    ['삼성페이 결제가', '삼성_페이 삼성_월렛 삼페'],
    ['삼성카드 할인가', '삼성_카드 삼카', '삼성'],
    ['신한카드 할인가', '신한_카드 신카', '신한'],
    ['현대카드 할인가', '현대_카드 현카', '현대'],
    ['국민카드 할인가', '국민_카드 kb_카드 kb_페이 kb_pay 국카', '국민 kb'],
    ['롯데카드 할인가', '롯데_카드 롯카', '롯데'],
    ['농협카드 할인가', '농협_카드 nh_카드 농카', '농협 nh'],
    ['하나카드 할인가', '하나_카드', '하나'],
    ['우리카드 할인가', '우리_카드', '우리'],
    ['BC카드 할인가', '비씨_카드 bc_카드 페이북', '비씨 bc'],
    ['카카오페이 결제가', '카카오_페이 카카오_머니 카톡_머니 카페머니', '카카오 카페'],
    ['토스페이 결제가', '토스_페이 토페', '토스 toss'],
    ['네이버페이 결제가', '네이버_페이 네페', 'npay n페이'],
    ['페이코 결제가', '페이코 payco'],
    ['스마일페이 결제가', '스마일_페이 스마일_카드', '스마일 스카'],
    ['계좌이체 할인가', '퀵계좌 계좌_이체'],
    [
      '카드 할인가',
      '카드_할인 카드가 카드_결제 카드_청구 카드_적용 카드_혜택 특정_카드 제휴_카드 대_카드 나라사랑_카드 카할',
      '카드 키드 종카',
    ],
    ['결제 할인가', '결제_수단 결제_할인 결제_혜택 청구_할인', '페이'],
  ]),
  ...defineConditions('membership', [
    [
      '네이버 멤버십가',
      '네이버_멤버십 네이버_멤버쉽 네이버_맴버십 네이버_멤버식 네이버_플러스_멤버십 네멤십 네멤 네맴 네플멤',
    ],
    ['T멤버십가', '티멤버십 티멤버쉽 t_멤버십 skt_멤버십 t_멤버쉽 티멤 티맴 t멤 우주패스'],
    [
      '와우 회원가',
      '쿠팡_와우 로켓_와우 와우_멤버십 와우_회원 와우_할인 와우_쿠폰 와우_전용 와우_특가 와우가 와우만',
      '와우',
    ],
    ['유니버스 클럽가', '유니버스_클럽 유클 u클 스마일_클럽', '유니버스 스클'],
    ['첫 구매 혜택가', '첫_구매 첫_결제 첫_주문 신규_회원 신규_가입 신규_고객 미구매', '신규'],
    ['일부 계정 한정가', '타겟딜 타겟 타깃 대상자 일부_계정 특정_계정'],
    ['학생 할인가', '학생_인증 학생_할인 교육_할인'],
    [
      '멤버십 회원가',
      '멤버십 멤버쉽 맴버십 맴버쉽 컬리_멤버스 꼭멤 쓱클럽 쓱7클럽 회원가 회원_전용 회원_한정 가입자_한정',
      '회원 클럽 멤버스',
    ],
  ]),
  // Anyone can collect coins and coupons, so these prices carry a note but no condition.
  ...defineConditions(null, [
    ['코인 할인가', '코인_할인 코인딜 코인_적용 코인_필요', '코인'],
    ['쿠폰 적용가', '쿠폰_적용 쿠폰가 쿠폰_다운 쿠폰_필요', '쿠폰'],
  ]),
];

export const CONDITION = `(?:${CONDITIONS.map(({ word }) => word).join('|')})`;

export const CONDITION_BESIDE_PRICE = `(?:${CONDITIONS.map((row) => row.wordBesidePrice).join('|')})`;

/** Words that complete a condition: "카카오페이 머니 결제 시". */
const CONDITION_SUFFIX = buildAlternation(`
  머니 결제 할인 적용 혜택 회원 전용 한정 쿠폰 링크 이체 가능 특가 이벤트 선착순 사용 기준 시 가 만 자
`);

export const CONDITION_SUFFIXES = `(?: ?${CONDITION_SUFFIX}){0,3}`;

const CARD_ISSUER = buildAlternation(`
  삼성 신한 현대 국민 kb 롯데 농협 nh 하나 우리 비씨 bc 토스 비자 마스터
`);

/** One issuer's name may be a brand, but several in a row are cards: "하나/롯데". */
export const CARD_ISSUER_LIST = `(?<![가-힣a-z])${CARD_ISSUER}(?:[ ,/+]{0,3}${CARD_ISSUER}){1,5}`;

/** Short forms that name no brand, so they state a condition wherever they are a field of their own. */
export const STANDALONE_CONDITION = buildAlternation('카드 와우 회원 신한 비씨 국민');

/** Words after a card or membership that show the price not to need it. */
export const CONDITION_NEGATION = buildAlternation(`
  없이 없는 없어도 없음 무관 상관 별도 제외 미적용 불필요 아니어도 아님 더_저렴
`);

/** Words beside a price that anyone gets. */
export const NO_CONDITION = buildAlternation('누구나 비회원 일반_회원');
