import { MAX_HOSTNAME_LENGTH } from '../text.js';
import { FetchError } from './fetchError.js';

const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

function parseRequestUrl(address, baseUrl) {
  const url = URL.parse(address, baseUrl);
  const isHttp = url?.protocol === 'http:' || url?.protocol === 'https:';
  if (!isHttp || url.username || url.password || url.hostname.length > MAX_HOSTNAME_LENGTH) {
    throw new FetchError('invalid_url', 'expected an http(s) URL without credentials');
  }
  return url;
}

export function getRedirectLocation({ status, headers }) {
  if (!REDIRECT_STATUSES.includes(status) || !headers.location) return undefined;
  // Header values arrive as Latin-1, and some servers put raw UTF-8 in this one.
  return Buffer.from(headers.location, 'latin1').toString();
}

/**
 * Calls `requestHop(url)` for `address`, and again for each `{ location }` that it resolves with,
 * until it resolves with `{ result }`.
 */
export async function followRedirects(address, requestHop) {
  let url = parseRequestUrl(address);
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    const { location, result } = await requestHop(url);
    if (location === undefined) return result;
    url = parseRequestUrl(location, url);
  }
  throw new FetchError(
    'too_many_redirects',
    `${url.host} exceeded ${MAX_REDIRECT_COUNT} redirects`,
  );
}
