import { escapeRegExp, takeWhile, uniq } from 'es-toolkit';

const TOKEN = String.raw`[a-z\d][a-z\d_-]{2,22}[a-z\d](?![\w%-]|[.:/]+[a-z])`;
const QUALIFIER =
  '할인|쿠폰|프로모션|프로모|판매자|셀러|스토어|전용|promo(?:tion)?|coupon|discount|use|with';
const OPENING_MARKS = `[(【「<"'“‘`;

// A label, then a token: "할인코드 SAVE10", "코드: SAVE10", "promo code 'SAVE10'".
const STATEMENT_PATTERN = new RegExp(
  String.raw`(?:(?<qualifier>${QUALIFIER}) ?|(?<![가-힣a-z]))(?:코드[는은]?|code\b)` +
    String.raw`(?<separator>\s*(?:[:=→]|- )?\s*[${OPENING_MARKS}]?)(?<token>${TOKEN})[)\]】」>"'”’]?`,
  'gi',
);

// The further items of a list: ", SAVE20, SAVE30".
const LIST_ITEM_PATTERN = new RegExp(`, ?(?<token>${TOKEN})`, 'giy');

// Referral codes pay their poster. The others are not discounts.
const OTHER_CODE_KIND_PATTERN =
  /(?:추천인?|초대|리워드|레퍼럴|상품|제품|모델|품목|색상|컬러|스타일|기프트|디지털|게임|리딤|에러|오류|공항|국가|qr|referral|rewards?|invite|product|item|model)\s?$/i;
const PREDICATE_PATTERN = /^ ?[을를]? ?(?:입력|적용|사용|복사|입니다|이에요|예요)/;
const NEXT_WORD_PATTERN = /^ [가-힣a-z]/i;

const SPECIFICATION_PATTERN =
  /^(?:(?:rtx|gtx|rx|ddr|usb|wifi|hdmi|ps|i[3579])-?\d.*|\d+(?:[gtm]b|mm|ml|kg|hz|mah|x3d|xt|kf|pcs|usd|krw))$/i;
const COMMON_WORDS = new Set(
  'VISA MASTER AMEX PAYPAL TOSS NAVER KAKAO CODE COUPON COPY LINK NONE ONLY REQUIRED'.split(' '),
);

/** Tells a code's shape from that of a word, a number or a hardware specification. */
export function isPlausibleCode(text) {
  const hasCodeShape = new RegExp(`^${TOKEN}$`, 'i').test(text) && /[a-z].*[a-z]/i.test(text);
  const isWord = COMMON_WORDS.has(text) || (/[a-z]/.test(text) && !/\d/.test(text));
  return hasCodeShape && !isWord && !SPECIFICATION_PATTERN.test(text);
}

function isPlainStatement({ 0: statement, groups, index, input }) {
  if (OTHER_CODE_KIND_PATTERN.test(input.slice(0, index))) return false;
  if (!isPlausibleCode(groups.token)) return false;

  const followingText = input.slice(index + statement.length);
  if (groups.separator.trim() || PREDICATE_PATTERN.test(followingText)) return true;
  // A bare 코드 is also a power cord, and in "할인코드 B850M 메인보드" the token starts a name.
  return Boolean(groups.qualifier) && !NEXT_WORD_PATTERN.test(followingText);
}

const findStatements = (text) => [...text.matchAll(STATEMENT_PATTERN)].filter(isPlainStatement);

function isListedCode({ 0: item, groups, index, input }) {
  const followingText = input.slice(index + item.length);
  const startsName =
    NEXT_WORD_PATTERN.test(followingText) && !PREDICATE_PATTERN.test(followingText);
  return isPlausibleCode(groups.token) && !startsName;
}

function listStatementCodes({ 0: statement, groups, index, input }) {
  const items = [...input.slice(index + statement.length).matchAll(LIST_ITEM_PATTERN)];
  return [groups.token, ...takeWhile(items, isListedCode).map((item) => item.groups.token)];
}

/** Returns the tokens that `text` plainly labels as discount codes. */
export function findStatedCodes(text) {
  return uniq(findStatements(text).flatMap(listStatementCodes));
}

/** Returns what `text` says before it states a code, or else what it says after that. */
export function getTextBesideCode(text) {
  const [statement] = findStatements(text);
  if (!statement) return text;
  const [textBefore, textAfter] = text.split(statement[0]);
  return textBefore.trim() || textAfter;
}

/** Returns the code-shaped words of a text that is known to list codes. */
export function findCodeTokens(text) {
  const words = text.replace(/https?:\S+/g, '').split(/[^\w-]+/);
  return uniq(words.filter(isPlausibleCode));
}

export function containsCode(text, code) {
  return new RegExp(String.raw`(?<![\w-])${escapeRegExp(code)}(?![\w-])`).test(text);
}
