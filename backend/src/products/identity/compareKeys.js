import { findConflict } from './conflicts.js';
import { describeFamily } from './signature.js';

export function areContradictory(first, second) {
  return findConflict(first.signature, second.signature) !== null;
}

export function scoreMatch(first, second) {
  const hasSameWords = describeFamily(first.signature) === describeFamily(second.signature);
  return hasSameWords && !areContradictory(first, second) ? 1 : 0;
}
