import { range } from 'es-toolkit';
import { CATEGORY_VOCABULARIES } from '../vocabulary/categories/index.js';

const TOKEN = /[가-힣]+|[a-z]+|\d+/g;
const HANGUL = /^[가-힣]/;
const MAX_TOKENS_PER_TERM = 4;

/** One syllable ends too many unrelated words (택배, 튀김) to match inside a compound. */
const MIN_SUFFIX_LENGTH = 2;
/** A shorter brand starts too many unrelated words (보스턴, 레고랜드) to match before any word. */
const MIN_PREFIX_LENGTH = 3;

/** Endings that leave the head noun of a compound unchanged: 과자세트 is 과자. */
const PACKAGING_SUFFIX = /(?<=..)(?:선물세트|세트|셋트|모음전|모음|리필|기획|외|류)$/;

function indexTerms(tableName) {
  return new Map(
    CATEGORY_VOCABULARIES.flatMap(({ category, [tableName]: terms }) =>
      terms.flatMap(({ name, aliases }) =>
        [name, ...aliases].map((spelling) => [spelling.toLowerCase(), { name, category }]),
      ),
    ),
  );
}

const KINDS = indexTerms('kinds');
const HINTS = indexTerms('hints');
const BRANDS = new Map([...indexTerms('brands'), ...indexTerms('productLines')]);

/** Splits `text` where the script changes, and lists each token joined with up to three more. */
function tokenize(text) {
  const tokens = [...text.matchAll(TOKEN)];
  return tokens.map(({ index }, position) => {
    const phrases = tokens
      .slice(position, position + MAX_TOKENS_PER_TERM)
      .map((last) => text.slice(index, last.index + last[0].length).replace(/[ .'-]/g, ''));
    return { index, phrases };
  });
}

/** The head noun of a Korean compound is last: 신비복숭아 is a 복숭아, and 커피머신 is not 커피. */
function findAtWordEnd(word, terms) {
  const noun = word.replace(PACKAGING_SUFFIX, '');
  return range(noun.length - MIN_SUFFIX_LENGTH + 1)
    .map((start) => terms.get(noun.slice(start)))
    .find(Boolean);
}

/** A brand leads a compound (동원참치), unless the compound is a kind of its own (애플망고). */
function findAtWordStart(word, terms) {
  const isPrefix = (length) => {
    const rest = word.slice(length);
    if (length >= MIN_PREFIX_LENGTH) return rest.length > 1 || KINDS.has(word);
    return !KINDS.has(word) && (findAtWordEnd(rest, KINDS) || rest.startsWith('제로'));
  };
  const length = range(word.length - 1, 1, -1).find(
    (candidate) => terms.has(word.slice(0, candidate)) && isPrefix(candidate),
  );
  return length && terms.get(word.slice(0, length));
}

function matchTerms(tokens, terms, findInWord) {
  const matches = [];
  for (let position = 0; position < tokens.length; position += 1) {
    const { index, phrases } = tokens[position];
    const [word] = phrases;
    const longest = phrases.findLastIndex((phrase) => terms.has(phrase));
    const term = terms.get(phrases[longest]) ?? (HANGUL.test(word) && findInWord(word, terms));
    if (term) matches.push({ ...term, index });
    position += Math.max(longest, 0);
  }
  return matches;
}

/**
 * Finds the vocabulary's kinds, brands and hints in `text`, each a list of
 * `{ name, category, index }` in order. A term may be written with spaces: "로봇 청소기".
 */
export function findTerms(text) {
  const tokens = tokenize(text.toLowerCase());
  return {
    kinds: matchTerms(tokens, KINDS, findAtWordEnd),
    brands: matchTerms(tokens, BRANDS, findAtWordStart),
    hints: matchTerms(tokens, HINTS, findAtWordEnd),
  };
}
