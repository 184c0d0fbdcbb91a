import { CATEGORY_VOCABULARIES } from './categories/index.js';

/** The brands of every category with their Korean and English aliases, as `[{ name, aliases }]`. */
export const BRANDS = CATEGORY_VOCABULARIES.flatMap(({ brands }) => brands);
