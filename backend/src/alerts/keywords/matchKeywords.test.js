import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { keywordSchema } from '@salgak/common/alerts';
import { createSubscriber } from '../../../test/alerts.js';
import { createDeal } from '../../../test/deals.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { findMatchingKeywords } from './matchKeywords.js';
import { previewKeyword } from './previewKeyword.js';

const context = await setUpTestContext();

const WITH_EXCLUSIONS = { text: '에어팟', excludedWords: ['리퍼', '실리콘 케이스'] };
const WITH_MAX_PRICE = { text: '콜라', maxPrice: 30000 };

const MATCHING_CASES = [
  ['all terms in any order', { text: '프로 에어팟' }, '애플 에어팟 프로 2세대 특가'],
  ['a term across a space', { text: '에어팟프로' }, '애플 에어팟 프로'],
  ['one syllable inside a word', { text: '쌀' }, '햅쌀 10kg'],
  ['A6: plus signs', { text: '1++' }, '한우 1++'],
  ['A6: a percent sign', { text: '100%' }, '100% 착즙'],
  ['A6: full-width letters', { text: 'ssd' }, '삼성 ＳＳＤ'],
  ['a title with part of an excluded phrase', WITH_EXCLUSIONS, '에어팟 충전 케이스 포함'],
  ['a price at the maximum', WITH_MAX_PRICE, '콜라 48캔 (30,000원/무료)'],
  ['a missing price, whatever the maximum', WITH_MAX_PRICE, '콜라 48캔'],
];

const NON_MATCHING_CASES = [
  ['a title without the shortest term', { text: '아이패드 11인치 m4' }, '아이패드 11인치 M3'],
  ['a title with only the prefix of a term', { text: 'rtx5070' }, '지포스 RTX5060'],
  ['a term that crosses a space from inside a word', { text: '한우' }, '소화편한 우유'],
  ['A6: a plus sign as a quantifier', { text: '1++' }, '생수 1박스'],
  ['A6: a percent sign as a wildcard', { text: '100%' }, '물티슈 100매'],
  ['an excluded word', WITH_EXCLUSIONS, '에어팟 리퍼'],
  ['all terms of an excluded phrase', WITH_EXCLUSIONS, '케이스 에어팟용 실리 콘'],
  ['a price over the maximum', WITH_MAX_PRICE, '콜라 48캔 (30,010원/무료)'],
];

async function countMatches(keyword, title) {
  await createSubscriber(context, { keywords: [keyword] });
  const deal = await createDeal(context, { title });
  const matchingKeywords = await findMatchingKeywords(context, deal);
  const preview = await previewKeyword(context, keywordSchema.parse(keyword));
  return { matcher: matchingKeywords.length, preview: preview.count };
}

describe('the keyword matcher and the preview both accept', () => {
  for (const [description, keyword, title] of MATCHING_CASES) {
    it(description, async () => {
      assert.deepEqual(await countMatches(keyword, title), { matcher: 1, preview: 1 });
    });
  }
});

describe('the keyword matcher and the preview both reject', () => {
  for (const [description, keyword, title] of NON_MATCHING_CASES) {
    it(description, async () => {
      assert.deepEqual(await countMatches(keyword, title), { matcher: 0, preview: 0 });
    });
  }
});

describe('findMatchingKeywords', () => {
  it('skips a disabled keyword', async () => {
    await createSubscriber(context, { keywords: [{ text: '쌀', enabled: false }] });
    const deal = await createDeal(context, { title: '햅쌀 10kg' });
    assert.deepEqual(await findMatchingKeywords(context, deal), []);
  });

  it('skips a keyword that is newer than the deal', async () => {
    const deal = await createDeal(context, { title: '햅쌀 10kg' });
    context.clock.advance({ seconds: 1 });
    await createSubscriber(context, { keywords: ['쌀'] });
    assert.deepEqual(await findMatchingKeywords(context, deal), []);
  });
});
