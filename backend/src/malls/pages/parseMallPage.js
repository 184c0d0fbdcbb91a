import { compact, uniqBy } from 'es-toolkit';
import { loadHtml } from '../../core/http/loadHtml.js';
import { identifyMallItem } from '../links/identifyMallItem.js';
import { cleanName, createMallItem } from '../mallItem.js';
import { isBlockPage } from './isBlockPage.js';
import { findListingParser, findProductParser } from './pageParsers.js';

// A card shows no options, so only a name such as "티셔츠/원피스/자켓/바지" tells of an assortment.
const ASSORTMENT_NAME = /(\/[^/]+){3}|선택 ?구매|골라 ?담기/;

/** A body that is cut inside "19,900" must not yield a price of 19. */
function dropUnterminatedText(body) {
  return body.subarray(0, body.lastIndexOf('>') + 1);
}

function createListingItems(cards) {
  const items = cards.map((card) => {
    const { itemKey, canonicalUrl } = identifyMallItem(card.url) ?? {};
    const isFromPrice = card.isFromPrice || ASSORTMENT_NAME.test(cleanName(card.name));
    return itemKey && createMallItem({ ...card, itemKey, url: canonicalUrl, isFromPrice });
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
