import { buffer } from 'node:stream/consumers';
import { millisecondsInSecond } from 'date-fns/constants';
import { FetchError } from './fetchError.js';
import { isChallengePage } from './isChallengePage.js';
import { loadHtml } from './loadHtml.js';

const RATE_LIMIT_STATUSES = [429, 430];
// Challenge pages are a few kilobytes. The limit avoids parsing every ordinary page twice.
const MAX_CHALLENGE_PAGE_BYTES = 50_000;

/** Parses a Retry-After header, in seconds or as a date. Returns undefined if there is none. */
export function parseRetryAfterMs(header, now) {
  if (header === undefined) return undefined;
  const isSeconds = /^\d+$/.test(header);
  const delayMs = isSeconds ? Number(header) * millisecondsInSecond : Date.parse(header) - now;
  return delayMs > 0 ? delayMs : 0;
}

function isChallenge({ headers, body, charset }) {
  if (headers['cf-mitigated'] === 'challenge') return true;
  return body.length <= MAX_CHALLENGE_PAGE_BYTES && isChallengePage(loadHtml(body, charset));
}

function createResponseError(code, { url, status, headers }, { now, isRefusal }) {
  const requestedDelayMs = parseRetryAfterMs(headers['retry-after'], now);
  const retryAfterMs = isRefusal ? (requestedDelayMs ?? 0) : requestedDelayMs;
  const detail = `${new URL(url).host} answered status=${status}`;
  return new FetchError(code, detail, { status, retryAfterMs });
}

/** Throws if the status of `response` reports a block or a server error. */
export function assertUsableStatus(response, now) {
  const { status } = response;
  const isRefusal = RATE_LIMIT_STATUSES.includes(status);
  if (isRefusal || status === 403) {
    throw createResponseError('blocked', response, { now, isRefusal });
  }
  if (status >= 500) throw createResponseError('server_error', response, { now });
}

/** Buffers a transport response into a page. Throws if it is a block or a server error. */
export async function bufferPage(response, { now, isBlockPage }) {
  const page = { ...response, body: await buffer(response.body) };
  if (isChallenge(page) || isBlockPage?.(page)) {
    throw createResponseError('blocked', page, { now, isRefusal: true });
  }
  assertUsableStatus(page, now);
  return page;
}
