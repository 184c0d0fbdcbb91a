/**
 * The ways in which two keys without a conflict can be one product. The more their words differ,
 * the closer their prices must be. `requiresPrice` is false where the words suffice alone.
 */
const MATCH_RULES = [
  {
    name: 'same words',
    maxPriceRatio: 1.8,
    requiresPrice: false,
    applies: ({ shared, added }) => shared >= 2 && added === 0,
  },
  {
    name: 'same rare words',
    maxPriceRatio: 1.35,
    requiresPrice: false,
    applies: ({ shared, replaced, rare, specificity }) =>
      specificity >= 4 && rare.added === 0 && replaced <= shared / 4,
  },
  {
    name: 'same long name',
    maxPriceRatio: 1.6,
    requiresPrice: false,
    applies: ({ replaced, rare, specificity }) =>
      specificity >= 8 && rare.added === 0 && replaced === 0,
  },
  {
    name: 'same mall item',
    maxPriceRatio: 1.3,
    requiresPrice: false,
    applies: ({ hasSameItem, shared, replaced }) =>
      hasSameItem && shared >= 3 && replaced <= shared / 2,
  },
  {
    name: 'same model code',
    maxPriceRatio: 1.3,
    requiresPrice: false,
    applies: ({ hasSameCode, shared, replaced }) => hasSameCode && replaced <= shared / 2,
  },
  {
    name: 'small addition',
    maxPriceRatio: 1.3,
    requiresPrice: false,
    applies: ({ shared, replaced, rare, specificity }) =>
      specificity >= 7 && shared >= 12 && replaced === 0 && rare.added <= shared / 4,
  },
  {
    name: 'added words',
    maxPriceRatio: 1.2,
    requiresPrice: true,
    applies: ({ shared, replaced, rare, specificity }) =>
      specificity >= 4 && replaced === 0 && rare.added <= shared / 2,
  },
  {
    name: 'misspelling',
    maxPriceRatio: 1.15,
    requiresPrice: true,
    applies: ({ shared, added, specificity }) => specificity >= 4 && shared >= 8 && added === 1,
  },
  {
    name: 'contained name',
    maxPriceRatio: 1.15,
    requiresPrice: true,
    applies: ({ replaced, specificity }) => specificity >= 6 && replaced === 0,
  },
  {
    name: 'close price',
    maxPriceRatio: 1.06,
    requiresPrice: true,
    applies: ({ shared, replaced, rare, specificity }) =>
      rare.replaced === 0 && replaced <= shared / 3 && specificity >= (replaced === 0 ? 5 : 8),
  },
  {
    name: 'same price',
    maxPriceRatio: 1.02,
    requiresPrice: true,
    applies: ({ shared, replaced, rare, specificity }) =>
      specificity >= 2 && shared >= 4 && rare.replaced === 0 && replaced <= shared / 3,
  },
  {
    name: 'same odd price',
    maxPriceRatio: 1,
    requiresPrice: true,
    applies: ({ hasSameOddPrice, shared, replaced }) =>
      hasSameOddPrice && shared >= 4 && replaced <= shared / 3,
  },
];

/** When a title leaves out a size, only the price shows that it is the same size. */
const MAX_PRICE_RATIO_BY_OMISSION = { unitSize: 1.4, attribute: 1.2 };

function isPricePlausible(rule, { priceRatio, omission }) {
  if (priceRatio === null) return !rule.requiresPrice && !omission;
  if (omission && priceRatio > MAX_PRICE_RATIO_BY_OMISSION[omission]) return false;
  return priceRatio <= rule.maxPriceRatio;
}

/** Returns the name of the first rule that the evidence satisfies, or null. */
export function findMatchRule(evidence) {
  const isSatisfied = (rule) => rule.applies(evidence) && isPricePlausible(rule, evidence);
  return MATCH_RULES.find(isSatisfied)?.name ?? null;
}
