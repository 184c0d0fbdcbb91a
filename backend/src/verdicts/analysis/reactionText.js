import { formatNumber } from '@salgak/common/money';
import { compact } from 'es-toolkit';
import { summarizeReaction } from '../reaction.js';

const MIN_OPINION_COUNT = 3;
const MAJORITY_RATIO = 2;

function describeVotes({ upvotes, downvotes }) {
  if (upvotes === 0 && !downvotes) return null;
  const upvoteText = `추천 ${formatNumber(upvotes)}`;
  return downvotes === null ? upvoteText : `${upvoteText} · 비추천 ${formatNumber(downvotes)}`;
}

function describeComments({ positive, negative }) {
  if (positive + negative < MIN_OPINION_COUNT) return null;
  if (positive >= negative * MAJORITY_RATIO) return '좋다는 댓글이 더 많아요';
  if (negative >= positive * MAJORITY_RATIO) return '아쉽다는 댓글이 더 많아요';
  return '댓글 의견이 갈려요';
}

export function describeReaction(posts) {
  const reaction = summarizeReaction(posts);
  const votes = describeVotes(reaction);
  const comments = describeComments(reaction);
  if (!votes && !comments) return null;
  return compact([votes, comments ?? '댓글 분위기는 아직 알 수 없어요']).join(', ');
}
