import { globalRegex } from '../regex.js';
import { PACK_UNIT } from '../vocabulary/amounts.js';
import { findTerms } from './findTerms.js';

/** Where a gift, an aside or another product begins. */
const EXTRAS_START = /\(|\+ ?[^\d ]| 외/g;
/** Where a size or count begins. Words after it describe the product: "샴푸 1L 레몬". */
const QUANTITY_START = globalRegex`\d ?${PACK_UNIT}(?![a-z])`;
/** In "RTX5070 12G 완본체" the G is gigabytes, and the head noun is still to come. */
const MEMORY_SIZE = /(?<!\d)(?:8|12|16|24|32|48|64|128|256|512)G/g;

/** Returns the index of the first match of `pattern` after the first of `terms`. */
function findBoundary(name, pattern, terms) {
  const firstIndex = Math.min(...terms.map(({ index }) => index));
  return [...name.matchAll(pattern)].find(({ index }) => index > firstIndex)?.index ?? name.length;
}

function selectBefore(terms, end) {
  return terms.filter(({ index }) => index < end);
}

/** Korean puts the head noun last, so the last kind wins unless it is only a flavor or a part. */
function selectHeadKind(name, kinds) {
  const text = name.replace(MEMORY_SIZE, (size) => ' '.repeat(size.length));
  const leadingKinds = selectBefore(kinds, findBoundary(text, QUANTITY_START, kinds));
  return leadingKinds.findLast(({ isModifier }) => !isModifier) ?? leadingKinds.at(-1);
}

/** Finds the terms of the product that `name` sells, leaving out those of its gifts and extras. */
export function findMainProductTerms(name) {
  const { kinds, brands, hints } = findTerms(name);
  const end = findBoundary(name, EXTRAS_START, [...kinds, ...brands]);
  const mainKinds = selectBefore(kinds, end);
  const headKind = selectHeadKind(name, mainKinds);
  return {
    headKind,
    otherKinds: kinds.filter((kind) => kind !== headKind),
    brands: selectBefore(brands, end),
    hints,
  };
}
