import { MAX_HOSTNAME_LENGTH } from '../../core/text.js';

/** Parses `text` as an http(s) URL, relative to `baseUrl` if given. Returns null otherwise. */
export function parseHttpUrl(text, baseUrl) {
  if (typeof text !== 'string' || text.trim() === '') return null;
  const url = URL.parse(text, baseUrl);
  const isHttp = url?.protocol === 'https:' || url?.protocol === 'http:';
  return isHttp && url.hostname.length <= MAX_HOSTNAME_LENGTH ? url : null;
}

export function isInDomain(url, domain) {
  return url.hostname === domain || url.hostname.endsWith(`.${domain}`);
}

/** Looks a query parameter up case-insensitively: malls accept both `goodscode` and `goodsCode`. */
export function getQueryParameter(url, name) {
  const entry = [...url.searchParams].find(([key]) => key.toLowerCase() === name.toLowerCase());
  return entry?.[1].trim() || null;
}
