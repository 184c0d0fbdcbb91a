import { buildAlternation } from './parseTerms.js';

/** Point and click-reward events. Their amounts are earned, not paid. */
export const REWARD = buildAlternation(`
  일일_적립 클릭_적립 종합_차트 네이버_포인트 네이버페이_적립 알림_받기 유튜브_구독
  출석_체크 출첵 퀴즈 룰렛 응모 친구_초대 쌀먹 앱테크
`);

/** Words that announce a coupon or a payment discount when a title names no specific product. */
export const COUPON = buildAlternation(`
  쿠폰 쿠폰팩 할인_코드 프로모션_코드 청구_할인 결제_할인 페이백 캐시백 적립 환급 혜택 멤버십_데이
  추가_충전
`);

/** Paying through a phone bill. The amounts in these posts are spending limits. */
export const CARRIER_BILLING = buildAlternation('콘텐츠_페이 컨텐츠_페이 휴대폰_결제');

/** Words that announce many products at once. */
export const ROUNDUP = buildAlternation(`
  모음 모음전 기획전 할인전 특가전 혜택전 균일가전 브랜드전 특집 전단 전상품 전제품 전품목 라인업 장보기
  패밀리_세일 시즌_오프 클리어런스 브랜드_데이 브랜드_위크 페스타 블랙_프라이데이 빅스마일데이
  살만한 곡괭이 여러_가지 등등 원딜 외_다수 외_다양
`);

/** Words that announce a sale or other news when a title states no price. */
export const ANNOUNCEMENT = buildAlternation(`
  세일 sale 할인 행사 이벤트 프로모션 경품 감사제 공지 안내 예고 라방 라이브_방송 쇼핑_라이브
  블프 사이버_먼데이 광군제 광군절 십일절 알급날
`);

export const MOBILE_PLAN = buildAlternation(
  '알뜰폰 요금제 kt망 lg망 u+망 유플망 통문무 +_1mbps +_3mbps +_5mbps',
);
