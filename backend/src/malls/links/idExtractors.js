import { getQueryParameter } from './urls.js';

const ITEM_ID_PATTERN = /^[\w-]{1,64}$/;

/** Creates an extractor that returns the first group of `pathPattern`. */
export const matchPath = (pathPattern) => (url) => url.pathname.match(pathPattern)?.[1];

/** Creates an extractor of the query parameter `name`, for paths that match `pathPattern`. */
export const matchQuery =
  (name, pathPattern = /^/) =>
  (url) =>
    pathPattern.test(url.pathname) ? getQueryParameter(url, name) : null;

/** Returns the first well-formed item id that one of `extractors` finds in `url`, or null. */
export function extractItemId(url, extractors) {
  const ids = extractors.map((extract) => extract(url));
  return ids.find((id) => id && ITEM_ID_PATTERN.test(id)) ?? null;
}
