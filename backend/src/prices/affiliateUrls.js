import { identifyMallItem } from '../malls/links/identifyMallItem.js';
import { unwrapLink } from '../malls/links/unwrapLink.js';

export const URL_PLACEHOLDER = '{url}';

/**
 * Returns `link` with its own parameters, inside its mall's affiliate template if there is one.
 * The mall is that of the link's host, whatever a title says. Returns null for an invalid link.
 */
export function buildOutboundUrl({ AFFILIATE_URL_TEMPLATES: templates }, link) {
  const url = unwrapLink(link);
  if (!url) return null;
  const { mallName } = identifyMallItem(url);
  if (!Object.hasOwn(templates, mallName)) return url;
  return templates[mallName].replaceAll(URL_PLACEHOLDER, encodeURIComponent(url));
}

/** A short link's target replaces it only when that is an item page, and not a sign-in page. */
export function buildDealOutboundUrl(config, { shopUrl, resolvedShopUrl }) {
  return buildOutboundUrl(
    config,
    identifyMallItem(resolvedShopUrl)?.itemKey ? resolvedShopUrl : shopUrl,
  );
}
