import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { runInNewContext } from 'node:vm';
import { CATEGORIES } from '@salgak/common/deals';
import fc from 'fast-check';
import { parseTitle } from './parseTitle.js';
import { parseWords } from './vocabulary/parseTerms.js';

const OPTIONS = { seed: 20_260_501, numRuns: 1000 };
const MAX_INTEGER = 2 ** 31 - 1;

/** Thousands of times a normal parse. It interrupts a runaway pattern and is not a benchmark. */
const BACKTRACKING_TIMEOUT_MS = 10_000;

const FRAGMENTS = [
  ' ',
  ...parseWords(`
    ( ) [ ] / , . ... ~ + % $ ₩ 0 1 9 000 12,900 원 만 천 발 대 무료 무배 배송비 이상 카드 삼성 네멤
    할인 쿠폰 적용 시 가 체감 다양 외 개 g 쿠팡 종료 우유 세트 제로
  `),
];

const board = fc.constantFrom('ppomppu', 'arca', 'eomisae', undefined);
const fragment = fc.constantFrom(...FRAGMENTS);
const anyText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 100, size: 'max' }),
  fc.string({ unit: fragment, maxLength: 30, size: 'max' }),
);
const anyPost = fc.record({
  board,
  title: anyText,
  boardCategory: fc.option(anyText),
  boardMall: fc.option(anyText),
  boardPrice: fc.option(anyText),
  boardShipping: fc.option(anyText),
});

/** Realistic titles in which `_` marks where writers may or may not put a space. */
const titleTemplate = fc
  .tuple(
    fc.constantFrom('', '[_G마켓_]_', '[SSG]_(_끌올_)_', '[GS_Shop]_', 'T_멤버십_)_', '[품절]_'),
    fc.constantFrom(
      'LG 울트라기어 27GX700A 모니터',
      '펩시 제로 355ml 24캔',
      'Nike 러닝화 리퍼',
      '여름 샌들 모음전',
    ),
    fc.constantFrom(
      '',
      '_(_12,900_원_/_무료_배송_)',
      '_(_KB_카드_109,000_/_3,000_원_)',
      '_(_12만_9천_원_/_네멤_무배_)',
      '_(_9,900_원_~_/_3만_원_이상_무료_)',
      '_(_$_3.49_)',
      '_(_가격_다양_/_유배_)',
    ),
  )
  .map((parts) => parts.join(''));
const realisticTitle = titleTemplate.map((template) => template.replaceAll('_', ''));

function parsePost(title) {
  return parseTitle({ board: 'ppomppu', title });
}

function isStorableAmount(amount) {
  return amount === null || (Number.isInteger(amount) && amount >= 0 && amount <= MAX_INTEGER);
}

function toFullWidth(text) {
  return text
    .replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0))
    .replaceAll(' ', '\u3000');
}

describe('parseTitle properties', () => {
  it('returns fields that the database accepts for any input', () => {
    fc.assert(
      fc.property(anyPost, (post) => {
        const deal = parseTitle(post);

        assert.match(deal.name, /^[^\0]+$/);
        assert.ok(deal.name.isWellFormed());
        assert.ok(isStorableAmount(deal.price));
        assert.ok(isStorableAmount(deal.shippingFee));
        assert.ok(deal.foreignPrice === null || Number.isFinite(deal.foreignPrice.amount));
        assert.ok(CATEGORIES.includes(deal.category));
      }),
      OPTIONS,
    );
  });

  it('never formats a missing number into a note', () => {
    fc.assert(
      fc.property(anyPost, (post) => {
        const { priceNote, shippingNote } = parseTitle(post);

        assert.doesNotMatch([priceNote, shippingNote].join(), /NaN|null|undefined/);
      }),
      OPTIONS,
    );
  });

  it('does not backtrack catastrophically on repeated fragments', () => {
    const repeatedText = fc
      .string({ unit: fragment, minLength: 1, maxLength: 3 })
      .map((text) => `${text.repeat(1000)}!`);

    fc.assert(
      fc.property(board, repeatedText, (board, text) => {
        const post = { board, title: text, boardMall: text, boardPrice: text, boardShipping: text };
        const options = { timeout: BACKTRACKING_TIMEOUT_MS };

        assert.doesNotThrow(() =>
          runInNewContext('parseTitle(post)', { parseTitle, post }, options),
        );
      }),
      { ...OPTIONS, numRuns: 300, endOnFailure: true },
    );
  });

  it('ignores spacing', () => {
    const spaces = fc.infiniteStream(fc.constantFrom('', ' ', '   ', '\t', '\u00a0'));

    fc.assert(
      fc.property(titleTemplate, spaces, (template, spaceStream) => {
        const spacedTitle = template.replaceAll('_', () => spaceStream.next().value);

        assert.deepEqual(parsePost(spacedTitle), parsePost(template.replaceAll('_', '')));
      }),
      OPTIONS,
    );
  });

  it('ignores letter case, which only the display name keeps', () => {
    fc.assert(
      fc.property(realisticTitle, (title) => {
        const upperCaseDeal = parsePost(title.toUpperCase());
        const expected = { ...upperCaseDeal, name: upperCaseDeal.name.toLowerCase() };

        assert.deepEqual(parsePost(title.toLowerCase()), expected);
      }),
      OPTIONS,
    );
  });

  it('ignores character width', () => {
    fc.assert(
      fc.property(realisticTitle, (title) => {
        assert.deepEqual(parsePost(toFullWidth(title)), parsePost(title));
      }),
      OPTIONS,
    );
  });
});
