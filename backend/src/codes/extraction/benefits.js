import { cleanText } from '../../core/text.js';

export const MAX_BENEFIT_LENGTH = 80;

const NUMBER = String.raw`\d[\d,]{0,10}(?:\.\d+)?`;
const MONEY = String.raw`(?:[$₩]${NUMBER}|${NUMBER} ?(?:[만천]? ?원|달러|불|\$))`;
const AMOUNT = String.raw`(?:최대 )?(?:${MONEY}|${NUMBER} ?(?:%|프로|퍼))`;

const THRESHOLD_PATTERN = new RegExp(`(${MONEY}) ?이상`);
const DISCOUNT_PATTERN = new RegExp(`(${AMOUNT}) ?(?:추가|즉시)? ?(?:할인|쿠폰|off)`, 'i');
const TRAILING_AMOUNT_PATTERN = new RegExp(`${AMOUNT}(?: ?추가)?$`);
const BENEFIT_PATTERN = new RegExp(`${AMOUNT}|무료|1\\+1`);
const SHORTHAND_TIER_PATTERN = /\$(\d+) ?- ?\$(\d+)/;

/** "$29-$4" means $4 off $29, whereas "$4-$29" is a price range. */
function expandShorthandTier(text) {
  return text.replace(SHORTHAND_TIER_PATTERN, (shorthand, threshold, amount) =>
    Number(threshold) > Number(amount) ? `$${threshold} 이상 $${amount} 할인` : shorthand,
  );
}

function parseDiscount(text) {
  const fullText = expandShorthandTier(text);
  return {
    threshold: fullText.match(THRESHOLD_PATTERN)?.[1],
    amount: fullText.match(DISCOUNT_PATTERN)?.[1],
  };
}

export function statesBenefit(text) {
  return BENEFIT_PATTERN.test(text);
}

/** A row of a sale's code table, such as "$29 이상 $4 할인". */
export function statesDiscountTier(text) {
  const { threshold, amount } = parseDiscount(text);
  return Boolean(threshold && amount);
}

/** Rebuilds a discount from the figures in `text`, whose wording belongs to its writer. */
export function describeDiscount(text) {
  const { threshold, amount } = parseDiscount(text);
  if (!amount) return null;
  return threshold ? `${threshold} 이상 ${amount} 할인` : `${amount} 할인`;
}

/** Makes a benefit of text that was cut off before its code: "호텔 8% (" becomes "호텔 8% 할인". */
export function formatBenefit(text) {
  const phrase = cleanText(text).replace(/[\s,:/([-]+$|(?<=할인) ?코드$/, '');
  const isUnfinished = TRAILING_AMOUNT_PATTERN.test(phrase) && !DISCOUNT_PATTERN.test(phrase);
  const benefit = isUnfinished ? `${phrase} 할인` : phrase;
  return benefit.length > MAX_BENEFIT_LENGTH
    ? `${cleanText(benefit.slice(0, MAX_BENEFIT_LENGTH - 1))}…`
    : benefit;
}
