import { regex } from '../regex.js';
import { MODEL_PREFIX, PACK_UNIT } from '../vocabulary/amounts.js';
import { isRoundAmount, parseImpliedTenThousands } from './amounts.js';

const MIN_BARE_PRICE = 1000;

const SHIPPING_WORD_FOLLOWS = /^[ ~,(]*(?:무배|무료|유배|배송비)/;
const THOUSANDS_SEPARATOR = /,|\..+\./;
const DELIMITER_BEFORE = /[([/] ?$|[가-힣]$/;
const PACK_OR_SLASH_BEFORE = regex`(?:\d${PACK_UNIT} | / ?)$`;
const KOREAN_WORD_BEFORE = regex`[가-힣](?<!${MODEL_PREFIX}) $`;
/** Endings that prices have and model numbers seldom do: 69750, 3990. */
const PRICE_DIGITS = /^(?:\d{4,6}0|\d[89]\d0)$/;

const IMPLIED_UNIT_FIGURE = /^\d{1,2}\.[1-9]$/;
const IMPLIED_UNIT_SUFFIX = /^(?:$|,| ?~|부터| ?\(| (?:외|등|무배|유배))/;
const VERSION_PREFIX = /(?:[^ ]|블루투스 |usb |hdmi |ver\.? |사이즈 |us |uk )$/i;

/** Whether `value` is as round as the numbers in names: "Warhammer 40,000", "비타민C 3,000". */
function isNominalValue(value) {
  return value < 10_000 ? isRoundAmount(value) : value % 5000 === 0;
}

/** Whether plain digits end the title the way a price does: "콜라 20개 13900". */
function isTrailingPrice({ text, value, before, after }) {
  if (after !== '' || !text.endsWith('0')) return false;
  if (PACK_OR_SLASH_BEFORE.test(before)) return true;
  return PRICE_DIGITS.test(text) && !isNominalValue(value) && KOREAN_WORD_BEFORE.test(before);
}

/** Whether a number without a currency is written the way prices are, not models and sizes. */
export function isBarePrice(candidate) {
  const { text, value, before, after, bracket, hasShippingField } = candidate;
  if (bracket && hasShippingField) return text === '0' || /\d{3}/.test(text);
  if (value === null || value < MIN_BARE_PRICE) return false;
  if (hasShippingField || SHIPPING_WORD_FOLLOWS.test(after)) return /[,.]|0$/.test(text);
  if (!THOUSANDS_SEPARATOR.test(text)) return isTrailingPrice(candidate);
  return !isNominalValue(value) || DELIMITER_BEFORE.test(before);
}

/** Converts `amount` to won if it is a figure whose 만 is implied, so that "2.9" is 29,000. */
export function applyImpliedUnit(amount) {
  const { text, before, after } = amount;
  const isImplied =
    IMPLIED_UNIT_FIGURE.test(text) &&
    IMPLIED_UNIT_SUFFIX.test(after) &&
    !VERSION_PREFIX.test(before);
  return isImplied ? { ...amount, value: parseImpliedTenThousands(text), hasUnit: true } : amount;
}
