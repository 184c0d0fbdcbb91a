import { LOW_BADGE_LABELS, USED_LABEL, VERDICT_LABELS } from '@salgak/common/dealText';

export const dealStrings = {
  categories: {
    digital: '디지털',
    food: '식품',
    fashion: '패션',
    home: '생활',
    beauty: '뷰티',
    travel: '여행',
    game: '게임',
    etc: '기타',
  },
  verdicts: VERDICT_LABELS,
  lowBadges: LOW_BADGE_LABELS,
  unitLabels: { g: '100g당', ml: '100ml당', piece: '개당' },
  ended: '종료',
  used: USED_LABEL,
  seePostForPrice: '가격은 원문에서 확인',
  unknownShipping: '배송비 미확인',
  crossPosts: (sourceName, count) => `${sourceName} 외 ${count}곳`,
  upvotes: (count) => `추천 ${count}`,
  comments: (count) => `댓글 ${count}`,
  tag: (tag) => `#${tag}`,
};
