import { maxBy, uniq } from 'es-toolkit';
import { normalizeKey, normalizeText } from '../normalize.js';
import { CATEGORY_VOCABULARIES } from '../vocabulary/categories/index.js';
import { APP_STORES, GAME_STORES } from '../vocabulary/malls.js';
import { findTerms } from './findTerms.js';

const DEFAULT_CATEGORY = 'etc';
const MAX_BRAND_TAGS = 2;

/** What each piece of evidence adds to a category's score. */
const WEIGHTS = {
  boardCategory: 20,
  headKind: 5,
  brand: 4,
  mall: 3,
  otherKind: 2,
  hint: 2,
  board: 1,
};

/** Games and apps are named with any words (Coffee Talk), so their store decides the category. */
const CATEGORY_BY_STORE = new Map([
  ...GAME_STORES.map(({ name }) => [name, 'game']),
  ...APP_STORES.map(({ name }) => [name, 'digital']),
]);

/** Where a product's own name ends: at a size, a count, an aside, an extra or another product. */
const END_OF_MAIN_PRODUCT = /\d ?(?:kg|g|ml|l|개|팩|캔|봉|병|입|매|롤)(?![a-z])|\(|\+ ?\D| 외/gi;

/** Returns the kinds in the first part of the name that has any. The last is the head noun. */
function selectMainKinds(name, kinds) {
  const ends = Array.from(name.matchAll(END_OF_MAIN_PRODUCT), ({ index }) => index);
  const end = ends.find((index) => index > kinds[0]?.index) ?? name.length;
  return kinds.filter(({ index }) => index < end);
}

function scoreCategory(vocabulary, { terms, mainKinds, mallName, board, boardCategoryKey }) {
  const countTerms = (matches) =>
    matches.filter(({ category }) => category === vocabulary.category).length;
  const evidence = {
    boardCategory: vocabulary.boardCategories.some(
      (name) => name.toLowerCase() === boardCategoryKey,
    ),
    headKind: countTerms(mainKinds.slice(-1)),
    brand: countTerms(terms.brands.slice(0, 1)),
    mall: vocabulary.malls.includes(mallName),
    otherKind: countTerms(terms.kinds.filter((kind) => kind !== mainKinds.at(-1))),
    hint: Math.min(countTerms([...terms.hints, ...terms.brands.slice(1)]), 2),
    board: vocabulary.boards.includes(board),
  };
  return Object.entries(evidence).reduce((sum, [type, count]) => sum + WEIGHTS[type] * count, 0);
}

function selectCategory(evidence) {
  const scores = CATEGORY_VOCABULARIES.map((vocabulary) => ({
    category: vocabulary.category,
    score: scoreCategory(vocabulary, evidence),
  }));
  const best = maxBy(scores, ({ score }) => score);
  return best.score > 0 ? best.category : DEFAULT_CATEGORY;
}

/** Assigns a deal's `category` and its `tags`: up to two brands or product lines, then the kind. */
export function classifyProduct({ name, mallName, board, boardCategory }) {
  const terms = findTerms(name);
  const mainKinds = selectMainKinds(name, terms.kinds);
  const boardCategoryKey = normalizeKey(normalizeText(boardCategory));
  const storeCategory = CATEGORY_BY_STORE.get(mallName);
  const category =
    storeCategory ?? selectCategory({ terms, mainKinds, mallName, board, boardCategoryKey });

  const isInCategory = (term) => term.category === category;
  const kind = mainKinds.findLast(isInCategory) ?? terms.kinds.find(isInCategory);
  const brands = storeCategory ? terms.brands.filter(isInCategory) : terms.brands;
  // A brand's own store leaves the brand out of the title: "[버거킹] 와퍼".
  const storeBrands = findTerms(mallName ?? '').brands.filter(isInCategory);
  const brandTags = uniq([...storeBrands, ...brands].map((brand) => brand.name));
  return {
    category,
    tags: uniq([...brandTags.slice(0, MAX_BRAND_TAGS), ...(kind ? [kind.name] : [])]),
  };
}
