import { sumBy } from 'es-toolkit';
import { cleanText } from '../core/text.js';
import { findPrice } from './won.js';

const MAX_TEXT_LENGTH = 200;
const UNIT_VALUES = { 만: 10_000, 천: 1000, '': 1 };

const OTHER_FEES = /(제주|도서|산간|(무료 ?)?(반품|교환))[^()]*/g;
const FREE_THRESHOLD = /((?:\d[\d,.]* ?[만천] ?){0,2}[\d,]*) ?원 ?이상[^()\d]*무료/;
const MEMBERSHIP = /멤버|회원|클럽|와우/;
const OTHER_CONDITION = /조건|이상|미만|~/;

/** Parses amounts such as "30,000" and "1만 5천". */
function parseThreshold(text) {
  const terms = [...text.replaceAll(',', '').matchAll(/([\d.]+) ?([만천]?)/g)];
  return sumBy(terms, ([, digits, unit]) => Number(digits) * UNIT_VALUES[unit]) || Infinity;
}

/**
 * Returns the shipping fee that anyone pays for one item at `price`, from text such as
 * "3,000원 (30,000원 이상 구매 시 무료)". Returns null when the text does not settle it.
 */
export function parseShippingFee(text, price) {
  const statement = cleanText(text).slice(0, MAX_TEXT_LENGTH).replace(OTHER_FEES, '');
  if (MEMBERSHIP.test(statement)) return null;

  const threshold = statement.match(FREE_THRESHOLD);
  if (threshold && price >= parseThreshold(threshold[1])) return 0;

  const feeText = statement.replace(FREE_THRESHOLD, '');
  if (OTHER_CONDITION.test(feeText)) return null;
  const isFree = !threshold && feeText.includes('무료');
  return findPrice(feeText) ?? (isFree ? 0 : null);
}
