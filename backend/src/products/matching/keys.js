import { describeFamily } from '../identity/signature.js';
import { hashText } from './hashText.js';

const MAX_PRICE_COUNT = 6;
const MAX_ITEM_KEY_COUNT = 20;

function prependValue(values, value, maxCount) {
  if (!value || values.includes(value)) return values;
  return [value, ...values].slice(0, maxCount);
}

/** Returns the columns of a key that follow from its signature. */
export function deriveKeyFields(signature) {
  return { signature, familyId: hashText(describeFamily(signature)) };
}

export function createKey({ keyId, normalizedKey, name, signature }) {
  return {
    id: keyId,
    normalizedKey,
    name,
    ...deriveKeyFields(signature),
    prices: [],
    itemKeys: [],
    productId: null,
    pendingDealId: null,
    isExemplar: false,
    isPinned: false,
  };
}

/** Adds the listing's price and mall item to the latest ones that its key was seen with. */
export function recordEvidence(key, { price, itemKey }) {
  key.prices = prependValue(key.prices, price, MAX_PRICE_COUNT);
  key.itemKeys = prependValue(key.itemKeys, itemKey, MAX_ITEM_KEY_COUNT);
}
