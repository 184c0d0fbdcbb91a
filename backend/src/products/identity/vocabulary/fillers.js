import { parseWords } from '../../../titles/vocabulary/parseTerms.js';

/** The fillers that are never part of a product's name, so that a displayed name can drop them. */
export const PROMOTION_WORDS = parseWords(`
  특가 초특가 타임특가 핫딜 타임딜 톡딜 코인딜 체험딜 할인 추가할인 세일 행사 이벤트 프로모션
  최저가 역대가 역대급 쿠폰적용 무배 무료배송 당일발송 당일배송 당일출고 로켓배송 로켓프레시
  도착보장 무료반품 선착순 한정수량 품절임박 끌올 인기글 균일가 역시즌 시즌오프 클리어런스 오늘만
  모음전 신상 신상품 신제품 산지직송 블프 블랙프라이데이 광군제 빅스마일데이 십일절`);

const OFFER_WORDS = `
  쿠폰 적용가 혜택 혜택가 체감 체감가 최종가 적립 적립금 포인트 페이백 카드결제 결제시 구매 구매시
  첫구매 무료 일시 일시무료 배포 배송 배송비 유배 발송 무료설치 관부가세 무관세 예약 예약구매
  예약판매 사전예약 예판 판매 출시 입고 재입고 리스탁 재고 라방 가격 다양 가능 이월 기념 단독
  카드할인 카할 삼성카드 삼카 현대카드 국민카드 신한카드 우리카드 롯데카드 하나카드 농협카드
  비씨카드 멤버십 멤버쉽 네이버멤버십 티멤버십 네멤 네맴 티멤 유클 쓱클럽 와우회원 네이버페이
  카카오페이 토스페이 페이코 공홈 픽업 출고 특송 온라인 교차 고르기 몰아담기 상품명 원산지
  소비기한 유통기한 농할 골라담기 선택 옵션 모음 구성 묶음 포함 등등 내외 개당 단품 랜덤 콜라보
  물량 풀림 특전 추석 설날 명절 재배포 한글판 온누리 환급 무이자`;

const PRAISE_WORDS = `
  정품 공식 정발 국내정발 신모델 신형 최신형 인기 베스트 추천 프리미엄 명품 가성비 대용량 맛있는
  고당도 제철 신선 당일도정 당일생산 당일수확 당일조업 실중량 개별포장 국내산 남녀공용 남여공용
  공용 남녀 남여 무라벨 유라벨 라벨프리 뚱캔 멸균 여름 가을 겨울 간절기 사계절 기능성 데일리
  초경량 저소음 모바일 잔액관리형 자급제 자급제폰 리뉴얼 탄산음료 이온음료 음료수`;

const COLOR_WORDS = `
  블랙 화이트 그레이 실버 네이비 베이지 아이보리 차콜 카키 색상 컬러`;

/** Words that say nothing about which product is meant. Removed wherever they occur. */
export const FILLERS = [...PROMOTION_WORDS, ...parseWords(`${OFFER_WORDS} ${PRAISE_WORDS}`)];

/** Fillers that are also parts of other words ("블랙야크", "중국산"). Removed only as whole words. */
export const WHOLE_WORD_FILLERS = new Set(
  parseWords(`
  ${COLOR_WORDS} black white gray grey silver
  외 등 총 각 및 택 약 개 원 캔 병 팩 봉 펫 페트 박스 세트 음료 토스 카페 와우 회원 쿠팡 네이버 지마켓 알리
  결제 발매 라이브 다수 공구 정가 매장 카드 종류 이상
  임박 기한임박 한정 추가 최대 상품 제품 버전 에디션 타입 사이즈 전용 기획
  new the of and or by for with can pet box set ea edition`),
);
