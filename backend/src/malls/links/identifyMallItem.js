import { extractItemId } from './idExtractors.js';
import { describeIndependentShop } from './independentShops.js';
import { MAJOR_MALLS } from './majorMalls.js';
import { OTHER_MALLS } from './otherMalls.js';
import { unwrapLink } from './unwrapLink.js';
import { getQueryParameter, parseHttpUrl } from './urls.js';

const MALLS_BY_DOMAIN = new Map(
  [...MAJOR_MALLS, ...OTHER_MALLS].flatMap((mall) => mall.domains.map((domain) => [domain, mall])),
);
const TRACKING_PARAMETER = /^(utm_\w+|nt_\w+|NaPm|fbclid|gclid|srsltid)$/i;

/** Returns the mall that serves `url`. The `id` of an independent shop is its host name. */
export function findMall(url) {
  const labels = url.hostname.split('.');
  const domains = labels.map((_, index) => labels.slice(index).join('.'));
  const knownDomain = domains.find((domain) => MALLS_BY_DOMAIN.has(domain));
  return MALLS_BY_DOMAIN.get(knownDomain) ?? describeIndependentShop(url);
}

/** Returns the mall that serves `url`, and the id and key of the item that it shows, or nulls. */
export function locateItem(url) {
  const mall = findMall(url);
  const rawId = extractItemId(url, mall.extractors);
  const itemId = rawId && (mall.normalizeId?.(rawId) ?? rawId);
  return { mall, itemId, itemKey: itemId && `${mall.id}:${itemId}` };
}

function removeTracking(url) {
  const query = url.search
    .slice(1)
    .split('&')
    .filter((pair) => !TRACKING_PARAMETER.test(pair.split('=')[0]))
    .join('&');
  return `${url.origin}${url.pathname}${query && `?${query}`}`;
}

function buildItemUrl(mall, itemId, url) {
  const itemUrl = new URL(mall.buildUrl(itemId, url));
  for (const name of mall.optionParameters ?? []) {
    const value = getQueryParameter(url, name);
    if (value) itemUrl.searchParams.set(name, value);
  }
  return itemUrl.href;
}

/**
 * Identifies the mall and the item that `link` points to, or returns null for an invalid link.
 *
 * `itemKey` is the same for every URL form and every option of an item, and null for event,
 * search and home pages and for short links. `canonicalUrl` is for identity and observation only:
 * outbound links keep their posted parameters, since the price may depend on them.
 */
export function identifyMallItem(link) {
  const url = parseHttpUrl(unwrapLink(link));
  if (!url) return null;

  const { mall, itemId, itemKey } = locateItem(url);
  return {
    mallName: mall.name,
    itemKey,
    canonicalUrl: itemId && mall.buildUrl ? buildItemUrl(mall, itemId, url) : removeTracking(url),
  };
}
