import { addKoreanDays, toKoreanDay } from '@salgak/common/koreanTime';

const CODES = [
  { site: '아고다', code: 'DEMOJAPAN8', benefit: '일본 호텔 8% 할인', validDayCount: 0 },
  { site: '아고다', code: 'DEMOJEJU10', benefit: '제주 숙소 10% 할인', validDayCount: 18 },
  { site: '클룩', code: 'DEMOTOUR5', benefit: '투어·입장권 5,000원 할인', validDayCount: 23 },
  { site: '호텔스닷컴', code: 'DEMOSTAY7', benefit: '전 세계 호텔 7% 할인', validDayCount: 51 },
  { site: '트립닷컴', code: 'DEMOFLY3', benefit: '동남아 항공권 3% 할인', validDayCount: 2 },
  { site: '아이허브', code: 'DEMOVITA20', benefit: '비타민 20% 할인', validDayCount: 6 },
  { site: '아이허브', code: 'DEMOGOLD60', benefit: '$60 이상 주문 시 10% 할인', validDayCount: 40 },
  { site: '아이허브', code: 'DEMONEW25', benefit: '첫 주문 25% 할인', validDayCount: 1 },
];

/** Puts codes on the simulated offer pages, where the daily check discovers them. */
export function publishDiscountCodes(simulator, now) {
  for (const { validDayCount, ...code } of CODES) {
    const expiresAt = addKoreanDays(toKoreanDay(now), validDayCount);
    simulator.offers.setOffer({ ...code, expiresAt });
  }
}
