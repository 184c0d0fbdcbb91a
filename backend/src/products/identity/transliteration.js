import { romanize } from 'es-hangul';
import { memoize } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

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
