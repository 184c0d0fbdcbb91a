import { romanize } from 'es-hangul';
import { memoize } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { parseWords } from '../../titles/vocabulary/parseTerms.js';

const MAX_CACHED_WORD_COUNT = 10_000;

// There are 11,172 syllables, which bounds this cache.
const romanizeSyllable = memoize((syllable) => romanize(syllable));

/** Spellings that Korean writes with the same or a similar consonant, in order of precedence. */
const CONSONANT_CLASSES = [
  [/x/g, 'ks'],
  [/tion/g, 'sn'],
  [/ch|c(?=[eiy])|[jz]/g, 's'],
  [/[cgq]/g, 'k'],
  [/[bfv]/g, 'p'],
  [/d/g, 't'],
];

const VOWEL_JAMO_PATTERN = /[\u1161-\u1175]/g;
const ACRONYM_PATTERN = /^[a-z]{2,4}$/;
const LETTER_NAMES = parseWords(`
  에이 비 씨 디 이 에프 지 에이치 아이 제이 케이 엘 엠 엔 오 피 큐 알 에스 티 유 브이 더블유 엑스 와이 제트`);

function computeConsonants(word) {
  // One syllable at a time, so that no consonant is assimilated to its neighbour.
  const latinText = word.replace(/[가-힣]/g, romanizeSyllable);
  return CONSONANT_CLASSES.reduce(
    (text, [pattern, consonant]) => text.replace(pattern, consonant),
    latinText,
  )
    .replace(/[^kmnpst]/g, '')
    .replace(/(.)\1+/g, '$1');
}

const consonantCache = new LRUCache({ max: MAX_CACHED_WORD_COUNT, memoMethod: computeConsonants });

/**
 * Reduces a word to the consonants that survive transliteration, so that "Tycoon" and "타이쿤" both
 * give "tkn".
 */
export function extractConsonants(word) {
  return consonantCache.memo(word);
}

/** Returns Hangul `text` without its vowels, in which loanwords vary: 헤드셋 and 해드셋. */
export function removeVowels(text) {
  return text.normalize('NFD').replace(VOWEL_JAMO_PATTERN, '');
}

/** Whether Hangul `word` spells out the letters of `acronym`, as 비비큐 does for "bbq". */
export function spellsAcronym(word, acronym) {
  const getLetterName = (letter) => LETTER_NAMES[letter.charCodeAt(0) - 'a'.charCodeAt(0)];
  return ACRONYM_PATTERN.test(acronym) && [...acronym].map(getLetterName).join('') === word;
}
