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
    applies: ({ replaced, inserted, rare, specificity }) =>
      specificity >= 4 && replaced === 0 && inserted === 0 && rare.added === 0,
  },
  {
    name: 'same mall item',
    maxPriceRatio: 1.3,
    requiresPrice: false,
    applies: ({ hasSameItem, hasCompetingWords, shared, replaced }) =>
      hasSameItem && !hasCompetingWords && shared >= 3 && replaced <= shared / 2,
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
    applies: ({ shared, replaced, inserted, rare, specificity }) =>
      specificity >= 8 && replaced === 0 && inserted <= 1 && rare.added <= shared / 4,
  },
  {
    name: 'surrounding words',
    maxPriceRatio: 1.25,
    requiresPrice: true,
    applies: ({ replaced, inserted, specificity }) =>
      specificity >= 4 && replaced === 0 && inserted === 0,
  },
  {
    name: 'same model name',
    maxPriceRatio: 1.15,
    requiresPrice: false,
    applies: ({ hasSameModel, shared, replaced, rare, specificity }) =>
      hasSameModel && specificity >= 5 && rare.replaced <= 1 && replaced <= shared / 3,
  },
  {
    name: 'generic words added',
    maxPriceRatio: 1.12,
    requiresPrice: true,
    applies: ({ hasAmount, omission, shared, replaced, prefixed, inserted }) =>
      hasAmount && !omission && shared >= 4 && replaced + prefixed + inserted === 0,
  },
  {
    name: 'inserted words',
    maxPriceRatio: 1.08,
    requiresPrice: true,
    applies: ({ shared, added, replaced, specificity }) =>
      specificity >= 4 && replaced === 0 && added <= shared * 2,
  },
  {
    name: 'same price',
    maxPriceRatio: 1.02,
    requiresPrice: true,
    applies: ({ hasCompetingWords, shared, replaced, rare, specificity }) =>
      !hasCompetingWords &&
      specificity >= 2 &&
      shared >= 4 &&
      rare.replaced === 0 &&
      replaced <= shared / 3,
  },
  {
    name: 'same odd price',
    maxPriceRatio: 1,
    requiresPrice: true,
    applies: ({ hasSameOddPrice, hasCompetingWords, shared, replaced }) =>
      hasSameOddPrice && !hasCompetingWords && shared >= 4 && replaced <= shared / 3,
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
