import { LRUCache } from 'lru-cache';

const MAX_ENTRY_COUNT = 500;

/**
 * Wraps an async function so that calls with an equal argument share one result for `ttlMs`.
 * Concurrent calls share one load. A `ttlMs` of 0 disables the cache.
 */
export function cacheResults(load, ttlMs) {
  if (ttlMs === 0) return load;
  const cache = new LRUCache({
    max: MAX_ENTRY_COUNT,
    ttl: ttlMs,
    ignoreFetchAbort: true,
    fetchMethod: (key, staleValue, { context: argument }) => load(argument),
  });
  return (argument = {}) => cache.fetch(JSON.stringify(argument), { context: argument });
}
