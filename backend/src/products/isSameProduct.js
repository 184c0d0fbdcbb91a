import { scoreMatch } from './identity/compareKeys.js';
import { buildSignature } from './identity/signature.js';

/**
 * Compares two listings, `{ name, price, isUsed }`, by the rules that matching uses.
 * `sharesMallItem` says that both link to one mall item, which is evidence but not proof.
 */
export function isSameProduct(first, second, { sharesMallItem = false } = {}) {
  const toKey = (listing) => ({
    signature: buildSignature(listing),
    prices: listing.price ? [listing.price] : [],
    itemKeys: sharesMallItem ? ['shared'] : [],
  });
  return scoreMatch(toKey(first), toKey(second)) > 0;
}
