import { escapeRegExp, orderBy } from 'es-toolkit';
import { BRANDS } from '../../titles/vocabulary/brands.js';
import { COMMON_WORDS } from './vocabulary/commonWords.js';
import { FILLERS, WHOLE_WORD_FILLERS } from './vocabulary/fillers.js';
import { SYNONYMS } from './vocabulary/synonyms.js';

const WORD_PATTERN = /[가-힣]+|[a-z\d]+(?:\.\d+[a-z]*)?|[^\P{L}a-z가-힣]+/gu;

export const isHangul = (word) => /^[가-힣]/.test(word);

/** Builds a pattern that finds the longest of `terms`: Hangul anywhere, Latin as a whole word. */
export function buildVocabularyPattern(terms) {
  const toAlternatives = (group) =>
    orderBy(group, ['length'], ['desc']).map(escapeRegExp).join('|');
  const latinTerms = terms.filter((term) => !isHangul(term));
  const latinPattern = `(?<![a-z])(?:${toAlternatives(latinTerms)})(?![a-z])`;
  return new RegExp(`${toAlternatives(terms.filter(isHangul))}|${latinPattern}`, 'g');
}

const CANONICAL_SPELLINGS = new Map(
  [...BRANDS, ...SYNONYMS].flatMap(({ name, aliases }) => {
    const spelling = name.toLowerCase().replaceAll(' ', '');
    return [spelling, ...aliases].map((alias) => [alias, spelling]);
  }),
);
const SPELLING_PATTERN = buildVocabularyPattern([...CANONICAL_SPELLINGS.keys()]);
const FILLER_PATTERN = new RegExp(orderBy(FILLERS, ['length'], ['desc']).join('|'), 'g');
const COMMON_WORD_PATTERN = buildVocabularyPattern(COMMON_WORDS);
const WHOLE_WORD_FILLER_SET = new Set(WHOLE_WORD_FILLERS);

/** Splits lower-case `text` into the words that identify a product, each in its usual spelling. */
export function extractWords(text) {
  const words = text
    .replace(FILLER_PATTERN, ' ')
    .replace(SPELLING_PATTERN, (alias) => CANONICAL_SPELLINGS.get(alias))
    .match(WORD_PATTERN);
  return (words ?? []).filter((word) => !WHOLE_WORD_FILLER_SET.has(word));
}

/** Returns what remains of `words` without those that many products share. */
export function selectRareWords(words) {
  return words.join(' ').replace(COMMON_WORD_PATTERN, ' ').match(/\S+/g) ?? [];
}

export function countFillers(text) {
  const wholeWords = (text.match(WORD_PATTERN) ?? []).filter((word) =>
    WHOLE_WORD_FILLER_SET.has(word),
  );
  return wholeWords.length + (text.match(FILLER_PATTERN) ?? []).length;
}
