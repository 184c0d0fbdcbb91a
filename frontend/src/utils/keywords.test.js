import { hasSameTerms, keywordFormSchema, suggestKeyword, toKeywordFormValues } from './keywords';

const parseForm = (values) =>
  keywordFormSchema.safeParse({ text: '에어팟', excludedWords: '', maxPrice: '', ...values });

describe('keywordFormSchema', () => {
  it('takes blank conditions as none', () => {
    expect(parseForm({ excludedWords: ' , ', maxPrice: ' ' }).data).toEqual({
      text: '에어팟',
      excludedWords: [],
      maxPrice: null,
    });
  });

  it('returns a saved keyword unchanged', () => {
    const keyword = { text: '에어팟', excludedWords: ['케이스', '보호 필름'], maxPrice: 270000 };

    expect(parseForm(toKeywordFormValues(keyword)).data).toEqual(keyword);
  });

  it.each([
    ['maxPrice', '0'],
    ['maxPrice', '싸게'],
    ['excludedWords', '에어팟'],
    ['excludedWords', '케이스, !!'],
  ])('reports %s "%s" at its own field', (name, text) => {
    expect(parseForm({ [name]: text }).error.issues[0].path).toEqual([name]);
  });
});

describe('hasSameTerms', () => {
  it('ignores order, case and width', () => {
    expect(hasSameTerms('ssd 2tb', '2TB ＳＳＤ')).toBe(true);
  });

  it('tells a keyword from a longer one', () => {
    expect(hasSameTerms('에어팟', '에어팟 프로')).toBe(false);
  });
});

describe('suggestKeyword', () => {
  it.each([
    ['코카콜라 제로 355ml 48캔', '코카콜라 제로'],
    ['햇반 210g 36개', '햇반'],
    ['(1+1) 2026년 제주 감귤 로열과', '제주 감귤'],
    ['1+1', ''],
  ])('suggests for "%s" the keyword "%s"', (dealName, expected) => {
    expect(suggestKeyword(dealName)).toBe(expected);
  });
});
