export const browserStrings = {
  previousPage: '이전 페이지',
  openExternally: '다른 브라우저로 열기',
  loadFailedTitle: '페이지를 열지 못했어요',
  loadFailedMessage: '연결을 확인하거나 다른 브라우저로 열어 보세요.',
  invalidUrl: '열 수 없는 주소예요',
  confirmOpenApp: '이 페이지가 다른 앱을 열려고 해요.',
  openApp: '앱 열기',
  appNotInstalled: '필요한 앱이 설치되어 있지 않아요.',
  install: '설치',
};
