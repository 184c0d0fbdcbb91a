import { cleanText } from '../core/text.js';

/** Ends a title that its board truncated. */
export const TRUNCATION_MARK = '…';

/** Longer than any board allows. The cap bounds the running time of every later pattern. */
const MAX_TEXT_LENGTH = 300;

// NFKC would turn ™ into "TM", and a lone jamo (ㅋ) into a conjoining one that renders badly.
const DECORATIONS = /[\p{Extended_Pictographic}\p{Variation_Selector}★☆◆◇■□●○※ㅣ\ufffd]/gu;
const FOLDABLE_CHARACTERS = /[^\u3131-\u318e]+/g;

const TRAILING_ELLIPSIS = / ?\.{3,}$/;
const TRAILING_NUMBER = /[$₩]? ?\d[\d,.]*(?:만 ?[\d,]*)?$/;
// More digits would make a price of ten million won or more, or a shipping fee of a million.
const COMPLETE_NUMBER = /(?:\d{2}|원 ?\/ ?\d),\d{3}$/;
const SPACE_IN_PRICE = /(?<=\( ?\d{1,3},) (?=\d{3} ?원)/;

/** Folds character width, removes decorations and collapses whitespace. Keeps letter case. */
export function normalizeText(text) {
  if (!text) return '';
  const folded = cleanText(text)
    .replace(DECORATIONS, ' ')
    .replace(FOLDABLE_CHARACTERS, (characters) => characters.normalize('NFKC'));
  return cleanText(folded.slice(0, MAX_TEXT_LENGTH));
}

/** Normalizes a title. If it was truncated, drops a last number that may be incomplete. */
export function normalizeTitle(title) {
  const text = normalizeText(title).replace(SPACE_IN_PRICE, '');
  if (!TRAILING_ELLIPSIS.test(text)) return text;

  const visibleText = text.replace(TRAILING_ELLIPSIS, '');
  if (COMPLETE_NUMBER.test(visibleText)) return visibleText + TRUNCATION_MARK;
  return visibleText.replace(TRAILING_NUMBER, '') + TRUNCATION_MARK;
}

/** Lowercases `text` and strips spaces and brackets. */
export function normalizeKey(text) {
  return text.toLowerCase().replace(/[\s()[\]{}<>【】「」『』]/g, '');
}
