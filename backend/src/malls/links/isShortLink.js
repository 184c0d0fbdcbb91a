import { parseHttpUrl } from './urls.js';

const SHORT_LINK_HOSTS = new Set([
  '11st.kr',
  'a.aliexpress.com',
  'al.wconcept.co.kr',
  'amzn.asia',
  'amzn.to',
  'bit.ly',
  'clink.kakao.com',
  'coupa.ng',
  'iherb.co',
  'kko.to',
  'mss.kr',
  'naver.me',
  'oy.run',
  'ozip.me',
  's.click.aliexpress.com',
  's.lotteon.com',
  'tinyurl.com',
  'vo.la',
]);

// Matched against host and path, because these hosts also serve other pages.
const SHORT_LINK_PATTERNS = [
  /^link\.coupang\.com\/a\//,
  /^link\.(gmarket|auction)\.co\.kr\/(?!gate\b)\w/,
  /^mkt\.shopping\.naver\.com\/link\//,
  /^(www\.)?dealbada\.com\/bbs\/link\.php/,
  /^(www\.)?dajooda\.com\/s\//,
  /^toss\.im\/_m\//,
  /^[\w-]+\.onelink\.me\//,
];

/** Tells whether `link` is opaque: its target is known only after following its redirects. */
export function isShortLink(link) {
  const url = parseHttpUrl(link);
  if (!url || url.pathname === '/') return false;
  return (
    SHORT_LINK_HOSTS.has(url.hostname) ||
    SHORT_LINK_PATTERNS.some((pattern) => pattern.test(url.hostname + url.pathname))
  );
}
