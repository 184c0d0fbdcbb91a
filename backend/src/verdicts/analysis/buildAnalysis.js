import { listCheckPoints } from './checkPoints.js';
import { listNotablePoints } from './notablePoints.js';
import { describeReaction } from './reactionText.js';
import { describeSuitedBuyer } from './suitedBuyer.js';

/**
 * Writes the four analysis blocks. A block for which there is no evidence stays empty.
 *
 * @param {object} evidence
 * @param {object} evidence.pricing
 * @param {import('../../prices/listings.js').Listing} [evidence.listing] The price on sale, if any.
 * @param {'good' | 'fair' | 'wait' | null} [evidence.level] Its verdict.
 * @param {object[]} evidence.posts The deals whose votes and comments apply.
 * @param {{pack: object | null, category: string}} evidence.item
 * @param {object[]} evidence.otherPacks
 */
export function buildAnalysis(evidence) {
  return {
    suitedFor: describeSuitedBuyer(evidence),
    notable: listNotablePoints(evidence),
    checkPoints: listCheckPoints(evidence),
    reaction: describeReaction(evidence.posts),
  };
}
