import { round } from 'es-toolkit';
import { parseContents } from './parseContents.js';
import { CAPACITY_GOODS, CONSUMABLE_WORDS } from './vocabulary.js';

// A larger total means that the size was of the whole pack, as in "커피믹스 1.2kg 100개입".
const MAX_TOTAL_SIZES = { g: 40_000, ml: 150_000 };
const MAX_PIECE_COUNT = 20_000;

function describesCapacity(text) {
  const isMentioned = (word) => text.replaceAll(' ', '').includes(word);
  return CAPACITY_GOODS.some(isMentioned) && !CONSUMABLE_WORDS.some(isMentioned);
}

/**
 * Parses the unit size and total count of a product name.
 *
 * @returns {{unit: 'g'|'ml'|'piece', unitSize: number|null, count: number} | null} Null unless a
 *   unit price computed from the result would be right, and for a single piece.
 */
export function parsePack(name) {
  const { text, amount } = parseContents(name);
  const { unit, unitSizes, count, totalSize, isExact } = amount;
  if (!isExact || unitSizes.length > 1) return null;

  if (unit === 'piece' || describesCapacity(text)) {
    return count > 1 && count <= MAX_PIECE_COUNT ? { unit: 'piece', unitSize: null, count } : null;
  }
  return totalSize <= MAX_TOTAL_SIZES[unit]
    ? { unit, unitSize: round(unitSizes[0], 2), count }
    : null;
}
