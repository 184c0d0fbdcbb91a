import { formatWon } from '@salgak/common/money';
import { findAmounts } from './price/amounts.js';
import { regex } from './regex.js';
import { NON_PRICE_SUFFIX } from './vocabulary/amounts.js';
import {
  CONDITIONAL_DELIVERY,
  ELECTRONIC_DELIVERY,
  FREE_SHIPPING,
  FREE_SHIPPING_FIELD,
  OTHER_FREE_BENEFIT,
  PAID_SHIPPING,
  QUANTITY_UNIT,
  SHIPPING_CONDITION,
  SHIPPING_FEE,
  SHIPPING_MEMBERSHIP,
} from './vocabulary/shipping.js';

/** A larger amount in the shipping field is a second price. */
const MAX_SHIPPING_FEE = 50_000;

const FREE = `(?:${FREE_SHIPPING}|무료(?! ?${OTHER_FREE_BENEFIT}))(?! ?아님)`;
const FEE = String.raw`₩? ?(?<amount>\d{1,2}[,.]?\d{3}|\d00|\d천|0)(?![\d,.]*\d) ?원?`;
const MINIMUM = '(?: ?(?:이상|↑))?(?: ?(?:구매|주문))?(?: ?시)?';
const FIELD_START = String.raw`(?:[/\\]|(?<!\d),) ?`;
const FIELD_END = String.raw` ?(?:[()\]…]|$)`;

/** Rules for when shipping is free, most specific first, each with the note that users see. */
const CONDITION_RULES = [
  // 네멤무배
  [regex`${SHIPPING_MEMBERSHIP}[^\d/(),+\n]{0,6}${FREE}`, () => '멤버십 무료배송'],
  // 무료(와우)
  [regex`${FREE} ?\( ?${SHIPPING_MEMBERSHIP}`, () => '멤버십 무료배송'],
  // 3만 이상 무료
  [
    regex`(?<amount>[\d.]{1,4}만(?:\d천)?|[\d,]{4,7}(?= ?원? ?(?:이상|↑))) ?원?${MINIMUM} ?${FREE}`,
    ({ amount }) => `${formatThreshold(amount)} 이상 무료배송`,
  ],
  // 2장 이상 무배. Without 이상 the count must start the field, since "양말 10개 무배" is a pack.
  [
    regex`(?:[/\\] ?|(?=\d+${QUANTITY_UNIT} ?(?:이상|구매)))(?<quantity>\d+${QUANTITY_UNIT})[^\d/()\n]{0,8}${FREE}`,
    ({ quantity }) => `${quantity} 이상 무료배송`,
  ],
  // 선착순 무배
  [regex`${SHIPPING_CONDITION} ?${FREE}|/ ?${CONDITIONAL_DELIVERY} ?\)`, () => '조건부 무료배송'],
  // 무료(3만원 이상)
  [
    regex`${FREE} ?\( ?[\d,.]+[만천]? ?(?:원|${QUANTITY_UNIT})? ?(?:이상|↑)${MINIMUM} ?\)`,
    () => '조건부 무료배송',
  ],
  [/픽업 ?무료|\/ ?(?:매장 ?)?픽업/, () => '매장 픽업'],
];

const FEE_ANYWHERE = regex`${SHIPPING_FEE}[ :]*${FEE}`;
// An amount that comes after 무료 or 무배 is a remark, not the fee.
const FEE_IN_FIELD = regex`^[^무]*?${FIELD_START}${FEE}(?:${FIELD_END}| ?${PAID_SHIPPING}|,| (?!원|${NON_PRICE_SUFFIX}))`;
const FREE_ANYWHERE = regex`(?:(?<![가-힣])|(?<=[원개팩]))${FREE_SHIPPING}(?! ?아님)|무료 ?배송|/ ?무료 ?\)`;
const FREE_IN_FIELD = regex`${FREE}|${FIELD_START}(?:${FREE_SHIPPING_FIELD}${FIELD_END}|${ELECTRONIC_DELIVERY})`;
// A fee in a foreign currency has no won amount: "($248/직배 $8.5)".
const PAID = regex`(?<![가-힣])${PAID_SHIPPING}|/ ?유료(?!회원)|/ ?(?:직배 ?)?[$€¥£][\d.,]+\)`;

function parseWon(text) {
  return findAmounts(`${text}원`)[0]?.value ?? null;
}

function formatThreshold(amount) {
  return amount.includes('만') ? `${amount}원` : formatWon(parseWon(amount));
}

function findFee(text, pattern) {
  const match = pattern.exec(text);
  const fee = match ? parseWon(match.groups.amount) : null;
  return fee <= MAX_SHIPPING_FEE ? fee : null;
}

function findConditionNote(text) {
  for (const [pattern, formatNote] of CONDITION_RULES) {
    const match = pattern.exec(text);
    if (match) return formatNote(match.groups);
  }
  return null;
}

/** `field` is where shipping is expected, so a bare amount or 무료 counts there and not elsewhere. */
function parseShippingText(field, otherText = '') {
  const text = `${field}\n${otherText}`;
  const shippingFee = findFee(field, FEE_IN_FIELD) ?? findFee(text, FEE_ANYWHERE);
  const shippingNote = findConditionNote(text);
  if (shippingFee !== null || shippingNote !== null) return { shippingFee, shippingNote };
  if (FREE_IN_FIELD.test(field) || FREE_ANYWHERE.test(text)) {
    return { shippingFee: 0, shippingNote };
  }
  return PAID.test(text) ? { shippingFee, shippingNote: '배송비 별도' } : null;
}

function parseTitleShipping({ head, qualifier, price, terms, tail }, labels) {
  const textBefore = [...labels, head, qualifier].join('\n');
  const textAfter = terms + tail;
  // After the first of several prices, a bare amount is the next price and not a fee.
  return price?.form === 'several' && !price.hasShippingField
    ? parseShippingText('', `${textAfter}\n${textBefore}`)
    : parseShippingText(textAfter, textBefore);
}

/**
 * Parses shipping into `{ shippingFee, shippingNote }`. The fee is null when it is unstated, or
 * free only on a condition.
 */
export function parseShipping({ clause, labels, columns }) {
  const fromTitle = parseTitleShipping(clause, labels);
  const fromColumn = parseShippingText(`/${columns.shipping.replace(/^배송비(?! ?별도)/, '')}`);

  // Writers put 무료 in the column and keep its condition for the title.
  const isConditionInTitle = fromColumn?.shippingFee === 0 && fromTitle?.shippingNote;
  const shipping = isConditionInTitle ? fromTitle : (fromColumn ?? fromTitle);
  return shipping ?? { shippingFee: null, shippingNote: null };
}
