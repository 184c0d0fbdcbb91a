import { regex } from './regex.js';
import { ANNOUNCEMENT, COUPON, REWARD, ROUNDUP } from './vocabulary/postTypes.js';

/** Under a points service's label, an amount below this is a reward. */
const MAX_REWARD_AMOUNT = 1000;
const POINTS_SERVICE = '네이버페이';

const REWARD_PATTERN = regex`${REWARD}|네이버 ?페이 ?\d{1,3}원`;
const COUPON_PATTERN = regex`(?<!e)${COUPON}(?! ?(?:적용|가|다운|필요))`;
const ROUNDUP_PATTERN = regex`${ROUNDUP}|(?:최대|~|up ?to) ?~?\d+ ?(?:%|퍼)`;
const ANNOUNCEMENT_PATTERN = regex`${ANNOUNCEMENT}`;
const SPEND_AND_SAVE =
  /[\d만천]원? ?(?:이상|(?:결제|구매|주문) ?시).*(?:할인|적립|쿠폰|페이백|증정)/;

/** A size, a count, a face value or a model code. */
const SPECIFICATION =
  /\d ?(?:kg|g|ml|l|gb|tb|인치|개|팩|캔|봉|병|입|매|롤|포|정|구|박스|통|인분|만 ?원권)|[a-z]-?\d{2}|\d{3}[a-z]/i;
const MORE_PRODUCTS = /(?: 등|[ \da-z개]외)(?= |\d|$)/i;
const PRODUCT_LIST = /[가-힣](?: ?[/,·] ?[가-힣][가-힣 ]*){2}/;

function isReward({ text, price, mallName }) {
  if (mallName === POINTS_SERVICE && price?.value < MAX_REWARD_AMOUNT) return true;
  return REWARD_PATTERN.test(text) && !SPECIFICATION.test(text);
}

/** Returns the text that describes the first product: what precedes "외", "등" and extras. */
function getFirstProduct(text) {
  return text.split(MORE_PRODUCTS)[0];
}

function isCoupon({ text, price }) {
  if (price?.hasShippingField && price.value > 0) return false;
  if (SPEND_AND_SAVE.test(text) && !SPECIFICATION.test(text)) return true;
  const couponIndex = text.search(COUPON_PATTERN);
  if (couponIndex === -1) return false;
  return !price?.value || !SPECIFICATION.test(text.replace(/쿠폰 ?\d+개/, ''));
}

function isRoundup({ text, price }) {
  if (price?.form === 'varied' || price?.form === 'several') return true;
  if (!price && ANNOUNCEMENT_PATTERN.test(text)) return true;

  const firstProduct = getFirstProduct(text);
  const hasMoreProducts = firstProduct !== text;
  if (hasMoreProducts && (!price || price.form === 'from')) return true;
  if (SPECIFICATION.test(firstProduct) && price?.form === 'exact') return false;
  return ROUNDUP_PATTERN.test(text) || (hasMoreProducts && PRODUCT_LIST.test(firstProduct));
}

/**
 * Classifies a post as a `'promotion'` (points, coupons and payment discounts, whose amounts are
 * not prices), a `'roundup'` of many products, or one `'product'`. "A 500g 외 2종" at one price
 * is a product, since writers give the price of the one that they name.
 */
export function classifyPostType({ head, price, mallName }) {
  // Brackets hold asides, such as the flavours in a box or a coupon to apply.
  const text = head.replace(/\([^()]*\)/g, ' ').trim() || head;
  if (isReward({ text, price, mallName }) || isCoupon({ text, price })) return 'promotion';
  return isRoundup({ text, price }) ? 'roundup' : 'product';
}
