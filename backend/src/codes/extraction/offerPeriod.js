import { addKoreanDays } from '@salgak/common/koreanTime';
import { isExists } from 'date-fns';

// A date without a year is taken to be at most this far in the past.
const MAX_PAST_DAYS = 90;
// A start that seems further ahead is last year's, as in "10/1~1/31" written in January.
const MAX_ADVANCE_DAYS = 60;

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const ENGLISH_DATE_PATTERN = new RegExp(
  String.raw`\b(${MONTH_NAMES.join('|')})[a-z]*\.? (\d{1,2})\b(?:, ?(\d{4}))?`,
  'gi',
);

// A booking's stay period and a food's shelf life end long after the code does.
const OTHER_PERIOD_PATTERN =
  /(?:(?:소비|유통) ?기한|(?:숙박|투숙|여행|탑승|출발|체크인) ?(?:가능 ?)?(?:기간|일자?|[:은는])|(?:stay|travel) (?:period|dates?|by)).*?(?=예약|book|$)/gim;

const YEAR = String.raw`(?<year>20\d\d|\d\d(?=\.\d\d?\.\d))(?:[./-]|년) ?`;
const MONTH = String.raw`(?<month>\d\d?)(?:[./-]|월) ?`;
// Not a quantity ("1.4~1.6kg"), and not a number that a board cut off ("~5/2...").
const DAY = String.raw`(?<day>\d\d?)(?![\da-z…]|,\d|\.\.| ?(?:%|만(?!료)|천|원|달러|불|배|박))`;
const DATE = String.raw`(?<![\d.$])(?:${YEAR})?${MONTH}${DAY}`;
const DATE_SUFFIX = String.raw`[일.]?(?: ?\(.\))?(?: ?(?:오[전후] ?)?\d\d?(?::\d\d|시(?: ?\d+분)?))?`;

const END_DATE_PATTERNS = [
  // ~1/31
  String.raw`(?:~|[\d일)] [-–]) ?${DATE}`,
  // 1/18~22
  String.raw`(?<![\d.$])(?:${YEAR})?${MONTH}\d\d?${DATE_SUFFIX} ?(?:~|부터) ?${DAY}(?![./:월시])`,
  // 1월 10일(일) 23:59까지
  String.raw`${DATE}${DATE_SUFFIX}에? ?(?:까지|만료|종료|마감)`,
  // 만료일: 2027년 2월 1일
  String.raw`(?:만료일?|종료일?|마감일?|기한|expires|ends|until|through)(?: on)? ?:? ?${DATE}`,
].map((source) => new RegExp(source, 'i'));

// The upper bound of a quantity ("1.4~1.6kg"), or what starts when it is not the offer.
const OTHER_START_SUFFIX = String.raw`[\d.,]+ ?[a-z%만천원배박]|순차|배송|출고|발송|출발|숙박|투숙|탑승`;

const START_DATE_PATTERNS = [
  // 1/18~22, 1월 18일(월) 17시부터
  String.raw`${DATE}${DATE_SUFFIX} ?(?:~|부터|[-–](?= \d))(?! ?(?:${OTHER_START_SUFFIX}))`,
  // 시작일: 2027년 1월 18일
  String.raw`(?:시작일|starts)(?: on)? ?:? ?${DATE}`,
].map((source) => new RegExp(source, 'i'));

function rewriteEnglishDate(match, monthName, day, year) {
  const month = MONTH_NAMES.indexOf(monthName.toLowerCase()) + 1;
  return year ? `${year}/${month}/${day}` : `${month}/${day}`;
}

function resolveDay({ year, month, day }, referenceDay) {
  const referenceYear = Number(referenceDay.slice(0, 4));
  const years = year
    ? [Number(year.padStart(4, '20'))]
    : [referenceYear - 1, referenceYear, referenceYear + 1];
  return years
    .filter((candidate) => isExists(candidate, month - 1, Number(day)))
    .map((candidate) => `${candidate}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`)
    .find((candidate) => year || candidate >= addKoreanDays(referenceDay, -MAX_PAST_DAYS));
}

function findDay(text, patterns, referenceDay) {
  const offerText = text
    .replace(/[～∼〜]/g, '~')
    .replace(OTHER_PERIOD_PATTERN, '')
    .replace(ENGLISH_DATE_PATTERN, rewriteEnglishDate);

  const days = patterns
    .map((pattern) => offerText.match(pattern))
    .map((match) => match && resolveDay(match.groups, referenceDay));
  return days.find(Boolean) ?? null;
}

/** Returns the last day of an offer that `text` described on `referenceDay`, or null. */
export function parseExpiry(text, referenceDay) {
  return findDay(text, END_DATE_PATTERNS, referenceDay);
}

/** Returns the first day of an offer that had not begun on `referenceDay`, or null. */
export function parseFutureStart(text, referenceDay) {
  const day = findDay(text, START_DATE_PATTERNS, referenceDay);
  const latestDay = addKoreanDays(referenceDay, MAX_ADVANCE_DAYS);
  return day !== null && day > referenceDay && day <= latestDay ? day : null;
}
