import { isNotice } from '../notices.js';
import { regex } from '../regex.js';
import { PRICE_PREFIX } from '../vocabulary/amounts.js';
import { CONDITION, CONDITION_BESIDE_PRICE, CONDITION_SUFFIXES } from '../vocabulary/conditions.js';
import { findPriceCandidates } from './candidates.js';
import { selectPrice } from './selectPrice.js';

const QUALIFIER_WORDS = `(?:(?:${CONDITION}${CONDITION_SUFFIXES}|${PRICE_PREFIX}) ?){1,3}`;
// Outside brackets a short form ("카드") may end the product's name, so it counts as a qualifier
// only when it touches the amount or follows a slash.
const SHORT_QUALIFIER = `${CONDITION_BESIDE_PRICE}|(?<=/ ?)${CONDITION_BESIDE_PRICE} `;
const LOOSE_QUALIFIER = regex`(?<=^|[ /,])(?:${QUALIFIER_WORDS}|${SHORT_QUALIFIER})$`;

/** An extra ("+ 파우치") or a size, either of which continues the name after the price. */
const PRODUCT_DETAIL = regex`^ ?\+ ?[가-힣a-z]|^ [^/,외]*\d(?:gb|tb|kg|g|ml)`;

/** Returns the text that describes the product: what precedes the price, and extras after it. */
function buildDescription(head, tail) {
  if (!/[\p{L}\d]/u.test(head)) return tail;
  if (PRODUCT_DETAIL.test(tail) && !isNotice(tail)) return `${head} ${tail}`;
  return /^ ?(?:외|등(?![가-힣]))/.test(tail) ? `${head.replace(/[ ,/]+$/, '')} 외` : head;
}

/**
 * Splits a title's body around its price. For "생수 2L (카드 9,900원/무료) 외 2종", `head` is
 * "생수 2L ", `qualifier` "카드 ", `terms` "/무료)", `tail` " 외 2종" and `description`
 * "생수 2L 외". Without a price, `price` is null and `head` is the whole body.
 */
export function splitAtPrice(body, { board, columnPrice }) {
  const candidates = findPriceCandidates(body, { board, columnPrice });
  if (candidates.length === 0) {
    return { head: body, qualifier: '', price: null, terms: '', tail: '', description: body };
  }

  const price = selectPrice(body, candidates);
  const start = price.bracket?.start ?? LOOSE_QUALIFIER.exec(price.before)?.index ?? price.start;
  const end = price.bracket?.end ?? price.end;
  const head = body.slice(0, start);
  const tail = body.slice(end);
  return {
    head,
    qualifier: body.slice(start, price.start).replace(/^[([]/, ''),
    price,
    terms: body.slice(price.end, end),
    tail,
    description: price.form === 'several' ? body : buildDescription(head, tail),
  };
}
