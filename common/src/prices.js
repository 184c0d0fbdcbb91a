export const PRICE_RANGES = ['1m', '3m', '1y', 'all'];

/** `GET /products?q=` also takes text that a mall's app shared, which is longer than a search. */
export const MAX_SHARED_TEXT_LENGTH = 2000;

/** A product with fewer price points gets no verdict. */
export const MIN_VERDICT_POINT_COUNT = 5;
