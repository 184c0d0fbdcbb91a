import { identifyMallItem } from '../../malls/links/identifyMallItem.js';
import { isShortLink } from '../../malls/links/isShortLink.js';
import { unwrapLink } from '../../malls/links/unwrapLink.js';
import { parseHttpUrl } from '../../malls/links/urls.js';
import { splitSelection } from './text.js';

const PLACEHOLDER_PATH = /no_?(image|img|face)|\/(emoticons?|icons?)\/|\/$/i;
const IMAGE_PATH = /\.(avif|gif|jpe?g|png|webp)(\?|$)/i;

/** Returns an image URL that the app can load later, or undefined if `source` is not one. */
export function parseImageUrl(source, baseUrl) {
  const url = parseHttpUrl(source, baseUrl);
  if (!url || PLACEHOLDER_PATH.test(url.pathname) || url.searchParams.has('expires')) {
    return undefined;
  }
  // Phones refuse cleartext images. A URL with its own port has no https equivalent.
  if (url.port === '') url.protocol = 'https:';
  return url.href;
}

/** Returns the unwrapped target of the first link in `selection`. */
export function getLinkTarget(selection) {
  return unwrapLink(selection.attr('href')) ?? undefined;
}

function isShopLink(url) {
  if (!url || IMAGE_PATH.test(url)) return false;
  const { mallName, itemKey } = identifyMallItem(url);
  return Boolean(mallName || itemKey) || isShortLink(url);
}

/** Returns the first link in a post body that leads to a shop rather than to a review or image. */
export function findShopLink(body) {
  return splitSelection(body.find('a[href]')).map(getLinkTarget).find(isShopLink);
}
