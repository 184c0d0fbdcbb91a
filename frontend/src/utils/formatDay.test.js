import { formatDay, formatDayAndTime } from './formatDay';

const NOW = new Date('2027-01-09T00:05:00+09:00');

describe('formatDay', () => {
  it.each([
    ['2027-01-09', '오늘'],
    ['2027-01-08', '어제'],
    ['2027-01-07', '1월 7일'],
    ['2027-01-31', '1월 31일'],
  ])('formats %s as %s', (day, expected) => {
    expect(formatDay(day, NOW)).toBe(expected);
  });

  it('adds the Korean clock time', () => {
    expect(formatDayAndTime('2027-01-07T21:10:00Z', NOW)).toBe('어제 06:10');
  });
});
