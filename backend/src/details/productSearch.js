import { MAX_SEARCH_LENGTH } from '@salgak/common/deals';
import { identifyMallItem } from '../malls/links/identifyMallItem.js';
import { findProductsByMallItem, searchProducts } from '../products/queries.js';

const MAX_RESULT_COUNT = 20;

// A path may contain Hangul, but Hangul or punctuation at the end belongs to the sentence.
const LINK = /https?:\/\/[^\s<>"]*[\w/=]/gi;

/** Finds products by the first mall item link in `text`, or by its words when it has no link. */
export async function findProductsByText(context, text) {
  const links = text.match(LINK);
  if (!links) {
    const query = text.slice(0, MAX_SEARCH_LENGTH);
    return {
      matchedBy: 'words',
      products: await searchProducts(context, { query, limit: MAX_RESULT_COUNT }),
    };
  }
  const itemKey = links.map((link) => identifyMallItem(link)?.itemKey).find(Boolean);
  const products = itemKey ? await findProductsByMallItem(context, itemKey) : [];
  return { matchedBy: 'link', products: products.slice(0, MAX_RESULT_COUNT) };
}
