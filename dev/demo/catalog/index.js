import { BEAUTY_ITEMS } from './beauty.js';
import { DIGITAL_ITEMS } from './digital.js';
import { ETC_ITEMS } from './etc.js';
import { FASHION_ITEMS } from './fashion.js';
import { FOOD_ITEMS } from './food.js';
import { GAME_ITEMS } from './game.js';
import { HOME_ITEMS } from './home.js';
import { TRAVEL_ITEMS } from './travel.js';

const SECTIONS = [
  { category: 'food', items: FOOD_ITEMS, maxDiscount: 0.26, dealsPerYear: 12 },
  { category: 'digital', items: DIGITAL_ITEMS, maxDiscount: 0.18, dealsPerYear: 9 },
  { category: 'home', items: HOME_ITEMS, maxDiscount: 0.3, dealsPerYear: 8 },
  { category: 'fashion', items: FASHION_ITEMS, maxDiscount: 0.4, dealsPerYear: 5 },
  { category: 'beauty', items: BEAUTY_ITEMS, maxDiscount: 0.32, dealsPerYear: 6 },
  { category: 'travel', items: TRAVEL_ITEMS, maxDiscount: 0.35, dealsPerYear: 5 },
  { category: 'game', items: GAME_ITEMS, maxDiscount: 0.22, dealsPerYear: 6 },
  { category: 'etc', items: ETC_ITEMS, maxDiscount: 0.12, dealsPerYear: 6 },
];

/** The products of the demo data. Prices are invented. */
export const CATALOG = SECTIONS.flatMap(({ items, ...section }) =>
  items.map((item) => ({ ...section, ...item })),
).map((item, index) => ({ ...item, index }));
