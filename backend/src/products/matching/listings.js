import { buildSignature } from '../identity/signature.js';
import { hashText } from './hashText.js';

/**
 * @typedef {object} Listing A deal or a mall item, as matching sees it.
 * @property {string} keyId
 * @property {string} normalizedKey
 * @property {string} name
 * @property {import('../identity/signature.js').Signature} signature
 * @property {number | null} price
 * @property {string | null} itemKey
 * @property {string} category
 * @property {string} [dealId] Absent for a mall item.
 * @property {boolean} [isPinned] Whether its key must have a product and keep it for good.
 * @property {string} [previousProductId] The product that a re-matched deal had.
 * @property {object[]} [siblings] Other keys of that product, which are always candidates.
 */

/** @returns {Listing} */
export function createListing({ name, normalizedKey, price, isUsed, category, itemKey }) {
  const signature = buildSignature({ name, price, isUsed });
  // One title can name new or used goods, and a game or the console that it is bundled with.
  const qualifiedKey = [normalizedKey, ...signature.qualifiers].join('#');
  return {
    keyId: hashText(qualifiedKey),
    normalizedKey: qualifiedKey,
    name,
    signature,
    price: price ?? null,
    itemKey: itemKey ?? null,
    category,
  };
}

/** @returns {Listing} */
export function createDealListing(deal) {
  return { ...createListing({ ...deal, itemKey: deal.mallItemKey }), dealId: deal.id };
}

export function isMatchable({ status, isSingleProduct, normalizedKey }) {
  return status !== 'deleted' && isSingleProduct && /\p{L}/u.test(normalizedKey);
}
