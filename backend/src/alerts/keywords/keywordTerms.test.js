import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { containsTerm, normalizeSearchText, splitSearchTerms } from '@salgak/common/search';
import fc from 'fast-check';
import { deriveKeywordFields, listTermPrefixes } from './keywordTerms.js';

describe('deriveKeywordFields', () => {
  it('takes the prefixes of the two longest terms', () => {
    assert.deepEqual(deriveKeywordFields('TI 지포스 RTX5070'), {
      normalized: 'rtx5070 지포스 ti',
      firstPrefix: 'rtx5',
      secondPrefix: '지포스',
    });
  });

  it('ignores the order of terms', () => {
    assert.deepEqual(deriveKeywordFields('콜라 제로'), deriveKeywordFields('제로 콜라'));
  });
});

describe('listTermPrefixes', () => {
  const generateText = (maxLength) =>
    fc.string({ unit: fc.constantFrom('가', 'A', '+', '𠀀', ' '), maxLength, size: 'max' });

  it('contains both prefixes of every keyword that matches the text', () => {
    const property = fc.property(generateText(60), generateText(8), (title, keyword) => {
      const searchText = normalizeSearchText(title);
      const terms = splitSearchTerms(keyword);
      fc.pre(terms.length > 0 && terms.every((term) => containsTerm(searchText, term)));

      const { firstPrefix, secondPrefix } = deriveKeywordFields(keyword);
      const prefixes = listTermPrefixes(searchText);
      return prefixes.includes(firstPrefix) && prefixes.includes(secondPrefix);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
