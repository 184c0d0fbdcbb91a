import { parseWords } from '../vocabulary/parseTerms.js';

/** Each spelling of a weight or volume unit, with its base unit and conversion factor. */
export const SIZE_UNITS = {
  kg: { unit: 'g', factor: 1000 },
  킬로: { unit: 'g', factor: 1000 },
  키로: { unit: 'g', factor: 1000 },
  g: { unit: 'g', factor: 1 },
  그램: { unit: 'g', factor: 1 },
  그람: { unit: 'g', factor: 1 },
  l: { unit: 'ml', factor: 1000 },
  리터: { unit: 'ml', factor: 1000 },
  ml: { unit: 'ml', factor: 1 },
  미리: { unit: 'ml', factor: 1 },
};

/** Count words for packages. A weight or volume beside one is the size of each package. */
export const PACKAGE_COUNT_WORDS = parseWords(`
  개 개입 입 팩 팩입 캔 캔입 can 봉 봉지 봉입 병 병입 페트 펫 pet 박스 box 상자 통 포 세트 셋트 set
  ea pack 백 본입 곽 갑 컵 묶음 번들 스틱 파우치 보틀 판 줄 튜브 그릇 t`);

/** The package count words that hold other packages. */
export const OUTER_COUNT_WORDS = parseWords('박스 box 상자 세트 셋트 set 묶음 번들 판');

/** Count words for loose pieces. A weight beside one may be of a piece, a sheet or the whole. */
export const PIECE_COUNT_WORDS = parseWords(`
  매 매입 장 롤 정 캡슐 알 구 켤레 족 p pcs 피스 티백 권 자루`);

/** Count words that describe what a weight holds, as in "전복 1kg 10미". */
export const PORTION_COUNT_WORDS = parseWords('미 마리 과 수 인분 송이 뿌리 조각 토막 손');

export const GIFT_WORDS = parseWords('증정 사은품');

/** With one of these words, "256G" is storage and "5G" is a network. */
export const DEVICE_WORDS = parseWords(`
  ssd hdd nvme ddr ram rtx gtx usb microsd lte wifi 메모리 sd카드 그래픽카드 지포스 라데온 라이젠
  lg전자 노트북 태블릿 아이패드 아이폰 갤럭시 스마트폰 자급제 요금제 공유기 미니pc 마우스 키보드 게임기`);

/** Goods whose weight or volume is a capacity, not an amount that the buyer gets. */
export const CAPACITY_GOODS = parseWords(`
  냉장고 냉동고 세탁기 건조기 워시타워 워시콤보 제습기 가습기 에어프라이어 전자레인지 오븐 밥솥 전기포트
  정수기 믹서기 블렌더 처리기 제빙기 청소기 쓰레기통 휴지통 텀블러 보온병 물병 물통 머그 냄비 주전자
  밀폐용기 보관용기 리빙박스 수납함 아이스박스 쿨러 보냉백 백팩 배낭 가방 캐리어 봉투 종이컵 덤벨 아령
  케틀벨 저울 체중계`);

/** Consumables that are named after the appliance they go into, as in "세탁기 클리너". */
export const CONSUMABLE_WORDS = parseWords('세제 클리너 세정제 탈취제 유연제 시트 구이 치킨');
