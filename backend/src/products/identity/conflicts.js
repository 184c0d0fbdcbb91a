import { intersection, isEqual, isSubset } from 'es-toolkit';
import { hasOtherModel } from './modelCodes.js';
import { CONSOLES, EXCLUSIVE_GROUPS } from './vocabulary/variants.js';
import { measureCoverage } from './wordOverlap.js';
import { isHangul } from './words.js';

const MIN_BRAND_LENGTH = 3;
const MIN_GAME_NAME_LENGTH = 4;

/** True when each list has a value that the other lacks. */
const areDivergent = (first, second) => !isSubset(first, second) && !isSubset(second, first);

const checkBothOrders = (check) => (first, second) => check(first, second) || check(second, first);

function differInAmount(first, second) {
  if (first.totalSize === null || second.totalSize === null) {
    return first.count !== second.count || areDivergent(first.unitSizes, second.unitSizes);
  }
  if (first.totalSize !== second.totalSize) return true;
  // "2kg" may be the same as "1kg 2팩", but "500g 4팩" is not.
  return first.count > 1 && second.count > 1 && !isEqual(first.unitSizes, second.unitSizes);
}

function differInItemCounts({ itemCounts: first }, { itemCounts: second }) {
  return first.length > 1 && second.length > 1 && !isEqual(first.toSorted(), second.toSorted());
}

function differInMeasure({ measures: first }, { measures: second }) {
  return Object.keys(first).some((dimension) =>
    areDivergent(first[dimension], second[dimension] ?? []),
  );
}

function differInChoice({ choices: first }, { choices: second }) {
  if (!areDivergent(first, second)) return false;
  return EXCLUSIVE_GROUPS.some((group) =>
    areDivergent(intersection(first, group), intersection(second, group)),
  );
}

function differInKind({ kinds: first }, { kinds: second }) {
  return first.length > 0 && second.length > 0 && intersection(first, second).length === 0;
}

function hasExtraBrand(first, second) {
  const text = second.words.join('');
  return first.brands.some((brand) => !second.brands.includes(brand) && !text.includes(brand));
}

/** A name starts with its brand, so a rare first word stands for a brand that we do not know. */
function hasExtraUnknownBrand({ brands, words: [head], rareWords }, second) {
  const isBrand = brands.length === 0 && head === rareWords[0] && head?.length >= MIN_BRAND_LENGTH;
  return isBrand && measureCoverage([head], second.words).shared === 0;
}

function hasOtherBrand(first, second) {
  return (
    hasExtraBrand(first, second) &&
    (hasExtraBrand(second, first) || hasExtraUnknownBrand(second, first))
  );
}

function hasExtraVariant(first, second) {
  const text = second.words.join('');
  const isMentioned = (variant) =>
    second.variants.includes(variant) || (isHangul(variant) && text.includes(variant));
  return !first.variants.every(isMentioned);
}

/** Whether `first` bundles something that `second` does not. Two bundles may word a part freely. */
function hasExtraPart(first, second) {
  return first.parts.some((part, index) => {
    const { shared, extra } = measureCoverage(part, second.words);
    // The first part carries the maker and the sales talk.
    if (index === 0) return shared === 0;
    return second.parts.length < first.parts.length ? extra > 0 : extra > shared;
  });
}

/** "라임 24캔 + 디카페인 24캔" has the words of "라임 디카페인 48캔", but is two different drinks. */
function isOnlyAssortment(first, second) {
  const [mainPart] = first.parts;
  if (!mainPart || second.parts.length > 0) return false;
  const hasSecondFlavor = first.variants.some((variant) => !mainPart.join('').includes(variant));
  return hasSecondFlavor || (first.itemCounts.length > 1 && !isSubset(second.kinds, first.kinds));
}

/** A game adds too little to a console's price for the price to tell a bundle from the console. */
function hasExtraGame(first, second) {
  if (!first.qualifiers.includes('console')) return false;
  const listOtherWords = ({ rareWords }) =>
    rareWords.filter((word) => !CONSOLES.includes(word) && /\D/.test(word));
  const { extra } = measureCoverage(listOtherWords(first), second.words);
  return listOtherWords(second).length === 0 && extra >= MIN_GAME_NAME_LENGTH;
}

const CONFLICT_CHECKS = Object.entries({
  amount: differInAmount,
  itemCounts: differInItemCounts,
  qualifier: (first, second) => !isEqual(first.qualifiers, second.qualifiers),
  measure: differInMeasure,
  brand: checkBothOrders(hasOtherBrand),
  variant: checkBothOrders(hasExtraVariant),
  model: checkBothOrders(hasOtherModel),
  kind: differInKind,
  detail: (first, second) => areDivergent(first.details, second.details),
  choice: differInChoice,
  bundle: checkBothOrders(hasExtraPart),
  assortment: checkBothOrders(isOnlyAssortment),
  game: checkBothOrders(hasExtraGame),
});

/** Returns the name of the first attribute in which two signatures disagree, or null. */
export function findConflict(first, second) {
  return CONFLICT_CHECKS.find(([, differ]) => differ(first, second))?.[0] ?? null;
}
