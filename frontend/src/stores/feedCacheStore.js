import { createPersistedStore } from './createPersistedStore';

/** The newest deals, kept for a cold start without a connection. */
export const useFeedCacheStore = createPersistedStore('feedCache', { deals: [] });
