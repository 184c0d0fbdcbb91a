import { compact, escapeRegExp, orderBy, partition } from 'es-toolkit';
import { BRANDS } from '../../titles/vocabulary/brands.js';
import { COMMON_WORDS, GENERIC_WORDS } from './vocabulary/commonWords.js';
import { FILLERS, WHOLE_WORD_FILLERS } from './vocabulary/fillers.js';
import { SYNONYMS } from './vocabulary/synonyms.js';

const WORD_PATTERN = /[가-힣]+|[a-z\d]+(?:(?<=\d)\.\d+[a-z]*)?|[^\P{L}a-z가-힣]+/gu;

export const isHangul = (word) => /^[가-힣]/.test(word);

/** Builds a pattern that finds the longest of `terms`: Hangul anywhere, Latin as a whole word. */
export function buildVocabularyPattern(terms) {
  const sources = orderBy(terms, ['length'], ['desc']).map(escapeRegExp);
  const [hangul, latin] = partition(sources, isHangul).map((group) => group.join('|'));
  return new RegExp(compact([hangul, latin && `(?<![a-z])(?:${latin})(?![a-z])`]).join('|'), 'g');
}

const USUAL_SPELLINGS = new Map(
  [...BRANDS, ...SYNONYMS].flatMap(({ name, aliases }) =>
    [name, ...aliases].map((alias) => [alias.toLowerCase(), name.toLowerCase()]),
  ),
);
const SPELLING_PATTERN = buildVocabularyPattern([...USUAL_SPELLINGS.keys()]);
const FILLER_PATTERN = buildVocabularyPattern(FILLERS);
const COMMON_WORD_PATTERN = buildVocabularyPattern(COMMON_WORDS);
const GENERIC_WORD_PATTERN = buildVocabularyPattern(GENERIC_WORDS);

const isWholeWordFiller = (word) => WHOLE_WORD_FILLERS.has(word);

/** Replaces each alias of a brand or a word in lower-case `text` with its usual spelling. */
export function respellText(text) {
  return text.replace(SPELLING_PATTERN, (alias) => USUAL_SPELLINGS.get(alias));
}

/** Splits lower-case `text` at spaces, punctuation and changes of script. */
export function splitWords(text) {
  return text.match(WORD_PATTERN) ?? [];
}

/** Returns the words of lower-case `text` without its fillers. */
export function extractWords(text) {
  return splitWords(text.replace(FILLER_PATTERN, ' ')).filter((word) => !isWholeWordFiller(word));
}

export function countFillers(text) {
  return (
    splitWords(text).filter(isWholeWordFiller).length + (text.match(FILLER_PATTERN) ?? []).length
  );
}

/** Returns what remains of `words` without those that many products share. */
export function selectRareWords(words) {
  return splitWords(words.join(' ').replace(COMMON_WORD_PATTERN, ' '));
}

/** Returns what remains of `words` without kinds and common adjectives. */
export function removeGenericWords(words) {
  return splitWords(words.join(' ').replace(GENERIC_WORD_PATTERN, ' '));
}
