import { regex } from './regex.js';
import {
  CARD_ISSUER_LIST,
  CONDITION,
  CONDITION_BESIDE_PRICE,
  STANDALONE_CONDITION,
} from './vocabulary/conditions.js';
import { BARE_LABEL, ENDED_MARKER, NOTICE_WORD, USED_MARKER } from './vocabulary/notices.js';

const NOTICE_PATTERNS = [
  regex`${NOTICE_WORD}|${CONDITION}|한정$`,
  regex`^(?:${BARE_LABEL}|${ENDED_MARKER}|${STANDALONE_CONDITION})$`,
  // Several conditions: 하나/롯데 외, 와우+쿠폰
  regex`^${CARD_ISSUER_LIST}(?: ?[외등])?$`,
  regex`^${CONDITION_BESIDE_PRICE}(?:[ ,/+]+${CONDITION_BESIDE_PRICE}){1,5}$`,
  // A discount rate: ~80%
  /^[~-] ?\d+ ?%|^\d{1,2} ?%$/,
  // A date, a period or an hour: 6/8~14, ~6.12, 12시
  /^\d{1,2} ?\/ ?\d{1,2}$|\d[/.] ?\d{1,2} ?~ ?[\d/. ]*$|^~ ?\d{1,2} ?[/.]|\d월 ?\d{1,2}일|^\d{1,2}시(?!리즈)/,
  // An amount that is not a face value: 43만, 9,900원
  /^(?!\d{1,2}[만천]원$).*\d ?(?:[만천]? ?원|만)대?(?![가-힣])/,
];

const ENDED_LABEL = regex`^${ENDED_MARKER}[ !.]*$`;
const ENDED_BRACKET = regex`[(\[/] ?${ENDED_MARKER}[ !.]*[)\]]|(?:[)\]]| -) ?${ENDED_MARKER}$`;
const USED_PATTERN = regex`(?<![가-힣a-z])${USED_MARKER}(?![가-힣a-z])`;

/** Whether the text of a label or bracket is about the deal rather than the product. */
export function isNotice(text) {
  return NOTICE_PATTERNS.some((pattern) => pattern.test(text.trim()));
}

/** Whether the writer marked the deal as ended. Only a marker that stands alone counts. */
export function hasEndedMarker({ labels, body }) {
  const labelParts = labels.flatMap((label) => label.split(/ ?[/,] ?/));
  return labelParts.some((part) => ENDED_LABEL.test(part)) || ENDED_BRACKET.test(body);
}

export function hasUsedMarker(text) {
  return USED_PATTERN.test(text);
}
