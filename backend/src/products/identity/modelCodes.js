import { intersection, isSubset, uniq } from 'es-toolkit';

const MODEL_CODE_PATTERN = /^(?=.*[a-z])(?=(?:\D*\d){2})[a-z\d]{6,}$/;
// Many different computers and graphics cards are named after one chip.
const CHIP_PATTERN = /^(?:rtx|gtx|rx)?\d{4,5}[a-z]{0,5}(?:3d)?$/;
const GENERATION_PATTERN = /^[\d.]{1,4}$/;

const listNumbers = (words) => words.join(' ').match(/\d+/g) ?? [];

/** Returns the words that are model codes long enough to identify a product alone. */
export function selectModelCodes(words) {
  return uniq(words.filter((word) => MODEL_CODE_PATTERN.test(word) && !CHIP_PATTERN.test(word)));
}

/** Returns the words with a digit in `first` that `second` does not have in any spacing. */
function listUnsharedCodes(first, second) {
  const text = second.words.join('');
  const numbers = listNumbers(second.words);
  const isShared = (code) => text.includes(code) && isSubset(numbers, listNumbers([code]));
  return first.words.filter((word) => /\d/.test(word) && !isShared(word));
}

/** A title may leave out a model code, but not a suffix ("SN850X") or a generation ("버즈 4"). */
function isOmissible(code, first, second) {
  if (intersection(listNumbers([code]), listNumbers(second.words)).length > 0) return false;
  return !GENERATION_PATTERN.test(code) || intersection(first.codes, second.codes).length > 0;
}

/** Whether signature `first` has a model or generation that rules out signature `second`. */
export function hasOtherModel(first, second) {
  const codes = listUnsharedCodes(first, second);
  if (codes.length === 0) return false;
  const isReplaced = listUnsharedCodes(second, first).length > 0;
  return isReplaced || !codes.every((code) => isOmissible(code, first, second));
}
