import { compact, uniq } from 'es-toolkit';
import { findTerms } from '../../titles/classification/findTerms.js';
import { TRUNCATION_MARK } from '../../titles/normalize.js';
import { parseContents } from '../../titles/pack/parseContents.js';
import { extractMeasures } from './measures.js';
import { removeOfferText } from './offerText.js';
import { extractVariants } from './variants.js';
import { CONSOLES } from './vocabulary/variants.js';
import { buildVocabularyPattern, extractWords, selectRareWords } from './words.js';

const MIN_CONSOLE_PRICE = 250_000;
const CONSOLE_PATTERN = buildVocabularyPattern(CONSOLES);

const MODEL_CODE_PATTERN = /^(?=.*[a-z])(?=(?:\D*\d){2})[a-z\d]{6,}$/;
// Many different computers and graphics cards are named after one chip.
const CHIP_PATTERN = /^(?:rtx|gtx|rx)?\d{4,5}[a-z]{0,5}(?:3d)?$/;

/**
 * @typedef {object} Signature What a name says about which product it is.
 * @property {string[]} qualifiers 'used' and 'console', which an identical title cannot override.
 * @property {string[]} words Without quantities, measures and fillers.
 * @property {string[]} rareWords What remains of them without makers, kinds and common adjectives.
 * @property {string[][]} parts The words of each part of a bundle ("A + B"), or none.
 * @property {string[]} brands
 * @property {string[]} kinds
 * @property {string[]} variants Tiers and flavours, which both titles must state.
 * @property {string[]} details Grades and forms, which a title may leave out.
 * @property {string[]} codes Model codes long enough to identify a product alone.
 * @property {Record<string, number[]>} measures Values by dimension.
 * @property {number[]} unitSizes In g or ml, ascending.
 * @property {number[]} itemCounts The count of each item of a bundle.
 * @property {number} count
 * @property {number | null} totalSize
 * @property {boolean} isTruncated
 */

function listQualifiers(text, { price, isUsed }) {
  const isHardware = price ? price >= MIN_CONSOLE_PRICE : text.includes('본체');
  const isConsole = isHardware && text.search(CONSOLE_PATTERN) !== -1;
  return compact([isUsed && 'used', isConsole && 'console']);
}

function describeWords(text) {
  const parts = text
    .split('+')
    .map(extractWords)
    .filter((part) => part.length > 0);
  const words = parts.flat();
  const { brands, kinds } = findTerms(words.join(' '));
  const listNames = (terms) => uniq(terms.map(({ name }) => name.toLowerCase()));
  return {
    words,
    rareWords: selectRareWords(words),
    parts: parts.length > 1 ? parts : [],
    brands: listNames(brands),
    kinds: listNames(kinds),
    ...extractVariants(text),
    codes: uniq(words.filter((word) => MODEL_CODE_PATTERN.test(word) && !CHIP_PATTERN.test(word))),
  };
}

function describeAmount({ amount: { unitSizes, count, totalSize }, items }) {
  return { unitSizes, itemCounts: items.map((item) => item.count), count: count ?? 1, totalSize };
}

/** "1kg 10미" and "1kg 5미" are fish of different sizes. */
function measurePortions({ quantities, amount }) {
  const portions = quantities.filter(({ kind }) => kind === 'portion').map(({ value }) => value);
  return amount.totalSize && portions.length > 0 ? { portions } : {};
}

/** @returns {Signature} */
export function buildSignature({ name, price, isUsed }) {
  const contents = parseContents(name);
  const { measures, rest } = extractMeasures(removeOfferText(contents));
  return {
    qualifiers: listQualifiers(contents.text, { price, isUsed }),
    ...describeWords(rest),
    ...describeAmount(contents),
    measures: { ...measures, ...measurePortions(contents) },
    isTruncated: name.endsWith(TRUNCATION_MARK),
  };
}

/** Returns text that is equal for one item in any pack size, word order and spacing. */
export function describeFamily({ words, qualifiers }) {
  return [...uniq([...words.join('')]).sort(), ...qualifiers].join('');
}
