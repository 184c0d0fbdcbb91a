import { getQueryParameter, parseHttpUrl } from './urls.js';

const MAX_WRAPPER_DEPTH = 5;

function extractPpomppuTarget(url) {
  const target = url.searchParams.get('target');
  if (target === null || parseHttpUrl(target)) return target;
  // The site does not escape the "+" of base64, which query parsing turns into a space.
  return Buffer.from(target.replaceAll(' ', '+'), 'base64').toString().replaceAll('&amp;', '&');
}

const fromParameter =
  (...names) =>
  (url) =>
    names.map((name) => getQueryParameter(url, name)).find(Boolean);

const TARGET_EXTRACTORS_BY_HOST = new Map([
  ['s.ppomppu.co.kr', extractPpomppuTarget],
  ['unsafelink.com', (url) => url.href.slice(`${url.origin}/`.length)],
  ['web.ruliweb.com', fromParameter('ol')],
  ['link.fmkorea.org', fromParameter('url')],
  ['click.linkprice.com', fromParameter('tu')],
  ['link.gmarket.co.kr', fromParameter('target-url', 'url')],
  ['link.auction.co.kr', fromParameter('target-url', 'url')],
]);

/**
 * Returns the http(s) URL inside any community and affiliate wrappers, with its own query
 * parameters kept, or null if `link` is not an http(s) URL. Makes no request, so a short link
 * (see `isShortLink`) and a wrapper without a valid target are returned as they are.
 */
export function unwrapLink(link) {
  let url = parseHttpUrl(link?.trim().replace(/^\/\//, 'https://'));
  for (let depth = 0; url && depth < MAX_WRAPPER_DEPTH; depth += 1) {
    const target = parseHttpUrl(TARGET_EXTRACTORS_BY_HOST.get(url.hostname)?.(url));
    if (!target) break;
    url = target;
  }
  return url?.href ?? null;
}
