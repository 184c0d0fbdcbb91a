import { formatAge, formatDate } from './formatTime';

describe('formatAge', () => {
  const now = new Date('2026-03-20T12:00:00+09:00');

  it.each([
    ['2026-03-20T12:05:00+09:00', '방금 전'],
    ['2026-03-20T11:59:01+09:00', '방금 전'],
    ['2026-03-20T11:57:00+09:00', '3분 전'],
    ['2026-03-20T11:00:01+09:00', '59분 전'],
    ['2026-03-19T12:00:01+09:00', '23시간 전'],
    ['2026-03-14T12:00:00+09:00', '6일 전'],
    ['2026-03-13T12:00:00+09:00', '3월 13일'],
    ['2025-11-22T12:00:00+09:00', '25년 11월 22일'],
  ])('formats %s as "%s"', (time, expectedText) => {
    expect(formatAge(time, now)).toBe(expectedText);
  });
});

describe('formatDate', () => {
  it('uses the Korean day and year', () => {
    expect(formatDate('2025-12-31T15:00:00Z', new Date('2026-03-20T00:00:00Z'))).toBe('1월 1일');
  });
});
