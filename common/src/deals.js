export const CATEGORIES = ['digital', 'food', 'fashion', 'home', 'beauty', 'travel', 'game', 'etc'];

export const FEED_PAGE_SIZE = 30;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_SELECTED_MALLS = 50;

/** `GET /deals/new-count` stops counting here. */
export const MAX_NEW_DEAL_COUNT = 100;
