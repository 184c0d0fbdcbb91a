import { parseAmount, parseWon } from './parseAmount';

describe('parseAmount', () => {
  it.each([
    ['5,000', 5000],
    ['5000원', 5000],
    [' 5 000 ', 5000],
    ['５００', 500],
    ['1.5', 1.5],
    ['.5', 0.5],
    ['1.5L', 1500],
    ['2.9만원', 29_000],
    ['', 0],
  ])('parses "%s" as %d', (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  it.each(['abc', '-5', '1,5', '1.2.3', '1e3'])('rejects "%s"', (text) => {
    expect(parseAmount(text)).toBeNaN();
  });
});

describe('parseWon', () => {
  it('takes a dot before three digits as a thousands separator', () => {
    expect(parseWon('19.900원')).toBe(19_900);
  });
});
