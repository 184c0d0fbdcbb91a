import { round } from 'es-toolkit';
import { parseContents } from './parseContents.js';
import { CAPACITY_GOODS, CONSUMABLE_WORDS } from './vocabulary.js';

// A larger total means that the size was of the whole pack, as in "커피믹스 1.2kg 100개입".
const MAX_TOTAL_SIZES = { g: 40_000, ml: 150_000 };
const MAX_PIECE_COUNT = 20_000;

function describesCapacity(text) {
  const compactText = text.replaceAll(' ', '');
  const isMentioned = (word) => compactText.includes(word);
  return CAPACITY_GOODS.some(isMentioned) && !CONSUMABLE_WORDS.some(isMentioned);
}

/** In "치킨 + 콜라 1.25L" and "운동화 외 13개", the quantity is not of the main product. */
function describesOtherProduct({ text, items, amount }) {
  const isMultipack = amount.unit !== 'piece' && amount.count > 1;
  return (
    !isMultipack && items.length > 0 && /\p{L} ?\+|\s외 ?$/u.test(text.slice(0, items[0].start))
  );
}

/**
 * Parses the unit size and total count of a product name.
 *
 * @returns {{unit: 'g'|'ml'|'piece', unitSize: number|null, count: number} | null} Null unless a
 *   unit price computed from the result would be right, and for a single piece.
 */
export function parsePack(name) {
  const contents = parseContents(name);
  const { unit, unitSizes, count, totalSize, isExact } = contents.amount;
  if (!isExact || unitSizes.length > 1 || describesOtherProduct(contents)) return null;

  if (unit === 'piece' || describesCapacity(contents.text)) {
    return count > 1 && count <= MAX_PIECE_COUNT ? { unit: 'piece', unitSize: null, count } : null;
  }
  return totalSize <= MAX_TOTAL_SIZES[unit]
    ? { unit, unitSize: round(unitSizes[0], 2), count }
    : null;
}
