import { dropIncompleteSyllable, toSearchQuery } from './searchText';

describe('toSearchQuery', () => {
  it("extracts the link from a mall app's shared text", () => {
    expect(toSearchQuery('이 상품 어때요? https://shop.example/1?a=b 지금 확인')).toBe(
      'https://shop.example/1?a=b',
    );
  });

  it('truncates words to the length that the API accepts', () => {
    expect(toSearchQuery('가'.repeat(150))).toHaveLength(100);
  });
});

describe('dropIncompleteSyllable', () => {
  it.each([
    ['에어ㅍ', '에어'],
    ['에어ㅍㆍ', '에어'],
    ['에어팟', '에어팟'],
  ])('turns "%s" into "%s"', (text, expectedText) => {
    expect(dropIncompleteSyllable(text)).toBe(expectedText);
  });
});
