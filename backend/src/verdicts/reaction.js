import { mergeWith, round, sumBy } from 'es-toolkit';

const COMMENT_WEIGHT = 2;
// Neutral evidence that every deal starts with, which keeps a few votes near 0.
const PRIOR_WEIGHT = 10;
// Where nobody can vote down, an upvote is weaker evidence of agreement.
const UNOPPOSED_UPVOTE_VALUE = 0.5;

const hasDownvotes = (deal) => deal.downvotes !== null;

function getNetVotes(deal) {
  return hasDownvotes(deal) ? deal.upvotes - deal.downvotes : deal.upvotes * UNOPPOSED_UPVOTE_VALUE;
}

/** Pools the votes and comment sentiment of `deals`. `score` is between -1 and 1. */
export function summarizeReaction(deals) {
  const upvotes = sumBy(deals, (deal) => deal.upvotes);
  const downvotes = sumBy(deals, (deal) => deal.downvotes ?? 0);
  const positive = sumBy(deals, (deal) => deal.commentSummary?.positive ?? 0);
  const negative = sumBy(deals, (deal) => deal.commentSummary?.negative ?? 0);

  const balance = sumBy(deals, getNetVotes) + COMMENT_WEIGHT * (positive - negative);
  const weight = upvotes + downvotes + COMMENT_WEIGHT * (positive + negative) + PRIOR_WEIGHT;
  return {
    score: round(balance / weight, 2),
    upvotes,
    downvotes: deals.some(hasDownvotes) ? downvotes : null,
    positive,
    negative,
  };
}

/** Adds up how many comments on `deals` mention each topic. */
export function countTopics(deals) {
  const addCounts = (total = 0, count) => total + count;
  return deals.reduce(
    (totals, deal) => mergeWith(totals, deal.commentSummary?.topics ?? {}, addCounts),
    {},
  );
}
