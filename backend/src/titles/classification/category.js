import { CATEGORIES } from '@salgak/common/deals';
import { maxBy } from 'es-toolkit';
import { normalizeKey, normalizeText } from '../normalize.js';
import { CATEGORY_VOCABULARIES } from '../vocabulary/categories/index.js';

/** What each piece of evidence adds to its category's score. */
const WEIGHTS = {
  boardCategory: 16,
  headKind: 10,
  brand: 8,
  mall: 6,
  otherTerm: 3,
  unit: 2,
  board: 1,
};

/** A long list of keywords must not outvote the head noun. */
const MAX_OTHER_TERMS = 3;

/** Most products that are sold by weight or volume and match no other word are food. */
const WEIGHT_OR_VOLUME = /\d ?(?:kg|g|ml|l)(?![a-wyz])/i;

/** 'etc' is first so that it wins when there is no evidence. */
const ALL_CATEGORIES = ['etc', ...CATEGORIES];

function indexCategories(tableName) {
  const categoriesByKey = new Map();
  for (const vocabulary of CATEGORY_VOCABULARIES) {
    for (const key of vocabulary[tableName].map(normalizeKey)) {
      categoriesByKey.set(key, [...(categoriesByKey.get(key) ?? []), vocabulary.category]);
    }
  }
  return (text) => (text && categoriesByKey.get(normalizeKey(text))) || [];
}

const findByBoardCategory = indexCategories('boardCategories');
const findByBoard = indexCategories('boards');
const findByMall = indexCategories('malls');

function collectEvidence({ name, mallName, board, boardCategory }, terms) {
  const { headKind, otherKinds, brands, hints } = terms;
  const otherTerms = [...otherKinds, ...brands.slice(1), ...hints].slice(0, MAX_OTHER_TERMS);
  return {
    boardCategory: findByBoardCategory(normalizeText(boardCategory)),
    headKind: [headKind?.category],
    brand: [brands[0]?.category],
    mall: findByMall(mallName),
    otherTerm: otherTerms.map(({ category }) => category),
    unit: WEIGHT_OR_VOLUME.test(name) ? ['food'] : [],
    board: findByBoard(board),
  };
}

/** Selects the one of `candidates` with the most evidence. The first wins a tie. */
export function selectCategory(deal, terms, candidates = ALL_CATEGORIES) {
  const scores = new Map();
  for (const [type, categories] of Object.entries(collectEvidence(deal, terms))) {
    for (const category of categories) {
      scores.set(category, (scores.get(category) ?? 0) + WEIGHTS[type]);
    }
  }
  return maxBy(candidates, (category) => scores.get(category) ?? 0);
}
