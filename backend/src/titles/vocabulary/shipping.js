import { buildAlternation } from './parseTerms.js';

/** Words that mean free shipping wherever they stand. */
export const FREE_SHIPPING = buildAlternation(`
  무배 무배송 무료_배송 무료_택배 배송비_무료 배송_무료 택배비_무료 배송비_포함 배송비_없음 택포 직배_무료
`);

/** Words after 무료 that show it not to be about shipping. */
export const OTHER_FREE_BENEFIT = buildAlternation('반품 교환 체험 배포 증정 플레이');

/** Values that mean free shipping only as a whole shipping field. Some are typos of 무배 or 무료. */
export const FREE_SHIPPING_FIELD = buildAlternation(`
  무 무베 무대 무바 무매 뮤료 무로 무려 없음 포함 free fs x
`);

export const PAID_SHIPPING = buildAlternation(`
  유배 유료_배송 배송비_별도 배송비_있음 배송비_유 택배비_별도 착불 배대지 무배_아님
`);

/** Words that introduce a fee. */
export const SHIPPING_FEE = buildAlternation(
  '배송비 배송료 택배비 택비 +_배송 유배 유료_배송 착불',
);

/** Memberships that make shipping free. */
export const SHIPPING_MEMBERSHIP = buildAlternation(`
  네멤 네맴 네메 네플멤 멤버십 멤버쉽 맴버십 맴버쉽 멤버 와우 유클 스클 티멤 우주패스 회원
  유니버스 유니버스_클럽 스마일_클럽 쓱클럽 꼭멤
`);

/** Other conditions under which shipping is free. */
export const SHIPPING_CONDITION = buildAlternation(`
  조건부 조건 부분 일부 선착순 쿠폰 첫_구매 기준 이상 구매_시 주문_시 kg부터 개부터 컬리
  사면 프라임 미국 미국_내 일본_내 현지
`);

/** Delivery services that are free only for members or above a minimum order. */
export const CONDITIONAL_DELIVERY = buildAlternation('로켓_프레시 로켓_배송 로켓_와우 로켓_직구');

export const ELECTRONIC_DELIVERY = buildAlternation(`
  e쿠폰 문자_발송 문자_전송 qr_전송 모바일_발송 모바일_쿠폰
`);

export const QUANTITY_UNIT = buildAlternation('개 장 벌 팩 세트 박스 봉 병 켤레 권');

/** Any word that shows a field to be about shipping. */
export const SHIPPING_WORD = buildAlternation(`
  무료 무배 무베 무대 무바 뮤료 유배 유료 배송 택배 착불 픽업 설치 로켓 e쿠폰
`);
