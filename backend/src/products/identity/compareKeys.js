import { intersection } from 'es-toolkit';
import { compareAdditions } from './additions.js';
import { findConflict } from './conflicts.js';
import { collectEvidence } from './evidence.js';
import { findMatchRule } from './matchRules.js';

const DISAGREEMENT = { none: 0, wording: 1, conflict: 2 };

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
  const { hasCompetingWords } = compareAdditions(first.signature, second.signature);
  return hasCompetingWords ? DISAGREEMENT.wording : DISAGREEMENT.none;
}
