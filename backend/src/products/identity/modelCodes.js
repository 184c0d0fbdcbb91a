import { intersection, isSubset, uniq } from 'es-toolkit';

const MODEL_CODE_PATTERN = /^(?=.*[a-z])(?=(?:\D*\d){2})[a-z\d]{6,}$/;
// Many different computers and graphics cards are named after one chip.
const CHIP_PATTERN = /^(?:rtx|gtx|rx)?\d{4,5}[a-z]{0,5}(?:3d)?$/;
const SHORT_NUMBER_PATTERN = /(?<![a-z\d]|\d\.)\d{1,2}(?:\.\d{1,2})?(?![a-z\d])/g;
// A number that starts a Korean word counts something ("7중날"), and so does a range ("33-60").
const COUNTER_PATTERN = /(?<![\p{L}\d.])(?:\d+[~-]\d+|[\d.]+(?=[가-힣])(?!세대|시리즈|편|탄))/gu;
const PLATFORM_OR_FEATURE_PATTERN = /^(?:ps\d|ns2|\d+in1|\dk)$/;

/** Whether `word` mixes letters and digits as a model does ("x50"), unlike "ps5" and "4k". */
export const isModelName = (word) =>
  /[a-z]\d|\d[a-z]/.test(word) && !PLATFORM_OR_FEATURE_PATTERN.test(word);

const listNumbers = (words) => words.join(' ').match(/\d+/g) ?? [];

/** Returns the words that are model codes long enough to identify a product alone. */
export function selectModelCodes(words) {
  return uniq(words.filter((word) => MODEL_CODE_PATTERN.test(word) && !CHIP_PATTERN.test(word)));
}

/** Returns the numbers in `text` that may be a generation or a sequel: "버즈4", "에어팟 3세대". */
export function findGenerations(text) {
  return uniq(text.replace(COUNTER_PATTERN, ' ').match(SHORT_NUMBER_PATTERN) ?? []);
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
  return !first.generations.includes(code) || intersection(first.codes, second.codes).length > 0;
}

/** Whether signature `first` has a model or generation that rules out signature `second`. */
export function hasOtherModel(first, second) {
  const codes = listUnsharedCodes(first, second);
  if (codes.length === 0) return false;
  const isReplaced = listUnsharedCodes(second, first).length > 0;
  return isReplaced || !codes.every((code) => isOmissible(code, first, second));
}
