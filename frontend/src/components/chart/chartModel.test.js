import { buildChartRows, calculatePriceDomain, formatAxisPrice, projectPoints } from './chartModel';

const HISTORY = {
  to: '2027-01-20',
  points: [
    { day: '2027-01-01', price: 101_000 },
    { day: '2027-01-11', price: 99_000 },
  ],
  allTimeLow: { price: 99_000 },
};

describe('chart model', () => {
  it('spaces points by their dates, up to today', () => {
    const rows = buildChartRows(HISTORY);
    expect(rows.filter((row) => row.price).map((row) => row.dayIndex)).toEqual([0, 10]);
    expect(rows.at(-1).day).toBe('2027-01-20');
  });

  it('gives a history of one day a week of axis', () => {
    const rows = buildChartRows({ to: '2027-01-20', points: [{ day: '2027-01-20', price: 1 }] });
    expect(rows[0].day).toBe('2027-01-13');
  });

  it('projects points onto the plot by date and price', () => {
    const plot = { x: 50, y: 16, width: 190, height: 200 };
    expect(projectPoints(HISTORY, plot)).toMatchObject([
      { x: 50, y: 106 },
      { x: 150, y: 126 },
    ]);
  });

  it('draws a change of 2% over a tenth of the height', () => {
    expect(calculatePriceDomain(HISTORY)).toEqual([90_000, 110_000]);
  });

  it('keeps an all-time low from before the range in view', () => {
    const [minimum] = calculatePriceDomain({ ...HISTORY, allTimeLow: { price: 51_000 } });
    expect(minimum).toBeCloseTo(47_000);
  });

  it.each([
    [9500, '9,500'],
    [35_000, '3.5만'],
    [1_290_000, '129만'],
  ])('labels %d won as %s', (price, expected) => {
    expect(formatAxisPrice(price)).toBe(expected);
  });
});
