import { countDaysBetween } from '@salgak/common/koreanTime';
import { describeMallSite } from '../simulator/malls/mallSites.js';
import { getPictureUrl } from './pictures.js';
import { createRandom } from './random.js';

const MALLS_BY_CATEGORY = {
  food: ['G마켓', '11번가', '옥션', '쿠팡', 'SSG', '네이버'],
  digital: ['11번가', 'G마켓', '쿠팡', '네이버', '하이마트'],
  home: ['오늘의집', 'G마켓', '쿠팡', '롯데온', '네이버'],
  fashion: ['무신사', '롯데온', 'SSG', '네이버'],
  beauty: ['올리브영', '쿠팡', '네이버', '11번가'],
  travel: ['네이버', 'G마켓', '11번가'],
  game: ['쿠팡', '네이버', '11번가', '옥션'],
  etc: ['G마켓', '옥션', '11번가', '네이버'],
};
const OFFERS_PER_ITEM = 3;
const FIRST_ITEM_ID = 7_000_000;
const REFERENCE_DAY = '2020-01-01';
const ONE_DAY_SALE_PROBABILITY = 0.01;

export const DEMO_MALL_NAMES = [...new Set(Object.values(MALLS_BY_CATEGORY).flat())];

export function roundPrice(price) {
  const step = price >= 100_000 ? 1000 : 100;
  return Math.round(price / step) * step;
}

/** Lists the malls' offers of a catalog item. */
export function listOffers(item) {
  const mallNames = MALLS_BY_CATEGORY[item.category];
  return Array.from({ length: OFFERS_PER_ITEM }, (unused, offerIndex) => {
    const mallName = mallNames[(item.index + offerIndex) % mallNames.length];
    const id = FIRST_ITEM_ID + item.index;
    const hasFee = offerIndex === 2 && item.listPrice < 40_000 && item.category !== 'travel';
    return {
      item,
      id,
      mallName,
      name: item.name,
      url: `${describeMallSite(mallName).itemUrlPrefix}${id}`,
      imageUrl: getPictureUrl(item.icon),
      shippingFee: hasFee ? 3000 : 0,
    };
  });
}

/** The price depends only on the offer and the day, so a restart continues the same history. */
export function getOfferPrice({ item, url }, day) {
  const periodLength = createRandom(url).pickInteger(12, 30);
  const period = Math.floor(countDaysBetween(REFERENCE_DAY, day) / periodLength);
  const isOnSale = createRandom(`${url}/${day}`).pickBoolean(ONE_DAY_SALE_PROBABILITY);
  const discountRange = isOnSale ? [0.45, 0.75] : [-0.15, 0.3];
  const discountShare = createRandom(`${url}/${period}`).pickNumber(...discountRange);
  return roundPrice(item.listPrice * (1 - item.maxDiscount * discountShare));
}
