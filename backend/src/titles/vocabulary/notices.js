import { buildAlternation } from './parseTerms.js';

/** Words that praise or announce a deal. As whole words they are never part of a product's name. */
export const SALES_WORD = buildAlternation(`
  특가 초특가 핫딜 타임딜 체험딜 타임_세일 넾다세일 빡세일 역대가 역대급 역대_최저가 최저가 할인가
  할인 할인중 세일 행사 추가_할인 끌올 인기글 재입고 리스탁 취소분 선착순 한정_수량 기간_한정
  예약_판매 예약_구매 사전_예약 예판 무료_반품 오늘만 단_하루 앱_전용 관부가세_포함 강추
  deal 품절_임박 마감_임박 임박_할인 공동_구매 스타_배송 로켓_배송 국내_배송 전국_무료_배송
  가격_인하 하루_특가 임박_특가 출시_특가 라방_할인 블프 얼리_블프 사이버_먼데이
  광군제 광군절 십일절 빅스마일 추석_맞이 설_맞이 명절_맞이
`);

/** Words that show the text of a bracket to be about the deal and not about the product. */
export const NOTICE_WORD = buildAlternation(`
  할인 세일 특가 핫딜 타임딜 체험딜 끝딜 쿠폰 적립 체감 혜택 페이백 포인트 환급 결제 가격 최저 역대
  이벤트 event 행사 프로모션 브랜드데이 블프 넾다 농할 물가안정 공동구매 코드_충전 코드_추가 코인
  선착 한정_수량 수량_한정 시간_한정 주말_한정 기간_한정 임박 기한 타겟 전용가 앱_전용 app_전용
  끌올 인기글 재입고 리스탁 입고 취소분 품절 종료 마감_임박 업뎃 업데이트 예정 필독 추천 조공
  예약 예판 오늘 내일 자정 오전 오후 부터 까지 남음 하루만 라이브 라방 live
  무료 무배 유배 배송 발송 출고 수령 픽업 반품 관세 관부가세 개당 병당 캔당 팩당 장당
  공식 직영 인증점 신선집중 아빠새 런미새 kt만
  블랙_프라이데이 사이버_먼데이 광군제 광군절 빅스마일 추가_링크
`);

/** Words that may precede the first label without a bracket of their own. */
export const BARE_LABEL = buildAlternation('종료 품절 끌올 18금 19금');

/** Words that mark a deal as ended when they are the whole of a label. */
export const ENDED_MARKER = buildAlternation(`
  종료 종료됨 판매_종료 딜_종료 핫딜_종료 행사_종료 할인_종료 이벤트_종료
  품절 품절됨 일시_품절 매진 완판 마감 마감됨 펑 끝 sold_out
`);

/** Words after an ended marker that show the deal to be still on: "품절 임박". */
export const NOT_ENDED_SUFFIX = buildAlternation('임박 직전 예정 주의 대란 풀림 풀렸 해제 전에');

export const USED_MARKER = buildAlternation(`
  중고 인증_중고 중고폰 중고_도서 중고품 리퍼 리퍼브 리퍼비시 리퍼비쉬 리퍼폰 리퍼_상품 리퍼_제품
  전시품 전시_상품 전시_제품 반품_상품 반품_최상 단순_개봉 개봉품 refurbished renewed
`);
