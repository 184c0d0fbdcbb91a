import { identifyMallItem } from '../../malls/links/identifyMallItem.js';
import { isShortLink } from '../../malls/links/isShortLink.js';
import { unwrapLink } from '../../malls/links/unwrapLink.js';
import { isInDomain, parseHttpUrl } from '../../malls/links/urls.js';
import { splitSelection } from './text.js';

const PLACEHOLDER_PATH = /no_?(image|img|face)|\/(emoticons?|icons?)\/|\/$/i;
const COMMUNITY_DOMAINS = [
  'ppomppu.co.kr',
  'ruliweb.com',
  'clien.net',
  'quasarzone.com',
  'arca.live',
  'eomisae.co.kr',
  'dealbada.com',
  'fmkorea.com',
  'coolenjoy.net',
];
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

/** Unwraps `link`. Returns undefined if it is invalid or only credits another community's post. */
export function parseShopUrl(link) {
  const url = unwrapLink(link);
  if (!url) return undefined;
  const isCommunityUrl = COMMUNITY_DOMAINS.some((domain) => isInDomain(new URL(url), domain));
  return isCommunityUrl && !isShortLink(url) ? undefined : url;
}

export function getLinkTarget(selection) {
  return parseShopUrl(selection.attr('href'));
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
