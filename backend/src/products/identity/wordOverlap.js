import { sumBy, uniq } from 'es-toolkit';
import { extractConsonants, removeVowels, spellsAcronym } from './transliteration.js';
import { isHangul } from './words.js';

const LETTERS_PER_SYLLABLE = 2;
const MAX_LATIN_WORD_LENGTH = 4;
const MIN_CONSONANT_COUNT = 3;

/** The length of a word in Hangul syllables. */
function measureWord(word) {
  if (isHangul(word)) return word.length;
  return Math.min(Math.ceil(word.length / LETTERS_PER_SYLLABLE), MAX_LATIN_WORD_LENGTH);
}

/** A syllable is shared when it has the same neighbour in the other text. One vowel may differ. */
function countSharedSyllables(word, otherText) {
  const hasPairAt = (index) =>
    index >= 0 && index + 2 <= word.length && otherText.includes(word.slice(index, index + 2));
  const count = [...word].filter(
    (syllable, index) => hasPairAt(index - 1) || hasPairAt(index),
  ).length;
  const differsInOneSyllable = count > 0 && count === word.length - 1;
  const isRespelled = differsInOneSyllable && removeVowels(otherText).includes(removeVowels(word));
  return isRespelled ? word.length : count;
}

/** Whether `word`, or the whole phrase in its script, is in `otherWords` in the other script. */
function isTransliterated(word, words, otherWords) {
  const isSameScript = (other) => isHangul(other) === isHangul(word);
  const foreignWords = otherWords.filter((other) => !isSameScript(other));
  if (foreignWords.length === 0 || /\d/.test(word)) return false;
  if (foreignWords.some((other) => spellsAcronym(word, other) || spellsAcronym(other, word)))
    return true;

  const consonantLists = [word, words.filter(isSameScript).join('')]
    .map(extractConsonants)
    .filter((consonants) => consonants.length >= MIN_CONSONANT_COUNT);
  const soundsAlike = (other) => consonantLists.includes(extractConsonants(other));
  return consonantLists.length > 0 && [...foreignWords, foreignWords.join('')].some(soundsAlike);
}

function measureSharedPart(word, { words, otherWords, otherText }) {
  // One or two letters occur inside too many unrelated words.
  if (/^[a-z]{1,2}$/.test(word))
    return otherWords.some((other) => other.split(/\d+/).includes(word)) ? 1 : 0;

  if (otherText.includes(word)) return measureWord(word);
  const syllableCount = isHangul(word) ? countSharedSyllables(word, otherText) : 0;
  return syllableCount === 0 && isTransliterated(word, words, otherWords)
    ? measureWord(word)
    : syllableCount;
}

/** Measures how much of `words` is in `otherWords`, in any order and spacing, in syllables. */
export function measureCoverage(words, otherWords) {
  const distinctWords = uniq(words);
  const texts = { words, otherWords, otherText: otherWords.join('') };
  const shared = sumBy(distinctWords, (word) => measureSharedPart(word, texts));
  return { shared, extra: sumBy(distinctWords, measureWord) - shared };
}
