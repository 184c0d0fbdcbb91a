import { cleanText } from '../core/text.js';
import { MALLS } from './vocabulary/malls.js';

const LEADING_LABEL = /^\[([^\]]{1,30})\]/;
const PRICE_GROUP = /\((\d[\d,]{0,8}) ?원? ?\/([^()]{0,30})\)/;

function findMallName(text) {
  const key = text.toLowerCase().replaceAll(' ', '');
  return MALLS.find(({ name, aliases }) => name.toLowerCase() === key || aliases.includes(key))
    ?.name;
}

/** Parses a post's title and its board's columns into the fields of a deal. */
export function parseTitle({ title, boardPrice, boardMall, linkMallName }) {
  const text = cleanText(title);
  const priceGroup = text.match(PRICE_GROUP);
  const digits = priceGroup?.[1] ?? boardPrice?.match(/^\W*(\d[\d,]{0,8})/)?.[1];
  const name = text.replace(LEADING_LABEL, '').replace(PRICE_GROUP, '').trim() || text;

  return {
    name,
    normalizedKey: name.toLowerCase().replace(/[\s()[\]]/g, ''),
    mallName:
      findMallName(boardMall ?? text.match(LEADING_LABEL)?.[1] ?? '') ?? linkMallName ?? null,
    price: digits ? Number(digits.replaceAll(',', '')) : null,
    foreignPrice: null,
    priceCondition: null,
    priceNote: null,
    shippingFee: /^ ?(무료|무배)/.test(priceGroup?.[2] ?? '') ? 0 : null,
    shippingNote: null,
    isUsed: false,
    isEnded: false,
    isSingleProduct: true,
    pack: null,
    category: 'etc',
    tags: [],
  };
}
