export const screenTitles = {
  feed: '핫딜',
  drops: '가격 하락',
  codes: '할인코드',
  alerts: '알림',
  my: '마이',
  dealDetail: '핫딜',
  productPrice: '가격 추이',
  tagResults: '태그',
  calculator: '단가 계산기',
  signIn: '로그인',
  browser: '웹 페이지',
};
