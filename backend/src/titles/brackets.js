/**
 * Finds the bracket groups of `text` as `{ start, end }` ranges that include the brackets, inner
 * groups first. Writers mismatch and omit brackets, so any closing bracket closes the latest
 * opening one, and an unclosed group runs to the end.
 */
export function findBracketGroups(text) {
  const groups = [];
  const openIndexes = [];
  for (const { 0: bracket, index } of text.matchAll(/[()[\]]/g)) {
    if (bracket === '(' || bracket === '[') {
      openIndexes.push(index);
    } else if (openIndexes.length > 0) {
      groups.push({ start: openIndexes.pop(), end: index + 1 });
    }
  }
  return [...groups, ...openIndexes.toReversed().map((start) => ({ start, end: text.length }))];
}
