import { globalRegex } from '../regex.js';
import { CURRENCIES } from '../vocabulary/amounts.js';
import { buildAlternation } from '../vocabulary/parseTerms.js';

/** Above any real deal, and within PostgreSQL's `integer`. */
const MAX_AMOUNT = 1_000_000_000;
const TEN_THOUSAND = 10_000;

const CURRENCY_BY_SYMBOL = new Map(
  CURRENCIES.flatMap(({ name, aliases }) =>
    [name.toLowerCase(), ...aliases].map((symbol) => [symbol, name]),
  ),
);
const CURRENCY = buildAlternation([...CURRENCY_BY_SYMBOL.keys()].join(' '));

// The lookarounds keep a pattern from matching part of a longer number.
const NUMBER = String.raw`(?<!\d[,.]{0,2})\d(?:[\d,.]{0,14}\d)?(?![,.]?\d)`;
const UNIT_END = '(?=$|[^가-힣a-z]|대|부터|무배|무료|유배)';

function parseDecimal(text) {
  return Number(text.replace(/,(?=\d{3})/g, '').replace(',', '.'));
}

/** Parses whole won. Commas and dots both group thousands; a misplaced one yields NaN. */
function parseWholeNumber(text) {
  return /^\d+(?:[,.]{1,2}\d{3})*$/.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
}

function parseKoreanNumber({ tenThousands = '0', thousands = '0', hundreds = '0', ones = '0' }) {
  return Math.round(
    parseDecimal(tenThousands) * TEN_THOUSAND +
      parseDecimal(thousands) * 1000 +
      Number(hundreds) * 100 +
      parseWholeNumber(ones),
  );
}

const parseForeignNumber = ({ number }) => parseDecimal(number);
const parseWonNumber = ({ number }) => parseWholeNumber(number);

const BELOW_TEN_THOUSAND = String.raw`(?: ?(?<thousands>\d)천)?(?: ?(?<hundreds>\d)백)?(?: ?(?<ones>\d,?\d{3})(?= ?원))?`;

/** The ways to write an amount. Where two forms overlap, the earlier one wins. */
const AMOUNT_FORMS = [
  // $3.49
  [globalRegex`(?:us ?)?(?<symbol>[$¥€£]) ?(?<number>${NUMBER})(?:달러)?`, parseForeignNumber],
  // 3.49달러
  [globalRegex`(?<number>${NUMBER}) ?(?<symbol>${CURRENCY})${UNIT_END}`, parseForeignNumber],
  // 12만 9천원, 1.2만, and the slang 1.2발
  [
    globalRegex`(?<tenThousands>${NUMBER})(?: ?만|발|콩|마넌)${BELOW_TEN_THOUSAND}(?: ?원|${UNIT_END})`,
    parseKoreanNumber,
  ],
  // 8천원
  [globalRegex`(?<thousands>${NUMBER}) ?천(?: ?(?<hundreds>\d)백)? ?원`, parseKoreanNumber],
  // ₩12,900
  [globalRegex`₩ ?(?<number>${NUMBER})(?: ?원)?`, parseWonNumber],
  // 12,900원, and the typo 윈. After a space, 원 must not start another word (원피스).
  [globalRegex`(?<number>${NUMBER})(?:[원윈]| 원${UNIT_END})`, parseWonNumber],
];

const BARE_NUMBER = globalRegex`(?<![a-z])(?<number>${NUMBER})(?![%+])${UNIT_END}`;

function createAmount(match, value) {
  return {
    start: match.index,
    end: match.index + match[0].length,
    text: match[0],
    value: value <= MAX_AMOUNT ? value : null,
    currency: CURRENCY_BY_SYMBOL.get(match.groups.symbol?.toLowerCase()) ?? 'KRW',
    hasUnit: match[0] !== match.groups.number,
  };
}

/**
 * Finds everything in `text` that may be an amount of money, in order, as
 * `{ start, end, text, value, currency, hasUnit }`. `value` is null for a malformed number.
 */
export function findAmounts(text) {
  const amounts = [];
  for (const [pattern, parseValue] of [...AMOUNT_FORMS, [BARE_NUMBER, parseWonNumber]]) {
    for (const match of text.matchAll(pattern)) {
      const amount = createAmount(match, parseValue(match.groups));
      const isOverlapping = amounts.some(
        ({ start, end }) => start < amount.end && amount.start < end,
      );
      if (!isOverlapping) amounts.push(amount);
    }
  }
  return amounts.sort((first, second) => first.start - second.start);
}

/** Converts a figure whose 만 is implied, such as "2.9", to won. */
export function parseImpliedTenThousands(text) {
  return parseKoreanNumber({ tenThousands: text });
}
