import { formatNumber } from '@salgak/common/money';

const MIN_BULK_COUNT = 12;

const BUYERS_BY_EXCLUSION = {
  card: '할인되는 카드가 있는 분께 맞아요',
  membership: '멤버십을 이미 쓰고 있는 분께 맞아요',
  used: '중고·리퍼 상품도 괜찮은 분께 맞아요',
  foreign_currency: '외화 결제가 괜찮은 분께 맞아요',
};

const BUYERS_BY_LEVEL = {
  good: '최저가 수준일 때 사려던 분께 맞아요',
  fair: '더 기다리기보다 지금 필요한 분께 맞아요',
  wait: '당장 필요한 분이 아니라면 기다려 보세요',
};

function describeBulkBuyer({ pack, category }) {
  // A count of pieces may be the sheets or tablets of one ordinary package.
  if (!pack || pack.unit === 'piece' || pack.count < MIN_BULK_COUNT) return null;
  const verb = category === 'food' ? '드시는' : '쓰시는';
  return `${formatNumber(pack.count)}개 묶음이라 쟁여 두고 ${verb} 분께 맞아요`;
}

export function describeSuitedBuyer({ listing, item, level }) {
  return (
    BUYERS_BY_EXCLUSION[listing?.exclusion] ??
    describeBulkBuyer(item) ??
    BUYERS_BY_LEVEL[level] ??
    null
  );
}
