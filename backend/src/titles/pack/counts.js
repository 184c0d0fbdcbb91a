import { OUTER_COUNT_WORDS } from './vocabulary.js';

/** True for "10개입" and "100매", which say what one package holds. */
export const isInnerCount = ({ unit }) => /[입매]$/.test(unit ?? '');

const multiplyValues = (counts) => counts.reduce((product, { value }) => product * value, 1);

function applyCount(product, count, previous) {
  const { value, unit, isFactor, isNote } = count;
  const opensNote = isNote && !previous.isNote;
  if (isFactor && !opensNote) return product * value;
  // "1+1 2팩" and "24캔 (24개)" repeat the count.
  if (value === product && (opensNote || !isInnerCount(previous))) return product;
  // "48캔 (2박스)" says how the total is boxed.
  const isBoxing = OUTER_COUNT_WORDS.includes(unit) || (count.isSum && !isInnerCount(previous));
  if (opensNote && isBoxing && product % value === 0) return product;
  // "2박스 48캔" and "3팩 (18개)" give the total after the boxes.
  const mayBeTotal = opensNote || OUTER_COUNT_WORDS.includes(previous.unit);
  if (mayBeTotal && !isInnerCount(count) && value % product === 0) return value;
  return product * value;
}

/** Computes how many units the counts of one item amount to: "30롤 2팩" is 60. */
export function combineCounts(counts) {
  if (counts.length === 0) return 1;
  const [first, ...others] = counts;
  // "1+1 반바지 2장" announces the offer, then gives the count.
  if (first.unit === null && first.isSum && !others.every(isInnerCount))
    return combineCounts(others);
  // "15개 (5개입 x 3팩)" gives the total before its factors.
  if (others.length > 1 && first.value === multiplyValues(others)) return first.value;
  return others.reduce(
    (product, count, index) => applyCount(product, count, counts[index]),
    first.value,
  );
}
