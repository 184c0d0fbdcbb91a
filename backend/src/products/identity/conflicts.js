import { intersection, isEqual, isSubset } from 'es-toolkit';
import { EXCLUSIVE_GROUPS } from './vocabulary/variants.js';
import { measureCoverage } from './wordOverlap.js';
import { isHangul } from './words.js';

const hasDigit = (word) => /\d/.test(word);
const listNumbers = (words) => words.join(' ').match(/\d+/g) ?? [];
const isEitherSubset = (first, second) => isSubset(first, second) || isSubset(second, first);

function differInAmount(first, second) {
  if (first.totalSize === null || second.totalSize === null) {
    return first.count !== second.count || !isEitherSubset(first.unitSizes, second.unitSizes);
  }
  // "2kg" may be the same as "1kg 2팩", but "500g 4팩" is not.
  const isOnlyTotal = first.count === 1 || second.count === 1;
  return (
    first.totalSize !== second.totalSize ||
    !(isOnlyTotal || isEqual(first.unitSizes, second.unitSizes))
  );
}

function differInItemCounts({ itemCounts: first }, { itemCounts: second }) {
  return first.length > 1 && second.length > 1 && !isEqual(first.toSorted(), second.toSorted());
}

/** Whether `first` bundles something that `second` does not. Two bundles may word a part freely. */
function lacksPart(first, second) {
  return first.parts.slice(1).some((part) => {
    const { shared, extra } = measureCoverage(part, second.words);
    return second.parts.length < first.parts.length ? extra > 0 : extra > shared;
  });
}

/** "라임 24캔 + 디카페인 24캔" has the words of "라임 디카페인 48캔", but is two flavours. */
function isOnlyAssortment(first, second) {
  const [mainPart] = first.parts;
  if (!mainPart || second.parts.length > 0) return false;
  return first.variants.some((variant) => !mainPart.join('').includes(variant));
}

function differInKind({ kinds: first }, { kinds: second }) {
  return first.length > 0 && second.length > 0 && intersection(first, second).length === 0;
}

function differInMeasure({ measures: first }, { measures: second }) {
  return Object.keys(first).some(
    (dimension) => dimension in second && !isEitherSubset(first[dimension], second[dimension]),
  );
}

function lacksBrand(first, second) {
  const text = second.words.join('');
  return first.brands.some((brand) => !second.brands.includes(brand) && !text.includes(brand));
}

function lacksVariant(first, second) {
  const text = second.words.join('');
  const isMentioned = (variant) =>
    second.variants.includes(variant) || (isHangul(variant) && text.includes(variant));
  return !first.variants.every(isMentioned);
}

function differInChoice(first, second) {
  const [firstText, secondText] = [first.words.join(' '), second.words.join(' ')];
  return EXCLUSIVE_GROUPS.some((group) => {
    const listChoices = (text) => group.filter((choice) => text.includes(choice));
    return !isEitherSubset(listChoices(firstText), listChoices(secondText));
  });
}

/** Returns the numbers and model codes of `first` that `second` does not have in any spacing. */
function listUnsharedCodes(first, second) {
  const text = second.words.join('');
  const numbers = listNumbers(second.words);
  const isShared = (code) => text.includes(code) && isSubset(numbers, listNumbers([code]));
  return first.words.filter((word) => hasDigit(word) && !isShared(word));
}

/** A title may omit a model code, but not a generation ("버즈 4") or a suffix ("SN850X"). */
function isOmissible(code, other) {
  const isGeneration = /^[\d.]{1,4}$/.test(code);
  return !isGeneration && intersection(listNumbers([code]), listNumbers(other.words)).length === 0;
}

function differInModel(first, second) {
  const firstCodes = listUnsharedCodes(first, second);
  const secondCodes = listUnsharedCodes(second, first);
  if (firstCodes.length > 0 && secondCodes.length > 0) return true;
  return !(
    firstCodes.every((code) => isOmissible(code, second)) &&
    secondCodes.every((code) => isOmissible(code, first))
  );
}

const inEitherOrder = (check) => (first, second) => check(first, second) || check(second, first);

const CONFLICT_CHECKS = Object.entries({
  amount: differInAmount,
  itemCounts: differInItemCounts,
  qualifier: (first, second) => !isEqual(first.qualifiers, second.qualifiers),
  measure: differInMeasure,
  brand: (first, second) => lacksBrand(first, second) && lacksBrand(second, first),
  variant: inEitherOrder(lacksVariant),
  model: differInModel,
  detail: (first, second) => !isEitherSubset(first.details, second.details),
  choice: differInChoice,
  kind: differInKind,
  bundle: inEitherOrder(lacksPart),
  assortment: inEitherOrder(isOnlyAssortment),
});

/** Returns the name of the first attribute in which two signatures disagree, or null. */
export function findConflict(first, second) {
  return CONFLICT_CHECKS.find(([, differ]) => differ(first, second))?.[0] ?? null;
}
