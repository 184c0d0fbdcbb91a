export const UNITS = ['g', 'ml', 'piece'];

const REFERENCE_SIZE = 100;

/**
 * Returns the price per 100 g, per 100 ml or per piece in whole won, or null when an input is
 * zero or missing. `unitSize` is ignored for pieces.
 */
export function calculateUnitPrice({ price, count, unitSize, unit }) {
  const totalSize = unit === 'piece' ? count : count * unitSize;
  if (!(price > 0 && totalSize > 0)) return null;
  const referenceSize = unit === 'piece' ? 1 : REFERENCE_SIZE;
  return Math.round((price * referenceSize) / totalSize);
}
