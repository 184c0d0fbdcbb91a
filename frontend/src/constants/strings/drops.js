export const dropStrings = {
  subtitle: '최근 24시간 동안 내려간 상품',
  total: (count) => `최근 24시간 동안 내려간 상품 ${count}개`,
  describeDrop: ({ oldPrice, newPrice, percent }) =>
    `${oldPrice}에서 ${newPrice}으로 ${percent} 하락`,
  emptyTitle: '아직 내려간 상품이 없어요',
  emptyMessage: '가격은 매일 확인해요. 그동안 새로 올라온 핫딜을 둘러보세요.',
};
