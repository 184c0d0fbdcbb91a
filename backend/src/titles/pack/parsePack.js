import { parseContents } from './parseContents.js';
import { CAPACITY_GOODS } from './vocabulary.js';

/**
 * Parses the unit size and total count of a product name.
 *
 * @returns {{unit: 'g'|'ml'|'piece', unitSize: number|null, count: number} | null} Null unless a
 *   unit price computed from the result would be right.
 */
export function parsePack(name) {
  const { parts } = parseContents(name);
  if (parts.length !== 1 || CAPACITY_GOODS.some((word) => name.includes(word))) return null;
  const [{ isExact, ...pack }] = parts;
  return isExact ? pack : null;
}
