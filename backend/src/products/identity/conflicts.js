export function findConflict(first, second) {
  return first.count === second.count && first.totalSize === second.totalSize ? null : 'amount';
}
