import { intersection } from 'es-toolkit';
import { findConflict } from './conflicts.js';
import { collectEvidence, measureOverlap } from './evidence.js';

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
const MAX_PRICE_RATIO_WITH_OMISSION = 1.2;

const DISAGREEMENT = { none: 0, wording: 1, conflict: 2 };

function isPricePlausible(rule, { priceRatio, hasOmission }) {
  if (priceRatio === null) return !rule.requiresPrice && !hasOmission;
  return (
    priceRatio <= rule.maxPriceRatio &&
    (!hasOmission || priceRatio <= MAX_PRICE_RATIO_WITH_OMISSION)
  );
}

/** Returns the name of the first rule that the evidence satisfies, or null. */
export function findMatchRule(evidence) {
  const isSatisfied = (rule) => rule.applies(evidence) && isPricePlausible(rule, evidence);
  return MATCH_RULES.find(isSatisfied)?.name ?? null;
}

/**
 * Scores two keys, `{ signature, prices, itemKeys }`: 0 unless they are one product, and up to 1
 * for the same words at the same price.
 */
export function scoreMatch(first, second) {
  if (findConflict(first.signature, second.signature)) return 0;
  const evidence = collectEvidence(first, second);
  if (!findMatchRule(evidence)) return 0;

  const { shared, added, replaced, priceRatio } = evidence;
  return shared / (shared + added + replaced) / (priceRatio ?? 1);
}

/** Ranks how strongly two keys speak against being one product. Higher is stronger. */
export function rankDisagreement(first, second) {
  if (findConflict(first.signature, second.signature)) return DISAGREEMENT.conflict;
  if (intersection(first.signature.codes, second.signature.codes).length > 0)
    return DISAGREEMENT.none;
  const { replaced } = measureOverlap(first.signature, second.signature, 'rareWords');
  return replaced > 1 ? DISAGREEMENT.wording : DISAGREEMENT.none;
}
