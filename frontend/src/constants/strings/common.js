export const commonStrings = {
  appName: '살각',
  back: '뒤로 가기',
  close: '닫기',
  cancel: '취소',
  save: '저장',
  undo: '되돌리기',
  won: '원',
  retry: '다시 시도',
  showMore: (count) => `${count}개 더 보기`,
  showLess: '접기',
  loading: '불러오는 중',
};
