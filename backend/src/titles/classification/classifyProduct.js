import { compact, uniq } from 'es-toolkit';
import { AMBIGUOUS_BRANDS } from '../vocabulary/compounds.js';
import {
  APP_STORES,
  CONSOLE_GAME_STORES,
  FLIGHT_STORES,
  PC_GAME_STORES,
} from '../vocabulary/malls.js';
import { selectCategory } from './category.js';
import { findTerms } from './findTerms.js';
import { findMainProductTerms } from './mainProduct.js';

const MAX_BRAND_TAGS = 2;

/** Games, apps and flights are named with any words (Coffee Talk), so their store limits the category. */
const SINGLE_KIND_STORES = new Map(
  [
    [PC_GAME_STORES, { categories: ['game'], defaultKind: 'PC게임' }],
    [CONSOLE_GAME_STORES, { categories: ['game'], defaultKind: '콘솔게임' }],
    [APP_STORES, { categories: ['digital', 'game'], defaultKind: '앱' }],
    [FLIGHT_STORES, { categories: ['travel'], defaultKind: '항공권' }],
  ].flatMap(([malls, store]) => malls.map(({ name }) => [name, store])),
);

/**
 * Selects the brands that fit the category. One from another category is a word with a second
 * meaning (애플 in a jelly), unless it leads the name, as 필립스 does on a shaver.
 */
function selectBrands(terms, mallName, category) {
  // A brand's own store leaves the brand out of the title: "[버거킹] 와퍼".
  const storeBrands = terms.brands.length === 0 && mallName ? findTerms(mallName).brands : [];
  const canLead = category !== 'food' && category !== 'game';
  const leadsName = ({ index, name }) => canLead && index === 0 && !AMBIGUOUS_BRANDS.includes(name);
  return [
    ...storeBrands.filter((brand) => brand.category === category),
    ...terms.brands.filter((brand) => brand.category === category || leadsName(brand)),
  ];
}

/**
 * Assigns a deal's `category` and its `tags`: up to two brands or product lines, then the kind.
 * `deal` is `{ name, mallName, board, boardCategory }`.
 */
export function classifyProduct(deal) {
  const terms = findMainProductTerms(deal.name);
  const store = SINGLE_KIND_STORES.get(deal.mallName);
  const category = selectCategory(deal, terms, store?.categories);

  const brandTags = uniq(selectBrands(terms, deal.mallName, category).map(({ name }) => name));
  const kind = [terms.headKind, ...terms.otherKinds].find((term) => term?.category === category);
  const kindTag = kind?.name ?? store?.defaultKind;
  return { category, tags: uniq(compact([...brandTags.slice(0, MAX_BRAND_TAGS), kindTag])) };
}
