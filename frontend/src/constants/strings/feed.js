export const feedStrings = {
  sourceCount: (count) => `커뮤니티 ${count}곳`,
  lastChecked: (age) => `${age} 확인`,
  delayTitle: '일부 커뮤니티 지연',
  delayMessage: (sourceNames) => `${sourceNames.join(', ')}의 새 글이 늦게 올라올 수 있어요.`,
  newDeals: (count) => `새 핫딜 ${count}개`,
  manyNewDeals: (count) => `새 핫딜 ${count}개 이상`,
  endOfList: '핫딜을 모두 봤어요',
  emptyTitle: '아직 올라온 핫딜이 없어요',
  emptyMessage: '커뮤니티를 5분마다 확인하고 있어요.',
  refresh: '새로고침',
  browse: '핫딜 둘러보기',
  browseAll: '전체 핫딜 보기',
  removeFilters: '필터 풀기',
  noMatchTitle: '조건에 맞는 핫딜이 없어요',
  noMatchMessage: '필터를 풀면 더 많은 핫딜을 볼 수 있어요.',
};

export const filterStrings = {
  category: '카테고리',
  allCategories: '전체',
  options: { isPopular: '오늘 인기', hideEnded: '종료 제외', goodOnly: '살 각만' },
  reset: '초기화',
  resetFilters: '필터 초기화',
  malls: '쇼핑몰',
  selectedMalls: ([first, ...others]) =>
    others.length > 0 ? `${first} 외 ${others.length}곳` : first,
  mallSheetTitle: '쇼핑몰 선택',
  findMall: '쇼핑몰 이름으로 찾기',
  noMalls: '찾는 쇼핑몰이 없어요.',
  moreMalls: (count) => `${count}곳 더 보기`,
  tooManyMalls: (count) => `쇼핑몰은 ${count}곳까지 고를 수 있어요.`,
  clearMalls: '선택 해제',
  done: '완료',
};

export const tagStrings = {
  emptyTitle: '이 태그의 핫딜이 아직 없어요',
  emptyMessage: '지금 올라온 다른 핫딜을 둘러보세요.',
};
