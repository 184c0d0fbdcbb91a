import { difference, intersection, isEqual, isSubset, xor } from 'es-toolkit';
import { compareAdditions } from './additions.js';
import { isModelName } from './modelCodes.js';
import { measureCoverage } from './wordOverlap.js';

/** What each shared trait says about identity, in syllables of rare words. */
const TRAIT_WEIGHTS = { brand: 2, multipack: 2, size: 1 };

/** Measures that set the price, so that a title without them could be any of several products. */
const DEFINING_DIMENSIONS = ['storage', 'faceValue', 'stage'];

/**
 * @typedef {object} Evidence What two keys have in common. Lengths are in syllables.
 * @property {number} shared The length of the text that both have.
 * @property {number} added The length of the longer remainder.
 * @property {number} replaced The length of the shorter remainder: 0 when one contains the other.
 * @property {{shared: number, added: number, replaced: number}} rare The same, for rare words.
 * @property {number} prefixed See `compareAdditions`, also for the next two.
 * @property {number} inserted
 * @property {boolean} hasCompetingWords
 * @property {number} specificity How well what they share singles out one product.
 * @property {number | null} priceRatio Of their closest prices, or null when one has none.
 * @property {boolean} hasSameOddPrice Unlike 9,900, a price such as 14,244 is no coincidence.
 * @property {boolean} hasSameItem
 * @property {boolean} hasSameCode A code such as DQ205PBBC, which identifies a product alone.
 * @property {boolean} hasSameModel A name such as X50, which does so only with other words.
 * @property {boolean} hasAmount Whether both state a size or a count above one.
 * @property {'unitSize' | 'attribute' | null} omission What only one states: the size of each unit
 *   of a multipack, or an attribute such as the whole size, a capacity or a grade.
 */

const haveCommonValue = (first, second) => intersection(first, second).length > 0;

const statesAmount = ({ count, totalSize }) => count > 1 || totalSize !== null;

/** Measures the overlap of two signatures in `field`, which is 'words' or 'rareWords'. */
function measureOverlap(first, second, field) {
  const firstCoverage = measureCoverage(first[field], second.words);
  const secondCoverage = measureCoverage(second[field], first.words);
  return {
    shared: Math.min(firstCoverage.shared, secondCoverage.shared),
    added: Math.max(firstCoverage.extra, secondCoverage.extra),
    replaced: Math.min(firstCoverage.extra, secondCoverage.extra),
  };
}

function measurePriceRatio(firstPrices, secondPrices) {
  const ratios = firstPrices.flatMap((first) =>
    secondPrices.map((second) => Math.max(first, second) / Math.min(first, second)),
  );
  return ratios.length > 0 ? Math.min(...ratios) : null;
}

const mayHaveLostAmount = ({ isTruncated, count, codes }) =>
  isTruncated && count === 1 && codes.length === 0;

function classifyOmission(first, second) {
  const isOneSided = (dimension) =>
    first.measures[dimension]?.length !== second.measures[dimension]?.length;
  const omitsAttribute =
    [first, second].some(mayHaveLostAmount) ||
    DEFINING_DIMENSIONS.some(isOneSided) ||
    xor(first.details, second.details).length > 0;
  if (omitsAttribute) return 'attribute';

  if ((first.totalSize === null) === (second.totalSize === null)) return null;
  return first.count > 1 ? 'unitSize' : 'attribute';
}

/** "메가커피" alone stands for anything that the brand sells. */
function isBrandOnly(signature) {
  const { words, brands, measures } = signature;
  return isSubset(brands, words) && isEqual(measures, {}) && !statesAmount(signature);
}

function scoreSharedTraits(first, second) {
  const sharesBrand = haveCommonValue(first.brands, second.brands);
  const brandScore = sharesBrand && ![first, second].some(isBrandOnly) ? TRAIT_WEIGHTS.brand : 0;
  if (first.count > 1 && second.count > 1) return brandScore + TRAIT_WEIGHTS.multipack;
  return brandScore + (first.totalSize && second.totalSize ? TRAIT_WEIGHTS.size : 0);
}

function compareSignatures(first, second) {
  const rare = measureOverlap(first, second, 'rareWords');
  return {
    ...measureOverlap(first, second, 'words'),
    ...compareAdditions(first, second),
    rare,
    specificity: rare.shared + scoreSharedTraits(first, second),
    hasSameCode: haveCommonValue(first.codes, second.codes),
    hasSameModel: difference(intersection(first.words, second.words), first.brands).some(
      isModelName,
    ),
    hasAmount: [first, second].every(statesAmount),
    omission: classifyOmission(first, second),
  };
}

/** @returns {Evidence} */
export function collectEvidence(first, second) {
  return {
    ...compareSignatures(first.signature, second.signature),
    priceRatio: measurePriceRatio(first.prices, second.prices),
    hasSameOddPrice: intersection(first.prices, second.prices).some((price) => price % 100 !== 0),
    hasSameItem: haveCommonValue(first.itemKeys, second.itemKeys),
  };
}
