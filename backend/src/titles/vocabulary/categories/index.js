import { parseTerms, parseWords } from '../parseTerms.js';
import { beauty } from './beauty.js';
import { digital } from './digital.js';
import { etc } from './etc.js';
import { fashion } from './fashion.js';
import { food } from './food.js';
import { game } from './game.js';
import { home } from './home.js';
import { travel } from './travel.js';

const TABLES_BY_CATEGORY = { digital, food, fashion, home, beauty, travel, game, etc };

/**
 * The evidence for each category. Every table is optional:
 * - `boardCategories`: the boards' own names for the category.
 * - `boards`, `malls`: boards and canonical malls that specialize in it.
 * - `kinds`: product kinds. The first word of an entry is the tag; the rest also select it.
 * - `modifierKinds`: kinds that are also flavors or parts (망고, SSD), so any other kind beats them.
 * - `brands`, `productLines`: tags too. Their aliases are other spellings of the same name.
 * - `hints`: words that suggest the category but make no useful tag.
 */
export const CATEGORY_VOCABULARIES = Object.entries(TABLES_BY_CATEGORY).map(
  ([category, tables]) => ({
    category,
    boardCategories: parseWords(tables.boardCategories ?? ''),
    boards: parseWords(tables.boards ?? ''),
    malls: parseWords(tables.malls ?? ''),
    kinds: [
      ...parseTerms(tables.kinds ?? ''),
      ...parseTerms(tables.modifierKinds ?? '').map((kind) => ({ ...kind, isModifier: true })),
    ],
    brands: parseTerms(tables.brands ?? ''),
    productLines: parseTerms(tables.productLines ?? ''),
    hints: parseTerms(tables.hints ?? ''),
  }),
);
