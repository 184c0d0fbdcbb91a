import { partition, sumBy } from 'es-toolkit';
import { removeGifts } from './gifts.js';
import { findQuantities } from './quantities.js';

const isSize = ({ kind }) => kind === 'size';

/** Multiplies nested counts ("30롤 2팩"), skipping one that restates the others ("1+1 2팩"). */
function multiplyCounts(counts) {
  return counts.reduce(
    (product, { value, isFactor }) => (value === product && !isFactor ? product : product * value),
    1,
  );
}

function parsePart(quantities) {
  const [sizes, allCounts] = partition(quantities, isSize);
  const counts = allCounts.filter(({ kind }) => kind !== 'portion');
  return {
    unit: sizes[0]?.unit ?? 'piece',
    unitSize: sizes[0]?.value ?? null,
    count: multiplyCounts(counts),
    isExact: sizes.length <= 1 && [...sizes, ...counts].every(({ isRange }) => !isRange),
  };
}

export function parseContents(name) {
  const text = removeGifts(
    name
      .normalize('NFKC')
      .toLowerCase()
      .replace(/(?<=\d),(?=\d{3})/g, '')
      .replaceAll('×', '*'),
  );
  const quantities = findQuantities(text.replace(/\([^)]*\)/g, ' ')).filter((q) => !q.isTotal);
  const parts = quantities.length > 0 ? [parsePart(quantities)] : [];
  return { parts: /\D\s*\+/.test(text) ? [] : parts, count: sumBy(parts, (part) => part.count) };
}
