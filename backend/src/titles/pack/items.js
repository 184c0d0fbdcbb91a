import { last, partition, sumBy } from 'es-toolkit';
import { combineCounts, isInnerCount } from './counts.js';

// "+ 80ml 2개" beside three large bottles is a sample, whether or not the title says so.
const MAX_SAMPLE_SHARE = 0.1;
const MIN_COUNT_WITH_SAMPLE = 3;

const isSize = ({ kind }) => kind === 'size';

export const getTotalSize = ({ unitSize, count }) => unitSize * count;

/** A plus sign or a second size starts the quantities of another item. */
function groupByItem(quantities, text) {
  const groups = [];
  for (const quantity of quantities) {
    const members = last(groups)?.members;
    const gap = members ? text.slice(last(members).end, quantity.start) : '';
    const isAdded = gap.includes('+');
    if (!members || isAdded || (isSize(quantity) && members.some(isSize))) {
      groups.push({ members: [quantity], isAdded, isNamed: /\p{L}/u.test(gap) });
    } else {
      members.push(quantity);
    }
  }
  return groups;
}

/** In "12개입 468g x 2개" the size is of the package, so what the package holds is no factor. */
function selectCounts(counts, size) {
  if (!size || counts.every(({ start }) => start < size.start)) return counts;
  const describesPackage = (count) => isInnerCount(count) || count.kind === 'piece';
  return counts.filter((count) => count.start > size.start || !describesPackage(count));
}

/** In "300g 20p" and "468g (12개입)", the size may be of all the pieces together. */
function maySizeCoverAll(size, counts) {
  if (counts.some(({ kind }) => kind === 'piece')) return true;
  const [count] = counts;
  if (!count || !isInnerCount(count)) return false;
  const isAside = count.isNote && !size.isNote && count.start - size.end <= ' ('.length;
  return count.start < size.start || (size.unit === 'g' && isAside);
}

function parseItem({ members, isAdded, isNamed }) {
  const [sizes, allCounts] = partition(members, isSize);
  const [portions, unitCounts] = partition(allCounts, ({ kind }) => kind === 'portion');
  // The grams of wet wipes ("70g 100매") are the weight of the fabric per square metre.
  const size = unitCounts.some(({ unit }) => unit?.startsWith('매')) ? undefined : sizes[0];
  const counts = size || unitCounts.length > 0 ? selectCounts(unitCounts, size) : portions;
  const hasRange = [size, ...counts].some((quantity) => quantity?.isRange);

  return {
    unit: size?.unit ?? 'piece',
    unitSize: size?.value ?? null,
    count: combineCounts(counts),
    countWord: last(counts)?.unit ?? null,
    start: members[0].start,
    end: last(members).end,
    isAdded,
    isNamed,
    isExact: !hasRange && !(size && maySizeCoverAll(size, counts)),
  };
}

/** "190ml 24팩 + 24팩" and "콜라 24캔 + 사이다 355ml 24캔" state a shared size once. */
function inheritSize(item, index, items) {
  if (item.unitSize !== null) return item;
  const isContainer = !/^(?:개|입|개입)$/.test(item.countWord);
  const donor = items.find(
    ({ unitSize, countWord }) => unitSize !== null && countWord === item.countWord,
  );
  const canInherit = donor && (isContainer || (item.isAdded && !item.isNamed));
  return canInherit ? { ...item, unit: donor.unit, unitSize: donor.unitSize } : item;
}

/** "2kg (1kg + 1kg)" and "500g 4팩 (2kg)" state the same contents twice. Keeps the detail. */
function removeRestatement(items) {
  if (items.length < 2 || items.some(({ unitSize }) => unitSize === null)) return items;
  const isSumOf = (item, others) => getTotalSize(item) === sumBy(others, getTotalSize);
  const [head, tail] = [items.slice(0, -1), items.slice(1)];
  if (!last(items).isAdded && last(items).count === 1 && isSumOf(last(items), head)) return head;
  return !items[1].isAdded && isSumOf(items[0], tail) ? tail : items;
}

/** "20입 (신라면 15입 + 너구리 5입)" gives the sum before its terms. */
function removeLeadingSum(quantities) {
  const [first, ...others] = quantities.filter((quantity) => !isSize(quantity));
  const isBreakdown = others.length > 1 && others.every(({ isNote }) => isNote) && !first.isNote;
  const isSum = isBreakdown && first.value === sumBy(others, ({ value }) => value);
  return isSum ? quantities.filter((quantity) => quantity !== first) : quantities;
}

/** "1+1 오징어 200g+200g" announces the offer, then lists its items. */
function removeAnnouncement(quantities) {
  const [first, ...others] = quantities;
  const isAnnouncement = first?.unit === null && first.isSum && first.value === others.length;
  return isAnnouncement && others.every(isSize) ? others : quantities;
}

function isSample(item, mainItem) {
  if (!item.isAdded) return false;
  // The wipes of "화장지 24롤 2팩 + 물티슈 30매".
  if (item.isNamed && item.countWord === '매' && mainItem.countWord !== '매') return true;
  if (item.unitSize === mainItem.unitSize) return false;
  // The toothbrush of "치약 180g 5개 + 칫솔 1개".
  if (item.unitSize === null) return item.count === 1 && mainItem.count >= MIN_COUNT_WITH_SAMPLE;
  return getTotalSize(item) <= MAX_SAMPLE_SHARE * getTotalSize(mainItem);
}

/** Groups the quantities found in `text` into the items of a bundle. Most names have one item. */
export function parseItems(quantities, text) {
  const groups = groupByItem(removeLeadingSum(removeAnnouncement(quantities)), text);
  const items = removeRestatement(groups.map(parseItem).map(inheritSize));
  return items.filter((item) => !isSample(item, items[0]));
}
