import { cleanText } from '../core/text.js';
import { parseHttpUrl } from './links/urls.js';

/**
 * @typedef {object} MallItem
 * @property {string | null} itemKey See `identifyMallItem`.
 * @property {string} url
 * @property {string} name
 * @property {number | null} price What anyone pays, shipping apart. Null only when sold out.
 * @property {number | null} shippingFee Null when unknown.
 * @property {boolean} inStock
 * @property {boolean} isUsed
 * @property {boolean} isFromPrice Whether `price` does not buy exactly what `name` says: it is the
 *   lowest of several options' prices, a monthly fee, or tied to a minimum order.
 * @property {string | null} imageUrl
 * @property {{name: string, price: number | null, inStock: boolean}[]} options
 */

const MAX_NAME_LENGTH = 200;
export const MAX_URL_LENGTH = 2000;

export function cleanName(value) {
  return typeof value === 'string' ? cleanText(cleanText(value).slice(0, MAX_NAME_LENGTH)) : '';
}

/** Puts `brand` before `name` unless it is already there. Deal titles nearly always name it. */
export function prependBrand(brand, name) {
  const [brandName, itemName] = [cleanName(brand), cleanName(name)];
  return itemName === '' || itemName.includes(brandName) ? itemName : `${brandName} ${itemName}`;
}

/**
 * Completes the fields that a parser found.
 *
 * @returns {MallItem | null} Null unless there is a name, and a price or a sold-out notice.
 */
export function createMallItem(fields) {
  const { itemKey, url, price = null, shippingFee = null, inStock = true, options = [] } = fields;
  const name = cleanName(fields.name);
  if (name === '' || (price === null && inStock) || url.length > MAX_URL_LENGTH) return null;

  return {
    itemKey,
    url,
    name,
    price,
    shippingFee,
    inStock,
    isUsed: fields.isUsed === true,
    isFromPrice: fields.isFromPrice === true || options.some((option) => option.price !== price),
    imageUrl: parseHttpUrl(fields.imageUrl, url)?.href ?? null,
    options: options.map((option) => ({ ...option, name: cleanName(option.name) })),
  };
}
