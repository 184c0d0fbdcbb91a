import { compact, uniqBy } from 'es-toolkit';
import { loadHtml } from '../../core/http/loadHtml.js';
import { identifyMallItem } from '../links/identifyMallItem.js';
import { createMallItem } from '../mallItem.js';
import { isBlockPage } from './isBlockPage.js';
import { findListingParser, findProductParser } from './pageParsers.js';

/** A body that is cut inside "19,900" must not yield a price of 19. */
function dropUnterminatedText(body) {
  return body.subarray(0, body.lastIndexOf('>') + 1);
}

function createListingItems(cards) {
  const items = cards.map((card) => {
    const { itemKey, canonicalUrl } = identifyMallItem(card.url) ?? {};
    return itemKey && createMallItem({ ...card, itemKey, url: canonicalUrl });
  });
  return uniqBy(compact(items), (item) => item.itemKey);
}

/**
 * Parses a mall's product page or listing. `listingUrls` are further listings of the same shop.
 *
 * @param {{body: Buffer, charset?: string, url: string}} page
 * @returns {{
 *   outcome: 'ok' | 'blocked' | 'no-price',
 *   items: import('../mallItem.js').MallItem[],
 *   listingUrls: string[],
 * }}
 */
export function parseMallPage({ body, charset, url }) {
  const pageUrl = new URL(url);
  const { itemKey, canonicalUrl } = identifyMallItem(url);
  const listingParser = findListingParser(pageUrl);
  const parser = listingParser ?? findProductParser(pageUrl, itemKey);

  const $ = loadHtml(dropUnterminatedText(body), charset ?? parser.charset);
  const parsed = parser.parse($, pageUrl);
  const items = listingParser
    ? createListingItems(parsed)
    : compact([parsed && createMallItem({ ...parsed, itemKey, url: canonicalUrl })]);

  if (items.length === 0) {
    return { outcome: isBlockPage($) ? 'blocked' : 'no-price', items, listingUrls: [] };
  }
  return { outcome: 'ok', items, listingUrls: parser.findListingUrls?.($, pageUrl) ?? [] };
}
