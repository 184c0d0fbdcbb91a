import { round, sum } from 'es-toolkit';
import {
  DEVICE_WORDS,
  PACKAGE_COUNT_WORDS,
  PIECE_COUNT_WORDS,
  PORTION_COUNT_WORDS,
  SIZE_UNITS,
} from './vocabulary.js';

const COUNT_KINDS = new Map([
  ...PACKAGE_COUNT_WORDS.map((word) => [word, 'package']),
  ...PIECE_COUNT_WORDS.map((word) => [word, 'piece']),
  ...PORTION_COUNT_WORDS.map((word) => [word, 'portion']),
]);

const UNIT = [...Object.keys(SIZE_UNITS), ...COUNT_KINDS.keys()]
  .sort((first, second) => second.length - first.length)
  .join('|');
const NUMBER = String.raw`\d{1,5}(?:\.\d{1,3})?`;
// A digit that follows a Latin letter belongs to a model code, unless the letter ends a unit.
const NUMBER_START = String.raw`(?:(?<![a-z\d]|\d\.|[a-z]-)|(?<=\d(?:k?g|m?l|p|t|ea)))`;
const UNIT_END = [
  // A Latin unit ends its word. The "g" of the model "27g2" does not.
  String.raw`(?<=[a-z])(?![a-z]|\d+(?:[ )/-]|$))`,
  // A Hangul unit ends its word. The "개" of "3개월" does not.
  String.raw`(?<![a-z])(?![a-z가-힣])`,
  // Either may run into a multiplier or one of a few suffixes.
  String.raw`(?=x ?\d|씩|총|외|내외|세트|묶음|구성|짜리|골라)`,
].join('|');

// In the models "45gx900a" and "27g610a", letters that are no unit follow the second number.
const MODEL_SUFFIX = String.raw`(?<=[a-z])x?\d+(?!x ?\d|(?:${UNIT})(?![a-wyz]))[a-z]`;

const SCOPE = String.raw`(?<![가-힣])(?<scope>각|합|개당|팩당) ?|(?<total>총) ?`;
// The second "x" of "210gx12x2" multiplies, although it follows a digit.
const AFTER_FIRST_FACTOR = String.raw`(?<=\d(?:k?g|m?l) ?x ?\d{1,3})`;
const MULTIPLIER = String.raw`(?<multiplier>\*|(?:${NUMBER_START}|${AFTER_FIRST_FACTOR})x) ?`;
const RANGE_OR_SUM = String.raw` ?[~-] ?${NUMBER}|(?: ?\+ ?${NUMBER}){1,5}`;
const AMOUNT = String.raw`(?<amount>${NUMBER}(?:${RANGE_OR_SUM})?)(?!\.?\d)`;

const QUANTITY_PATTERN = new RegExp(
  `(?:${SCOPE})?(?:${MULTIPLIER}|${NUMBER_START})${AMOUNT}(?: ?(?<unit>${UNIT})(?!${MODEL_SUFFIX})(?:${UNIT_END}))?`,
  'g',
);

// "단백질 24g" is a nutrient, and "2개 구매시" is a condition of the offer.
const NUTRIENT_PREFIX = /(?:단백질|프로틴|당류|평량) ?$/;
const CONDITION_SUFFIX = /^ ?(?:구매|주문|단위|한정|까지|부터|이상 ?(?:구매|주문|무료|무배))/;
// In "장어 1kg 손질후 700g", the second weight is what remains of the first.
const NET_WEIGHT_PREFIX = /\dkg.*(?:손질|해동) ?후 ?$/;
const MAX_NUTRIENT_GRAMS = 60;
const MAX_BARE_COUNT = 200;

function describesContents({ kind, unit, value, start, end }, text) {
  if (value === 0 || CONDITION_SUFFIX.test(text.slice(end))) return false;
  if (kind !== 'size') return Number.isInteger(value) && (unit !== null || value <= MAX_BARE_COUNT);
  if (NET_WEIGHT_PREFIX.test(text.slice(0, start))) return false;
  return value > MAX_NUTRIENT_GRAMS || !NUTRIENT_PREFIX.test(text.slice(0, start));
}

/** Without a unit, "1+1" and "2l x 24" are counts, but "8+256gb" and "가습기 x50" are not. */
function isBareCount({ multiplier, amount }, { before, after, isDevice }) {
  if (amount.includes('+')) return !/^ ?(?:[gtm]b?\b|등급)/.test(after);
  const followsName = multiplier === 'x' && /^\D* $/.test(before);
  const isModel = isDevice || followsName || /(?<![\da-z]|\d )[a-z]{3,} ?$/.test(before);
  return Boolean(multiplier) && !isModel && !/^(?!x ?\d)[a-z가-힣]/.test(after);
}

function classifyQuantity(groups, surroundings) {
  const { unit } = groups;
  const { before, after, isDevice } = surroundings;
  if (!unit) return isBareCount(groups, surroundings) ? 'package' : null;
  if (isDevice && /^[gtp]$/.test(unit)) return null;
  if (unit in SIZE_UNITS) return 'size';
  const isApproximate =
    /[~-]/.test(groups.amount) || /(?<![가-힣])약 ?$/.test(before) || /^ ?내외/.test(after);
  return isApproximate ? 'portion' : COUNT_KINDS.get(unit);
}

function parseQuantity(match, isDevice) {
  const { scope, total, multiplier, amount, unit } = match.groups;
  const end = match.index + match[0].length;
  const [before, after] = [match.input.slice(0, match.index), match.input.slice(end)];
  const numbers = amount.split(/[+~-]/).map(Number);
  const isRange = /[~-]/.test(amount);
  const number = isRange ? numbers[0] : sum(numbers);
  const value = round(number * (SIZE_UNITS[unit]?.factor ?? 1), 3);

  return {
    kind: classifyQuantity(match.groups, { before, after, isDevice }),
    value,
    unit: SIZE_UNITS[unit]?.unit ?? unit ?? null,
    start: match.index,
    end,
    isRange,
    isSum: amount.includes('+'),
    isFactor: Boolean(multiplier),
    isNote: before.lastIndexOf('(') > before.lastIndexOf(')'),
    isTotal: Boolean(total) || scope === '합',
    isPerItem: Boolean(scope) && scope !== '합',
  };
}

/**
 * Finds the weights, volumes and counts in lower-case `text`, in order. `kind` is 'size' (with
 * `value` in g or ml), 'package', 'piece' or 'portion'. A range has the value of its lower end.
 */
export function findQuantities(text) {
  const isDevice = DEVICE_WORDS.some((word) => text.includes(word));
  return [...text.matchAll(QUANTITY_PATTERN)]
    .map((match) => parseQuantity(match, isDevice))
    .filter((quantity) => quantity.kind && describesContents(quantity, text));
}
