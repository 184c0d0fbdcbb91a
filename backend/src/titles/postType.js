import { findTerms } from './classification/findTerms.js';
import { regex } from './regex.js';
import { PACK_UNIT, VOUCHER } from './vocabulary/amounts.js';
import {
  ANNOUNCEMENT,
  CARRIER_BILLING,
  COUPON,
  MOBILE_PLAN,
  REWARD,
  ROUNDUP,
} from './vocabulary/postTypes.js';

/** Beside the name of a points service, an amount below this is a reward. */
const MAX_REWARD_AMOUNT = 1000;
const POINTS_SERVICE = '네이버페이';
const BENEFIT_KINDS = ['포인트', '쿠폰'];
/** A larger amount is the price of a product that comes with a coupon. */
const MAX_COUPON_AMOUNT = 100_000;

const COUPON_PATTERN = regex`(?<!e)${COUPON}(?! ?(?:적용|가|다운|필요|전))`;
const ROUNDUP_PATTERN = regex`${ROUNDUP}|(?:최대|~|up ?to) ?~?\d+ ?(?:%|퍼|프로)`;
const ANNOUNCEMENT_PATTERN = regex`${ANNOUNCEMENT}|(?<![\d.])\d{1,2} ?%$`;
const CARRIER_BILLING_PATTERN = regex`${CARRIER_BILLING}.*(?:할인|혜택)`;
const MOBILE_PLAN_PATTERN = regex`${MOBILE_PLAN}|통화.*데이터|\d분.*\d ?(?:gb|기가)|(?:gb|기가).*\d{3}분`;
const BENEFIT_PATTERNS = [
  COUPON_PATTERN,
  regex`(?<![가-힣])${REWARD}`,
  // 2만원 이상 결제시 30% 할인
  /(?:[만천원] ?이상|(?:결제|구매|주문) ?시).*(?:할인|증정)/,
  // 5천원 할인
  /\d[만천]?원 ?할인/,
];

/** A size, a count, a face value or a model code. */
const SPECIFICATION = regex`\d ?(?:${PACK_UNIT}(?!월|인트)|tb|인치|만 ?원권)|[a-z]-?\d{3}|\d{3}[a-z]`;
/** A voucher with a rate but no face value stands for every denomination: "기프트카드 7%". */
const VOUCHER_OF_ANY_VALUE = regex`^\D*${VOUCHER} ?[\d.]+ ?%\D*$`;
/** "5만원/3만원", "1/2/3만원권", "1~10만원권" */
const SEVERAL_FACE_VALUES = /\d[만천]원?권? ?[/,·] ?\d+[만천]|(?<![\d,])\d{1,2}[/~,]\d+만 ?원?권/;
const MORE_PRODUCTS = /(?: 등|[ \da-z개]외)(?= |\d|$)/i;
const PRODUCT_LIST = /[가-힣](?: ?[/,·] ?[가-힣][가-힣 ]*){2}/;
const ASIDE = /\([^()]*\)/g;

function offersBenefit(text, { price, mallName }) {
  const namesPointsService = mallName === POINTS_SERVICE || text.includes(POINTS_SERVICE);
  const isReward = namesPointsService && price?.value < MAX_REWARD_AMOUNT;
  return isReward || BENEFIT_PATTERNS.some((pattern) => pattern.test(text));
}

/** Whether the benefit comes with a product. Without a price, a kind alone is too vague: "커피 쿠폰". */
function namesProduct(text, isPriced) {
  const [subject] = text.split(COUPON_PATTERN);
  if (SPECIFICATION.test(subject)) return true;
  return isPriced && findTerms(text).kinds.some(({ name }) => !BENEFIT_KINDS.includes(name));
}

function isPromotion({ body, clause, price, mallName }) {
  const amount = price?.value ?? 0;
  if (amount > 0 && clause.price?.hasShippingField) return false;
  if (CARRIER_BILLING_PATTERN.test(body)) return true;
  if (amount > MAX_COUPON_AMOUNT) return false;

  const text = body.replace(ASIDE, ' ');
  return offersBenefit(text, { price, mallName }) && !namesProduct(text, amount > 0);
}

function isRoundup({ clause, price }) {
  if (clause.price?.form === 'several' || price?.form === 'varied') return true;

  const text = clause.description.replace(ASIDE, ' ').trim();
  if (SEVERAL_FACE_VALUES.test(text)) return true;

  const [firstProduct, ...otherProducts] = text.split(MORE_PRODUCTS);
  const hasMoreProducts = otherProducts.length > 0;
  if (hasMoreProducts && (!price || price.form === 'from')) return true;
  if (SPECIFICATION.test(firstProduct)) return false;
  if (VOUCHER_OF_ANY_VALUE.test(firstProduct)) return true;
  if (!price && ANNOUNCEMENT_PATTERN.test(text)) return true;
  return ROUNDUP_PATTERN.test(text) || (hasMoreProducts && PRODUCT_LIST.test(firstProduct));
}

/**
 * Classifies a post as a `'promotion'` (points, coupons and payment discounts, whose amounts are
 * not prices), a mobile `'plan'` (whose introductory fee compares with no other), a `'roundup'` of
 * many products, or one `'product'`. "A 500g 외 2종" at one price is a product, since writers give
 * the price of the one that they name.
 */
export function classifyPostType(post) {
  if (isPromotion(post)) return 'promotion';
  if (MOBILE_PLAN_PATTERN.test(post.body)) return 'plan';
  return isRoundup(post) ? 'roundup' : 'product';
}
