export const myStrings = {
  subtitle: '찜한 상품과 설정을 한곳에서 봐요',
  greeting: (nickname) => `${nickname}님, 오늘도 알뜰하게 사요`,
  guestTitle: '로그인하고 더 알뜰하게',
  guestMessage: '찜한 상품의 가격 변화를 보고,\n원하는 핫딜을 알림으로 받아요.',
  theme: '화면 테마',
  themes: { system: '기기 설정', light: '밝게', dark: '어둡게' },
  aboutHint: '저장하는 정보, 제휴 링크, 문의',
};
