import { compact, uniq } from 'es-toolkit';
import { describeFamily } from '../identity/signature.js';
import { hashText } from './hashText.js';

/** The total weight of shared terms that makes a key a candidate. */
export const MIN_CANDIDATE_WEIGHT = 2;

const MAX_GRAM_COUNT = 12;

/** Syllable pairs survive any spacing and word order. Latin words are rare enough as they are. */
function extractGrams(words) {
  const hangul = words.join('').replace(/[^가-힣]/g, '');
  const pairs = [...hangul.slice(1)].map((syllable, index) => hangul[index] + syllable);
  const latinWords = words.filter((word) => /^[a-z\d]{3,}$/.test(word));
  return uniq([...latinWords, ...pairs]).slice(0, MAX_GRAM_COUNT);
}

/** Listings of one product share a count or a total size, so grams are indexed under each. */
function listPartitions({ count, totalSize }) {
  if (totalSize === null) return [`count:${count}`];
  return compact([count > 1 && `count:${count}`, `size:${totalSize}`]);
}

const createTerms = (texts, weight) =>
  compact(texts).map((text) => ({ id: hashText(text), weight }));

/**
 * Returns the terms that follow from a key's name. A model code or the whole name makes a candidate
 * on its own, even after newer keys have displaced the key from the lists of its grams.
 */
export function extractNameTerms({ signature }) {
  const grams = extractGrams(signature.words);
  const partitions = listPartitions(signature);
  const gramTexts = partitions.flatMap((partition) => grams.map((gram) => `${partition}:${gram}`));
  const codeTexts = signature.codes.map((code) => `code:${code}`);
  const nameTexts = partitions.map((partition) => `${partition}=${describeFamily(signature)}`);
  return [
    ...createTerms(gramTexts, 1),
    ...createTerms([...codeTexts, ...nameTexts], MIN_CANDIDATE_WEIGHT),
  ];
}

/** Returns the terms that differ between listings of one key. */
export function extractOfferTerms({ itemKey, price }) {
  return [
    ...createTerms([price && `price:${price}`], 1),
    ...createTerms([itemKey && `item:${itemKey}`], MIN_CANDIDATE_WEIGHT),
  ];
}
