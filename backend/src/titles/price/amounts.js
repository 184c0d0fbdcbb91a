import { globalRegex } from '../regex.js';
import { CURRENCIES } from '../vocabulary/amounts.js';
import { buildAlternation } from '../vocabulary/parseTerms.js';

/** Above any real deal, and within PostgreSQL's `integer`. */
const MAX_AMOUNT = 1_000_000_000;
/** A title may round its price: "164만" for 1,643,200. */
const ROUNDING_TOLERANCE = 0.01;
const TEN_THOUSAND = 10_000;

export const FREE_PRICE = { form: 'exact', value: 0, currency: 'KRW' };

const CURRENCY_BY_SYMBOL = new Map(
  CURRENCIES.flatMap(({ name, aliases }) =>
    [name.toLowerCase(), ...aliases].map((symbol) => [symbol, name]),
  ),
);
const CURRENCY = buildAlternation([...CURRENCY_BY_SYMBOL.keys()].join(' '));

// The lookarounds keep a pattern from matching part of a longer number or of a model code.
const NUMBER = String.raw`(?<!\d[,.]{0,2}|[a-z]-)\d(?:[\d,.]{0,14}\d)?(?![,.]?\d)`;
const UNIT_END = '(?=$|[^가-힣a-z]|대|부터|무배|무료|유배)';

function parseDecimal(text) {
  return Number(text.replace(/,(?=\d{3})/g, '').replace(',', '.'));
}

/** Parses whole won. Commas and dots both group thousands; a misplaced one yields NaN. */
function parseWholeNumber(text) {
  return /^(?:0|[1-9]\d*(?:[,.]{1,2}\d{3})*)$/.test(text) ? Number(text.replace(/\D/g, '')) : NaN;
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

const BELOW_TEN_THOUSAND = String.raw`(?: ?(?<thousands>\d)천)?(?: ?(?<hundreds>\d)백)?(?: ?(?<ones>(?:\d,?)?\d{3})(?= ?원))?`;

/** The ways to write an amount. Where two forms overlap, the earlier one wins. */
const AMOUNT_FORMS = [
  // $3.49, USD 3.49
  [
    globalRegex`(?:us ?)?(?<symbol>[$¥€£]|\busd) ?(?<number>${NUMBER})(?:달러)?`,
    parseForeignNumber,
  ],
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
  // 12,900원, and its typos. After a space, 원 must not start another word (원피스).
  [globalRegex`(?<number>${NUMBER})(?:[원윈웡웜]| 원${UNIT_END}| ?krw)`, parseWonNumber],
  // 12,900월. These typos are also words, so they need a thousands separator.
  [globalRegex`(?<number>${NUMBER})(?<=,\d{3})[월워언]${UNIT_END}`, parseWonNumber],
];

// A shorter number without a unit is a count.
const BARE_NUMBER = globalRegex`(?<![a-z])(?=0|[\d,.]{3})(?<number>${NUMBER})(?![%+])${UNIT_END}`;

/** Tells an exact amount from a band ("3만원대") and from either end of a range ("9,900원~"). */
function getForm(before, after) {
  if (/^(?:대| ?(?:초반|중반|후반|언더(?![가-힣])))/.test(after)) return 'band';
  // In "9,900원 ~6/30" the tilde starts a deadline.
  if (/^ ?(?:~(?! ?\d{1,2}(?:[/.]\d{1,2}(?!\d)|[월일%]))|부터)/.test(after)) return 'from';
  return /[\d원(] ?~ ?$/.test(before) ? 'varied' : 'exact';
}

function createAmount(match, value) {
  const { 0: text, index: start, input, groups } = match;
  const end = start + text.length;
  const before = input.slice(0, start);
  const after = input.slice(end);
  return {
    start,
    end,
    text,
    before,
    after,
    value: value <= MAX_AMOUNT ? value : null,
    currency: CURRENCY_BY_SYMBOL.get(groups.symbol?.toLowerCase()) ?? 'KRW',
    form: getForm(before, after),
    hasUnit: text !== groups.number,
  };
}

/**
 * Finds everything in `text` that may be an amount of money, in order, each with the text
 * `before` and `after` it. `value` is null for a malformed number.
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

/** Whether `value` is whole thousands of won, as face values and discounts are. */
export function isRoundAmount(value) {
  return value % 1000 === 0;
}

export function isSameAmount(first, second) {
  return Math.abs(first - second) <= second * ROUNDING_TOLERANCE;
}
