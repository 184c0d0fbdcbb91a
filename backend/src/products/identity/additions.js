import { difference, dropRightWhile, takeWhile } from 'es-toolkit';
import { measureCoverage } from './wordOverlap.js';
import { removeGenericWords } from './words.js';

// A single syllable is often a suffix or a typing error.
const MIN_COMPETING_LENGTH = 2;

function measureAdditions(first, second) {
  const isUnshared = (word) => measureCoverage([word], second.words).shared === 0;
  const isAddedRemark = (word) => first.remarks.includes(word) && isUnshared(word);
  const measureExtra = (words) => measureCoverage(removeGenericWords(words), second.words).extra;

  const nameWords = difference(first.words, first.codes);
  const prefix = takeWhile(nameWords, isUnshared);
  const body = dropRightWhile(nameWords.slice(prefix.length), isAddedRemark);
  const remarks = nameWords.slice(prefix.length + body.length);
  return {
    prefixed: measureExtra(prefix),
    inserted: measureExtra(body),
    remarked: measureExtra(remarks),
  };
}

/**
 * Measures, in syllables, what either signature adds to the other besides generic words and model
 * codes. Words `prefixed` to a name are usually its maker, and closing remarks are sales talk, but
 * words `inserted` between them may be a flavour or a line. `hasCompetingWords` is true when both
 * add a prefix, as two makers do, or both add later words, as two flavours do.
 */
export function compareAdditions(first, second) {
  const additions = [measureAdditions(first, second), measureAdditions(second, first)];
  return {
    prefixed: Math.max(...additions.map(({ prefixed }) => prefixed)),
    inserted: Math.max(...additions.map(({ inserted }) => inserted)),
    hasCompetingWords:
      additions.every(({ prefixed }) => prefixed >= MIN_COMPETING_LENGTH) ||
      additions.every(({ inserted, remarked }) => inserted + remarked >= MIN_COMPETING_LENGTH),
  };
}
