import { MAX_SEARCH_LENGTH } from '@salgak/common/deals';
import { identifyMallItem } from '../malls/links/identifyMallItem.js';
import { unwrapLink } from '../malls/links/unwrapLink.js';
import { findProductsByMallItem, searchProducts } from '../products/queries.js';

const MAX_RESULT_COUNT = 20;

// A path may contain Hangul, but Hangul or punctuation at the end belongs to the sentence.
const LINK = /https?:\/\/[^\s<>"]*[\w/=]/gi;

/** The API makes no outgoing request, so it knows only the short links that the worker resolved. */
async function findItemKey({ db }, links) {
  const itemKey = links.map((link) => identifyMallItem(link)?.itemKey).find(Boolean);
  if (itemKey) return itemKey;

  const [deal] = await db.select(
    `SELECT DISTINCT mall_item_key FROM deals
     WHERE shop_url = ANY($urls::text[])
       AND resolved_shop_url IS NOT NULL AND mall_item_key IS NOT NULL`,
    { urls: links.map(unwrapLink) },
  );
  return deal?.mallItemKey;
}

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
  const itemKey = await findItemKey(context, links);
  const products = itemKey ? await findProductsByMallItem(context, itemKey) : [];
  return { matchedBy: 'link', products: products.slice(0, MAX_RESULT_COUNT) };
}
