import { compact, uniq } from 'es-toolkit';
import { findTerms } from '../../titles/classification/findTerms.js';
import { TRUNCATION_MARK } from '../../titles/normalize.js';
import { parseContents } from '../../titles/pack/parseContents.js';
import { extractMeasures } from './measures.js';
import { findGenerations, selectModelCodes } from './modelCodes.js';
import { removeOfferText } from './offerText.js';
import { extractVariants } from './variants.js';
import { CONSOLES } from './vocabulary/variants.js';
import {
  buildVocabularyPattern,
  extractWords,
  respellText,
  selectRareWords,
  splitWords,
} from './words.js';

const MIN_CONSOLE_PRICE = 250_000;
const CONSOLE_PATTERN = buildVocabularyPattern(CONSOLES);
const CONSOLE_ALONE_PATTERN = new RegExp(`^(?:닌텐도|소니)?(?:${CONSOLES.join('|')})\\d?$`);

// Text in parentheses, and text after the last quantity or a spaced slash.
const REMARK_PATTERN = /\([^)]*|(?:\|| \/ )[^|]*$/g;

// Without a weight or volume, fewer pieces than this may be a set of shirts or cables.
const MIN_CONSUMABLE_COUNT = 12;

/**
 * @typedef {object} Signature What a name says about which product it is.
 * @property {string[]} qualifiers 'used' and 'console', which an identical title cannot override.
 * @property {string[]} words Without quantities, measures and fillers.
 * @property {string[]} rareWords What remains of them without makers, kinds and common adjectives.
 * @property {string[]} remarks The words in parentheses or after the last quantity.
 * @property {string[][]} parts The words of each part of a bundle ("A + B"), or none.
 * @property {string[]} brands
 * @property {string[]} kinds
 * @property {string[]} variants Tiers and flavours, which both titles must state.
 * @property {string[]} details Grades and forms, which a title may leave out.
 * @property {string[]} choices Words that exclude others, such as 남성 and 여성.
 * @property {string[]} codes Model codes long enough to identify a product alone.
 * @property {string[]} generations Short numbers, which both titles must state.
 * @property {Record<string, number[]>} measures Values by dimension.
 * @property {number[]} unitSizes In g or ml, ascending.
 * @property {number[]} itemCounts The count of each item of a bundle.
 * @property {number} count
 * @property {number | null} totalSize
 * @property {boolean} isTruncated
 */

function listQualifiers({ text, words }, { price, isUsed }) {
  const namesHardware = text.includes('본체') || CONSOLE_ALONE_PATTERN.test(words.join(''));
  const isHardware = price ? price >= MIN_CONSOLE_PRICE : namesHardware;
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
    remarks: splitWords(text.match(REMARK_PATTERN)?.join(' ') ?? ''),
    parts: parts.length > 1 ? parts : [],
    brands: listNames(brands),
    kinds: listNames(kinds),
    codes: selectModelCodes(words),
    generations: findGenerations(text),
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

/** "90정 4통" and "180정 2통" have one total, in packages of different sizes. */
function measurePackages({ quantities, amount }) {
  const inner = quantities.find(({ unit }) => /^(?:매|정|캡슐)$/.test(unit));
  return inner?.value < amount.count ? { piecesPerPackage: [inner.value] } : {};
}

/** @returns {Signature} */
export function buildSignature({ name, price, isUsed }) {
  const contents = parseContents(name);
  const { measures, rest } = extractMeasures(removeOfferText(contents));
  const text = respellText(rest);
  const wording = describeWords(text);
  const amount = describeAmount(contents);
  const isConsumable = amount.count >= (amount.totalSize ? 2 : MIN_CONSUMABLE_COUNT);
  return {
    qualifiers: listQualifiers({ text: contents.text, words: wording.words }, { price, isUsed }),
    ...wording,
    ...extractVariants(text, { isConsumable }),
    ...amount,
    measures: { ...measures, ...measurePortions(contents), ...measurePackages(contents) },
    isTruncated: name.endsWith(TRUNCATION_MARK),
  };
}

/** Returns text that is equal for one item in any pack size, word order and spacing. */
export function describeFamily({ words, qualifiers }) {
  return [...uniq([...words.join('')]).sort(), ...qualifiers].join('');
}
