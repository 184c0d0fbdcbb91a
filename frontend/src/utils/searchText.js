import { MAX_SEARCH_LENGTH } from '@salgak/common/deals';

const LINK = /https?:\/\/\S+/i;
/** A lone consonant or vowel, or a vowel stroke of the 천지인 keypad. */
const TRAILING_JAMO = /[ㄱ-ㅣㆍᆞᆢ]+$/;

export function containsLink(text) {
  return LINK.test(text);
}

/** Returns what to search for: the link in shared text, or else the words. */
export function toSearchQuery(text) {
  return text.match(LINK)?.[0] ?? text.trim().slice(0, MAX_SEARCH_LENGTH);
}

/** Drops a Hangul syllable that is still being composed: "에어ㅍ" becomes "에어". */
export function dropIncompleteSyllable(text) {
  return text.replace(TRAILING_JAMO, '');
}
