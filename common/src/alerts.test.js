import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { alertPreferencesSchema, keywordSchema } from './alerts.js';

const getFirstMessage = (schema, input) => schema.safeParse(input).error?.issues[0].message;

describe('keywordSchema', () => {
  it('tidies the text and fills in defaults', () => {
    assert.deepEqual(keywordSchema.parse({ text: ' 에어팟 \n 프로 '.normalize('NFD') }), {
      text: '에어팟 프로',
      excludedWords: [],
      maxPrice: null,
      enabled: true,
    });
  });

  it('accepts 30 characters', () => {
    assert.equal(keywordSchema.safeParse({ text: '가'.repeat(30) }).success, true);
  });

  it('drops repeated excluded words', () => {
    const { excludedWords } = keywordSchema.parse({ text: '쌀', excludedWords: ['과자', ' 과자'] });
    assert.deepEqual(excludedWords, ['과자']);
  });

  const priceMessage = '가격은 1원부터 1,000,000,000원까지 입력할 수 있어요.';
  const invalidCases = [
    ['a blank text', { text: '  ' }, '키워드를 입력해 주세요.'],
    ['31 characters', { text: '가'.repeat(31) }, '30자까지 입력할 수 있어요.'],
    ['a text with no searchable character', { text: '[!] 🔥' }, '글자나 숫자를 넣어 주세요.'],
    ['a price of zero', { text: '쌀', maxPrice: 0 }, priceMessage],
    ['a fractional price', { text: '쌀', maxPrice: 0.5 }, priceMessage],
    [
      'an excluded word that every match contains',
      { text: '에어팟 프로', excludedWords: ['에어'] },
      '키워드에 들어 있는 단어는 제외할 수 없어요.',
    ],
    [
      '11 excluded words',
      { text: '쌀', excludedWords: [...'abcdefghijk'] },
      '제외할 단어는 10개까지 넣을 수 있어요.',
    ],
  ];
  for (const [description, input, expectedMessage] of invalidCases) {
    it(`rejects ${description}`, () => {
      assert.equal(getFirstMessage(keywordSchema, input), expectedMessage);
    });
  }
});

describe('alertPreferencesSchema', () => {
  it('rejects one quiet time without the other', () => {
    const message = getFirstMessage(alertPreferencesSchema, { quietStart: '23:00' });
    assert.equal(message, '시작 시간과 끝 시간을 함께 정해 주세요.');
  });

  it('rejects clearing one quiet time without the other', () => {
    const message = getFirstMessage(alertPreferencesSchema, { quietEnd: null });
    assert.equal(message, '시작 시간과 끝 시간을 함께 정해 주세요.');
  });

  it('rejects a time that is not on the clock', () => {
    const message = getFirstMessage(alertPreferencesSchema, {
      quietStart: '24:00',
      quietEnd: '07:00',
    });
    assert.equal(message, '시간은 23:00처럼 입력해 주세요.');
  });
});
