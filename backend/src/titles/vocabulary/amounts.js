import { buildAlternation, parseTerms } from './parseTerms.js';

/** ISO 4217 codes with the signs and words that name each currency. */
export const CURRENCIES = parseTerms(`
  USD|$|달러|달라|불 JPY|¥|엔|円 EUR|€|유로 GBP|£ CNY|위안|元
`);

/** Words before an amount that is net of points or cashback, which is not the amount paid. */
export const NET_PRICE_PREFIX = buildAlternation(`
  체감 체감가 체감_가격 실체감 실질 적립_후 환급_후 페이백_후
`);

/** Words before an amount that is not the price. */
export const NON_PRICE_PREFIX = buildAlternation(`
  개당 병당 캔당 팩당 장당 봉당 롤당 포당 매당 입당 통당 박스당 마리당 켤레당 인당 g당 l당 단가
  배송비 배송료 택배비 택비 +_배송 /_직배 유배 착불 설치비 관세 도서_산간
  적립 적립금 포인트 페이백 캐시백 캐시 환급 off
  정가 정상가 원가 출고가 기존가 기존 평소 원래 할인_전 적용_전 was
  rtx gtx rx
`);

/** Words after an amount that is not the price. */
export const NON_PRICE_SUFFIX = buildAlternation(`
  권 상품권 금액권 교환권 기프트 상당 짜리 어치 이상 이하 미만 초과 마다 ↑ 한도 꼴 /개 /병 /캔 /팩
  +_추가_할인 크레딧 무료_크레딧
  할인 쿠폰 적립 증정 페이백 캐시백 환급 지급 지원 포인트 충전 추가 인하 즉시_할인 청구_할인 off
  결제_시 구매_시 주문_시 쓰고 돌파 화소 정대 피스 시간 mah 에서 -> → => >
`);

/** Words that may stand between a product's name and its price. */
export const PRICE_PREFIX = buildAlternation(`
  최종 최종가 혜택가 적용가 할인가 결제가 판매가 특가 최저가 역대가 가격 누구나 단돈 각 각각 월 약
`);

/** Words that a model number or a capacity follows: "인텔 14400". */
export const MODEL_PREFIX = buildAlternation('인텔 코어 라이젠 세대 레고 배터리 뱅크 비오틴');

/** Products whose name holds a face value. */
export const VOUCHER = buildAlternation(`
  상품권 교환권 금액권 기프트_카드 기프트_코드 기프티콘 선불_카드 컬쳐랜드 해피머니 북앤라이프 월렛
`);

/** Words that stand in place of a price that depends on the option. */
export const VARIED_PRICE = buildAlternation('다양 상이 다름 본문 본문_참조 본문_참고');

export const GIVEAWAY = buildAlternation(`
  일시_무료 한시_무료 한시적_무료 기간_한정_무료 무료_배포 무료_나눔 100%_할인
`);

/** Words after 무료 that show the item itself to be free. */
export const FREE_ITEM = buildAlternation('게임 체험 구독 리딤 등록 이용권 강의 온라인 외 로');

/** Words before 무료 that show something other than the item to be free. */
export const FREE_SERVICE = buildAlternation('배송 배송비 택배비 직배 픽업 설치 반품 이상 조건부');

/** Units that make a number a size or a count. */
export const PACK_UNIT = buildAlternation(
  'kg g ml l 개 팩 캔 봉 병 입 매 롤 포 정 구 박스 통 인분',
);
