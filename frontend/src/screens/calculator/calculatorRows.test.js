import { compareRows, createRow } from './calculatorRows';

const compareValues = (...values) => compareRows(values.map(createRow));
const getCheapestFlags = (results) => results.map((result) => result.isCheapest);

describe('compareRows', () => {
  it('marks every row of a tie as the cheapest', () => {
    const results = compareValues(
      { price: 1000, unitSize: 100 },
      { price: 2000, unitSize: 200 },
      { price: 3000, unitSize: 200 },
    );
    expect(getCheapestFlags(results)).toEqual([true, true, false]);
  });

  it('gives the premium over the cheapest row', () => {
    const results = compareValues({ price: 1000, unitSize: 100 }, { price: 1500, unitSize: 100 });
    expect(results[1].premiumPercent).toBe(50);
  });

  it('does not compare different units', () => {
    const results = compareValues({ price: 1000, unitSize: 100 }, { price: 10, unit: 'piece' });
    expect(getCheapestFlags(results)).toEqual([false, false]);
  });

  it.each([{ price: 0 }, { count: '' }, { unitSize: 'abc' }])(
    'leaves out a row with %j',
    (values) => {
      expect(compareValues({ price: 1000, unitSize: 100, ...values })).toEqual([null]);
    },
  );
});
