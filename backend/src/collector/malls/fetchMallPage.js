import { memoize } from 'es-toolkit';
import { parseMallPage } from '../../malls/pages/parseMallPage.js';

/** A host with a longer crawl delay is retried later, so that waiting does not hold a job slot. */
export const HOST_LEASE_TIMEOUT_MS = 3000;

/** Fetches and parses a page into its `status`, final `url`, `items` and `listingUrls`. */
export async function fetchMallPage({ fetcher }, address) {
  // The fetcher must learn of a block in order to back off, and the page should be parsed once.
  const parsePage = memoize(parseMallPage);
  const page = await fetcher.fetchPage(address, {
    leaseTimeoutMs: HOST_LEASE_TIMEOUT_MS,
    isBlockPage: (response) => parsePage(response).outcome === 'blocked',
  });

  const { items = [], listingUrls = [] } = page.status === 200 ? parsePage(page) : {};
  return { status: page.status, url: page.url, items, listingUrls };
}
