import { romanize } from 'es-hangul';
import { memoize } from 'es-toolkit';

// There are 11,172 syllables, which bounds the cache.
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

/**
 * Reduces a word to the consonants that survive transliteration, so that "Tycoon" and "타이쿤" both
 * give "tkn".
 */
export function extractConsonants(word) {
  return CONSONANT_CLASSES.reduce(
    (text, [pattern, consonant]) => text.replace(pattern, consonant),
    word.replace(/[가-힣]/g, romanizeSyllable),
  )
    .replace(/[^kmnpst]/g, '')
    .replace(/(.)\1+/g, '$1');
}
