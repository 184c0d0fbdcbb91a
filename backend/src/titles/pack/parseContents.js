import { partition, sumBy, uniq } from 'es-toolkit';
import { removeExtras } from './extras.js';
import { getTotalSize, parseItems } from './items.js';
import { findQuantities } from './quantities.js';

const MIN_SHEET_COUNT = 10;
const TOTAL_TOLERANCE = 0.05;

/** Irregular ways to write a quantity, each with its replacement and an example. */
const NOTATIONS = [
  [/(?<=\d),(?=\d{3})/g, ''], // 1,000ml
  [/[×✕]/g, '*'],
  [/(?<=\d)kg(?= ?[~-] ?[\d.]{1,4}kg)/g, ''], // 5kg-6kg
  [/(?<=\d{3})(?:can|pet)(?= ?[x*]? ?\d)/g, 'ml'], // 340can 24개
  [/(?<=\d(?:g|ml) ?[,/] ?\d{1,2})$/g, '개'], // 340ml / 24
  [/(?<=\d개\+\d{1,2})(?= |$)/g, '개'], // 20개+20
  // In "100g x6+85g x6", the plus joins two items and not two numbers.
  [/(?<=[x*] ?\d{1,3})(?= ?\+ ?[\d.]{1,6} ?(?:k?g|m?l))/g, '개'],
  // "10종" alone may be a choice, but "10종 x 5개" is five of each.
  [/(?<=\d)종(?= ?[x*] ?\d)/g, '개'],
];

function normalizeName(name) {
  return NOTATIONS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    name.replace(/[™®]/g, '').normalize('NFKC').toLowerCase().replace(/\s+/g, ' '),
  );
}

function summarizeItems(items) {
  const isSized = items.length > 0 && items.every(({ unitSize }) => unitSize !== null);
  // Pieces of different things ("면도기 1개 + 날 8개") and alternatives ("1kg/2kg") do not add up.
  const canAdd = (item) =>
    item.isAdded && item.unit === items[0].unit && (isSized || !item.isNamed);
  return {
    unit: items.find(({ unitSize }) => unitSize !== null)?.unit ?? 'piece',
    unitSizes: uniq(items.flatMap(({ unitSize }) => unitSize ?? [])).sort((a, b) => a - b),
    count: items.length > 0 ? sumBy(items, ({ count }) => count) : null,
    totalSize: isSized ? sumBy(items, getTotalSize) : null,
    isExact: items.every(({ isExact }) => isExact) && items.slice(1).every(canAdd),
  };
}

function applyTotalCount(amount, { value: count }) {
  const isUniform = amount.unitSizes.length === 1 && amount.totalSize !== null;
  const totalSize = isUniform ? amount.unitSizes[0] * count : amount.totalSize;
  return { ...amount, count, totalSize, isExact: amount.isExact || amount.unit === 'piece' };
}

function applyTotalSize(amount, { value: totalSize, unit, isRange }) {
  if (amount.unitSizes.length > 1) return { ...amount, totalSize };
  const unitSize = amount.unitSizes[0] ?? totalSize / (amount.count ?? 1);
  const count = Math.round(totalSize / unitSize);
  // Totals are rounded: "170g 6팩 (총 1kg)".
  const isConsistent = Math.abs(count * unitSize - totalSize) <= TOTAL_TOLERANCE * totalSize;
  if (!isConsistent) return { ...amount, totalSize, isExact: false };
  return { unit, unitSizes: [unitSize], count, totalSize: count * unitSize, isExact: !isRange };
}

function applyTotal(amount, total) {
  if (total.kind === 'size') return applyTotalSize(amount, total);
  const isInsidePackages = amount.unit !== 'piece' && total.kind !== 'package';
  // In "230매 6입 2팩 총 12개", the total is of the boxes that hold the sheets.
  const isOfPackages =
    amount.unit === 'piece' &&
    amount.count >= MIN_SHEET_COUNT * total.value &&
    amount.count % total.value === 0;
  return isInsidePackages || isOfPackages ? amount : applyTotalCount(amount, total);
}

/**
 * Parses how much a product name offers. A stated total ("총 48개") replaces the arithmetic.
 *
 * `text` is the normalized name without gifts, and `quantities` are spans of it. `amount.count` is
 * null when the name has no quantity. `amount.isExact` is false when the figures can tell products
 * apart but cannot give a unit price.
 */
export function parseContents(name) {
  const text = removeExtras(normalizeName(name));
  const quantities = findQuantities(text);
  const [totals, terms] = partition(
    quantities.filter(({ kind, isPerItem }) => kind === 'size' || !isPerItem),
    ({ isTotal }) => isTotal,
  );
  const items = parseItems(terms, text);
  return { text, quantities, items, amount: totals.reduce(applyTotal, summarizeItems(items)) };
}
