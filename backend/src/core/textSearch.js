import { buildTermPattern } from '@salgak/common/search';

/**
 * Returns each character and each adjacent pair of normalized text, packed into 32-bit integers,
 * for a GIN index. pg_trgm cannot index the one- and two-syllable words that Korean searches use.
 */
export function extractSearchGrams(normalizedText) {
  const text = normalizedText.replaceAll(' ', '');
  const grams = new Set();
  for (let index = 0; index < text.length; index += 1) {
    grams.add(text.charCodeAt(index));
    if (index > 0) grams.add((text.charCodeAt(index - 1) << 16) | text.charCodeAt(index));
  }
  return [...grams];
}

const isBigram = (gram) => gram >>> 16 !== 0;

/**
 * Returns bind values that find all `terms`: a row's grams must contain `grams`, which an index
 * can answer, and its text must match all `patterns`, which is exact.
 */
export function buildSearchParameters(terms) {
  const selectGrams = (term) =>
    term.length === 1 ? extractSearchGrams(term) : extractSearchGrams(term).filter(isBigram);
  return { grams: terms.flatMap(selectGrams), patterns: terms.map(buildTermPattern) };
}
