import { normalizeSearchText, splitSearchTerms } from '@salgak/common/search';
import { compact, maxBy } from 'es-toolkit';
import { locateItem } from '../links/identifyMallItem.js';
import { parseHttpUrl } from '../links/urls.js';
import { cleanName } from '../mallItem.js';
import { getMetaContent, toObjectList } from '../pages/pageData.js';
import { findProductNodes } from './productNodes.js';

const MAX_HEADING_COUNT = 3;
const MIN_HEADING_COVERAGE = 0.6;

/** Leaves the mall out, because a shop may name itself by a second domain in its own data. */
function findItemId(link, pageUrl) {
  // A bare fragment such as "#product" resolves to the page itself, whichever product it labels.
  if (typeof link !== 'string' || link.startsWith('#')) return null;
  const url = parseHttpUrl(link, pageUrl);
  return url && locateItem(url).itemId;
}

function findItemIds(node, pageUrl) {
  const links = [node.url, node['@id'], toObjectList(node.offers)[0]?.url];
  return compact(links.map((link) => findItemId(link, pageUrl)));
}

function getHeadingText($) {
  const headings = [
    getMetaContent($, 'og:title'),
    $('title').first().text(),
    $('h1').slice(0, MAX_HEADING_COUNT).text(),
  ];
  return normalizeSearchText(headings.map(cleanName).join(' ')).replaceAll(' ', '');
}

function findByHeading(nodes, headingText) {
  if (headingText === '') return nodes.length === 1 ? nodes[0] : undefined;

  function measureCoverage(node) {
    const terms = splitSearchTerms(cleanName(node.name));
    return terms.filter((term) => headingText.includes(term)).length / terms.length;
  }
  const namedNodes = nodes.filter((node) => measureCoverage(node) >= MIN_HEADING_COVERAGE);
  return maxBy(namedNodes, measureCoverage);
}

/**
 * Returns the schema.org product that the page is about: the one that links to the page's item,
 * or else the one that links to no item and that the page's headings name. Position is no
 * evidence, since a sold-out page may mark up only its suggestions.
 */
export function findMainProduct($, pageUrl) {
  const pageItemId = findItemId(pageUrl.href);
  const nodes = findProductNodes($);
  if (!pageItemId) return findByHeading(nodes, getHeadingText($));

  const isPageItem = (node) =>
    [node.sku, node.productID, ...findItemIds(node, pageUrl)].includes(pageItemId);
  const unlinkedNodes = nodes.filter((node) => findItemIds(node, pageUrl).length === 0);
  return nodes.find(isPageItem) ?? findByHeading(unlinkedNodes, getHeadingText($));
}
