export const dealDetailStrings = {
  originalPost: (sourceName) => `${sourceName} 원문`,
  openMall: (mallName) => `${mallName ?? '판매처'}에서 보기`,
  openPost: '원문에서 보기',
  posts: '커뮤니티 글',
  postedTitle: '올라온 제목',
  share: '공유하기',
  shareText: '글과 링크로',
  shareImage: '이미지로',
  shareFailed: '공유하지 못했어요. 다시 시도해 주세요.',
  priceAsOf: (time) => `${time}에 올라온 가격`,
};
