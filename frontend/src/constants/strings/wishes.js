import { formatWon } from '@salgak/common/money';

export const wishStrings = {
  add: '찜하기',
  remove: '찜 해제',
  removed: '찜을 해제했어요.',
  showAll: '전체 보기',
  statuses: { ended: '종료', deleted: '삭제된 글', unavailable: '판매처 없음' },
  lowest: '현재 최저가',
  priceDecrease: (amount) => `찜한 뒤 ${formatWon(amount)} 내렸어요`,
  priceIncrease: (amount) => `찜한 뒤 ${formatWon(amount)} 올랐어요`,
  unchanged: '찜할 때와 같은 가격이에요',
  savedPrice: (price) => `찜할 때 ${formatWon(price)}`,
  guestMessage: '로그인하면 찜한 상품의 가격 변화를 모아 볼 수 있어요.',
  emptyTitle: '아직 찜한 상품이 없어요',
  emptyMessage: '하트를 눌러 가격을 지켜보세요',
};
