import { last } from 'es-toolkit';

/** Phrases with a number that describe the offer, each with an example. */
const OFFER_PATTERNS = [
  /(?<![\d.])[\d.]+ ?[만천]? ?(?:원|달러|포인트)(?!권)(?:대|부터|이상)?/g, // 12900원
  /(?<![\d.])[\d.]+(?:만|발)대?(?![가-힣])/g, // 체감 131만
  /(?<!\d)\d{1,2} ?(?:브릭스|brix)/g, // 13brix
  /[$₩] ?[\d.]+/g, // $19.99
  /(?<![\d.]|(?:카카오|다크) ?)[\d.]+ ?(?:%|퍼센트|퍼)/g, // 15%, but not 카카오 72%
  /(?<!\d)\d{1,2}(?:\/\d{1,2}(?!\d)|월|일(?!분)|시(?![가-힣])|시부터|차(?![가-힣]))(?:까지)?/g, // 7/31까지
  /외 ?\d+ ?종?|(?:\d+ ?(?:종|가지맛?) ?중? ?)?택 ?\d|\d+ ?(?:컬러|colors?|가지맛?)/g, // 3종 택1
];

/** Signs and notations that are part of a name, rewritten as words. */
const NOTATIONS = [
  [/(?<=제로) (?=슈[거가]|칼로리|카페인|제로)/g, ''], // 제로 카페인
  [/1 ?\+\+/g, ' 투뿔 '], // 한우 1++
  [/(?<=다운|패딩|니트|플리스) ?베스트/g, ' 조끼 '], // 다운 베스트
  [/(?<=\b[a-z]{2}\d{4})-\d{3}\b/g, ''], // The colour of IB1895-101
  [/(?<=[a-z]\d{2,4}) (?=[a-z](?: |$))/g, ''], // G304 X
  [/(?<=s\d\d)u\b/g, ' 울트라 '], // S26U
  [/(?<=[a-z]\d{0,3})\+(?= |$|\))/g, ' 플러스 '], // S26+
  [/(?<![a-z\d-])(202\d)(?![a-z\d년])/g, '$1년'], // 2026
];

const VOUCHER_PATTERN = /상품권|금액권|기프트|월렛|캐[시쉬]|원권|컬[쳐처]랜드|해피머니|북앤라이프/;
const FACE_VALUE_PATTERN = /(?<![\d.])(?:\d{1,3} ?[만천]원?|[만천]원|\d{1,3}000원?)권?/g;
const WON_FACTORS = { 만: 10_000, 천: 1000 };

/** In a voucher's name, "5만", "5만원" and "50,000원" are all the face value and not a price. */
function spellFaceValues(text) {
  if (!VOUCHER_PATTERN.test(text)) return text;
  return text.replace(FACE_VALUE_PATTERN, (faceValue) => {
    const factor = WON_FACTORS[faceValue.match(/[만천]/)] ?? 1;
    return ` ${(parseInt(faceValue, 10) || 1) * factor}원권 `;
  });
}

/** In "우유 48팩 + 전용 홀더", what follows the last quantity without one of its own is a gift. */
function removeTrailingExtras({ text, items }) {
  const plusIndex = items.length > 0 ? text.indexOf('+', last(items).end) : -1;
  const isLeadingCount = items.length > 0 && !/\p{L}/u.test(text.slice(0, items[0].start));
  return plusIndex === -1 || isLeadingCount ? text : text.slice(0, plusIndex);
}

/**
 * Returns the text of parsed contents without extras, prices, dates and choices, and with "|" in
 * place of each quantity.
 */
export function removeOfferText(contents) {
  const withoutQuantities = contents.quantities.reduceRight(
    (text, { start, end }) => `${text.slice(0, start)} | ${text.slice(end)}`,
    removeTrailingExtras(contents),
  );
  const withoutOffers = OFFER_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, ' '),
    spellFaceValues(withoutQuantities),
  );
  return NOTATIONS.reduce((text, [pattern, words]) => text.replace(pattern, words), withoutOffers);
}
