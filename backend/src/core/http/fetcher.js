import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { clamp } from 'es-toolkit';
import { FetchError } from './fetchError.js';
import { withHostBackoff } from './hostBackoff.js';
import { withHostLease } from './hostLease.js';
import { fetchConditionally } from './pageCache.js';
import { followRedirects, getRedirectLocation } from './redirects.js';
import { assertUsableStatus, bufferPage } from './responses.js';
import { CRAWLER_NAME, findRobotsPolicy } from './robots.js';

const MEBIBYTE = 2 ** 20;
const DEFAULT_OPTIONS = {
  timeoutMs: 20_000,
  maxBytes: 8 * MEBIBYTE,
  leaseTimeoutMs: millisecondsInMinute,
  minIntervalMs: 1000,
  maxIntervalMs: millisecondsInDay,
  hasPriority: false,
};
const STREAM_OPTIONS = { timeoutMs: 30 * millisecondsInMinute, maxBytes: 1024 * MEBIBYTE };

/**
 * Creates the client for all requests to other sites. Each request, and each redirect, obeys the
 * robots.txt, lease and back-off of its own host. Expected failures are thrown as `FetchError`.
 * `overrides` replaces values of `DEFAULT_OPTIONS` for every request.
 */
export function createFetcher(context, transport, overrides = {}) {
  const { config, clock } = context;
  const defaults = { ...DEFAULT_OPTIONS, ...overrides };
  const userAgent = `${CRAWLER_NAME}/1.0 (+${config.CRAWLER_CONTACT})`;
  const closeController = new AbortController();
  const { signal } = closeController;

  function sendPaced(url, { crawlDelayMs = 0, ...options }, consume) {
    const { hostname } = url;
    const { timeoutMs, maxBytes, hasPriority, leaseTimeoutMs } = options;
    const intervalMs = clamp(crawlDelayMs, options.minIntervalMs, options.maxIntervalMs);
    const headers = { ...options.headers, 'user-agent': userAgent };
    const sendRequest = () =>
      transport.send({ url, headers, timeoutMs, maxBytes }, async (response) => {
        const location = getRedirectLocation(response);
        return location ? { location } : { result: await consume(response) };
      });
    // A request that `close` interrupts is not a failure of its host.
    const sendUnlessClosed = () => sendRequest().finally(() => signal.throwIfAborted());
    const leaseOptions = { hostname, intervalMs, hasPriority, leaseTimeoutMs, signal };
    return withHostLease(context, leaseOptions, () =>
      withHostBackoff(context, hostname, sendUnlessClosed),
    );
  }

  function fetchRobots(robotsUrl, hasPriority) {
    const options = { ...defaults, hasPriority };
    const consume = (response) => bufferPage(response, { now: clock.now() });
    return followRedirects(robotsUrl, (url) => sendPaced(url, options, consume));
  }

  async function sendIfAllowed(url, options, consume) {
    const { isAllowed, crawlDelayMs } = await findRobotsPolicy(context, url, (robotsUrl) =>
      fetchRobots(robotsUrl, options.hasPriority),
    );
    if (!isAllowed) {
      throw new FetchError('disallowed', `robots.txt of ${url.host} forbids ${url.pathname}`);
    }
    return sendPaced(url, { ...options, crawlDelayMs }, consume);
  }

  /**
   * Resolves with `{ status, url, headers, charset, body: Buffer }`, also for a status such as 404.
   * `isConditional` keeps a copy of the page for revalidation, so it suits a fixed set of URLs.
   * `isBlockPage(page)` recognizes a block page that is specific to one site.
   */
  function fetchPage(address, { isConditional = false, isBlockPage, ...options } = {}) {
    const consume = (response) => bufferPage(response, { now: clock.now(), isBlockPage });
    const fetchWithHeaders = (headers) =>
      followRedirects(address, (url) =>
        sendIfAllowed(url, { ...defaults, ...options, headers }, consume),
      );
    return isConditional
      ? fetchConditionally(context, address, fetchWithHeaders)
      : fetchWithHeaders();
  }

  /**
   * Resolves with the result of `consume({ status, url, headers, charset, body })`, where `body`
   * yields Buffers to `for await`. The host stays leased until `consume` settles.
   */
  function fetchStream(address, consume, options = {}) {
    function consumeUnlessFailed(response) {
      assertUsableStatus(response, clock.now());
      return consume(response);
    }
    return followRedirects(address, (url) =>
      sendIfAllowed(url, { ...defaults, ...STREAM_OPTIONS, ...options }, consumeUnlessFailed),
    );
  }

  /**
   * Resolves with the first URL in the redirect chain for which `isShortLink` is false, without
   * requesting it, or with null if the chain ends on a short link.
   */
  function resolveShortLink(address, isShortLink) {
    function discardResponse(response) {
      assertUsableStatus(response, clock.now());
      return null;
    }
    return followRedirects(address, (url) =>
      isShortLink(url.href) ? sendIfAllowed(url, defaults, discardResponse) : { result: url.href },
    );
  }

  /** Closes the transport. Requests in progress and later ones reject with an AbortError. */
  function close() {
    closeController.abort();
    return transport.close();
  }

  return { fetchPage, fetchStream, resolveShortLink, close };
}
