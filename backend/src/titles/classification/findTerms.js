import { regex } from '../regex.js';
import { CATEGORY_VOCABULARIES } from '../vocabulary/categories/index.js';
import {
  BRAND_SUFFIX,
  COMPOUNDING_SYLLABLES,
  FALSE_COMPOUNDS,
  VARIANT_SUFFIX,
} from '../vocabulary/compounds.js';

const TOKEN = /[가-힣]+|[a-z]+|\d+|[^ .'-]/g;
const HANGUL = /^[가-힣]/;
const MAX_TOKENS_PER_TERM = 4;

/** A shorter brand starts too many unrelated words (보스턴, 레고랜드) to match before any word. */
const MIN_DISTINCTIVE_LENGTH = 3;

const TRAILING_VARIANT = regex`(?<=..)${VARIANT_SUFFIX}$`;
const STARTS_WITH_BRAND_SUFFIX = regex`^${BRAND_SUFFIX}`;

/** Maps each spelling in the named tables to its term. A false compound maps to null. */
function indexTerms(...tableNames) {
  const termsBySpelling = new Map(FALSE_COMPOUNDS.map((word) => [word, null]));
  for (const vocabulary of CATEGORY_VOCABULARIES) {
    for (const { name, aliases, isModifier } of tableNames.flatMap((table) => vocabulary[table])) {
      const term = { name, category: vocabulary.category, isModifier };
      [name, ...aliases].forEach((spelling) => termsBySpelling.set(spelling.toLowerCase(), term));
    }
  }
  return termsBySpelling;
}

const KINDS = indexTerms('kinds');
const BRANDS = indexTerms('brands', 'productLines');
const HINTS = indexTerms('hints');

/** Splits `text` where the script changes. `phrases` holds the token joined with up to three more. */
function tokenize(text) {
  const matches = [...text.matchAll(TOKEN)];
  return matches.map(({ index }, position) => {
    let phrase = '';
    const following = matches.slice(position, position + MAX_TOKENS_PER_TERM);
    return { index, phrases: following.map(([token]) => (phrase += token)) };
  });
}

/** The head noun of a Korean compound is last: 신비복숭아 is a 복숭아, and 커피머신 is not 커피. */
function findAtWordEnd(word, terms) {
  for (let start = 0; start < word.length; start += 1) {
    const ending = word.slice(start);
    const canMatch = ending.length > 1 || COMPOUNDING_SYLLABLES.includes(ending);
    if (canMatch && terms.has(ending)) return terms.get(ending);
  }
  return TRAILING_VARIANT.test(word)
    ? findAtWordEnd(word.replace(TRAILING_VARIANT, ''), terms)
    : null;
}

/** A brand is first in a compound: 동원참치. A short one must fit what follows, unlike 애플망고. */
function findAtWordStart(word, terms) {
  for (let length = word.length - 2; length >= 2; length -= 1) {
    const brand = terms.get(word.slice(0, length));
    if (brand === undefined) continue;
    if (brand === null || length >= MIN_DISTINCTIVE_LENGTH) return brand;
    const rest = word.slice(length);
    const isOwnProduct = findAtWordEnd(rest, KINDS)?.category === brand.category;
    if (isOwnProduct || STARTS_WITH_BRAND_SUFFIX.test(rest)) return brand;
  }
  return null;
}

function matchTerms(tokens, terms, findInWord) {
  const matches = [];
  for (let position = 0; position < tokens.length; position += 1) {
    const { index, phrases } = tokens[position];
    const [word] = phrases;
    const longest = phrases.findLastIndex((phrase) => terms.has(phrase));
    const term =
      longest >= 0 ? terms.get(phrases[longest]) : HANGUL.test(word) && findInWord(word, terms);
    if (term) matches.push({ index, ...term });
    position += Math.max(longest, 0);
  }
  return matches;
}

/**
 * Finds the vocabulary's kinds, brands and hints in `text`, each a list of
 * `{ index, name, category, isModifier }` in order. A term may be written with spaces: "로봇 청소기".
 */
export function findTerms(text) {
  const tokens = tokenize(text.toLowerCase());
  return {
    kinds: matchTerms(tokens, KINDS, findAtWordEnd),
    brands: matchTerms(tokens, BRANDS, findAtWordStart),
    hints: matchTerms(tokens, HINTS, findAtWordEnd),
  };
}
