import { UNKNOWN_PRICE_LABEL } from '@salgak/common/dealText';

export const priceStrings = {
  verdictTitles: { good: '지금 살 각!', fair: '보통이에요', wait: '조금 기다릴 각' },
  endedVerdictBasis: '종료된 핫딜이라 지금 살 수 있는 최저가로 판단했어요',
  noVerdictTitle: '지금은 판단하기 어려워요',
  noHistoryTitle: '가격 이력 없음',
  noHistoryMessage:
    '아직 비교할 가격이 없어요. 비슷한 핫딜이 올라오면 키워드 알림으로 알려 드릴게요.',

  currentLowest: '현재 최저가',
  noCurrentPrice: '확인 안 됨',
  lastPrice: (date, price) => `${date} 기준 ${price}`,
  allTimeLow: '역대 최저가',
  noRecord: '기록 없음',
  observedSince: (date) => `${date}부터 가격을 지켜봤어요`,

  yearTrend: '1년 가격 흐름',
  openProduct: '가격 추이 자세히 보기',
  rangeLabel: '기간',
  ranges: { '1m': '1개월', '3m': '3개월', '1y': '1년', all: '전체' },
  emptyRange: '이 기간에는 확인된 가격이 없어요',
  legend: { line: '그날 최저가', deal: '핫딜', low: '역대 최저' },
  tenThousands: (value) => `${value}만`,
  axisPatterns: { day: 'M.d', month: 'M월', year: 'yy년 M월' },
  chartSummary: ({ since, lowest, lowestDate, highest, latest }) =>
    `가격 그래프. ${since}부터 최저가는 ${lowestDate} ${lowest}, 최고가는 ${highest}, 최근 가격은 ${latest}이에요.`,

  priorDeals: '지난 핫딜 가격',
  recentDeals: '최근 핫딜',
  samePrice: '같은 가격',
  difference: (signedPrice) => `지금보다 ${signedPrice}`,
  differenceFromDeal: (signedPrice) => `이 핫딜보다 ${signedPrice}`,

  sellers: '판매처 비교',
  includesShipping: '배송비 포함',
  noSellers: '최근 이틀 안에 확인된 판매처가 없어요',
  olderOffers: '예전에 확인한 판매처',
  lowestSeller: '최저',
  unknownMall: '판매처 미확인',
  unknownPrice: UNKNOWN_PRICE_LABEL,
  fromPost: (sourceName) => `${sourceName} 글 기준`,
  checkedAt: (time) => `${time} 확인`,
  priceWithShipping: (price, fee) => `${price} + 배송 ${fee}`,

  otherPacks: '다른 구성',
  priceOfDay: (date) => `${date} 가격`,

  analysis: '상품 분석',
  analysisBlocks: {
    suitedFor: '이런 분께',
    notable: '눈여겨볼 점',
    checkPoints: '확인할 점',
    reaction: '커뮤니티 반응',
  },

  affiliateDisclosure: '일부 링크로 구매하면 살각이 수수료를 받을 수 있어요.',
  priceDisclaimer: '확인 시점의 가격이에요. 최종 가격은 판매처에서 확인하세요.',
};
