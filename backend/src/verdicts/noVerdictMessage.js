import { MIN_VERDICT_POINT_COUNT } from '@salgak/common/prices';

const MESSAGES = {
  no_history: '가격 이력 없음',
  no_recent_points: '최근 1년 동안의 가격 기록이 없어요',
  no_current_price: '지금 확인되는 판매 가격이 없어요',
  no_price: '가격이 하나로 정해지지 않아 비교할 수 없어요',
  foreign_currency: '외화 가격이라 원화 기록과 비교할 수 없어요',
  zero: '0원 상품은 가격 기록과 비교하지 않아요',
  used: '중고·리퍼 상품이라 새 상품 가격과 비교하지 않아요',
  outlier: '평소 가격과 차이가 너무 커서 확인이 필요해요',
  voided: '잘못된 가격으로 확인돼 비교하지 않아요',
};

export function buildNoVerdictMessage({ history }, reason) {
  if (reason !== 'few_points') return MESSAGES[reason];
  return `가격 기록이 ${MIN_VERDICT_POINT_COUNT}개 모여야 판단할 수 있어요. 지금은 ${history.points.length}개예요`;
}
