import { normalizeSearchText } from '@salgak/common/search';
import { uniqBy, without } from 'es-toolkit';
import { createPersistedStore } from './createPersistedStore';

const MAX_RECENT_SEARCHES = 10;

export const useRecentSearchStore = createPersistedStore('recentSearches', { queries: [] });

export function addRecentSearch(query) {
  useRecentSearchStore.setState(({ queries }) => ({
    queries: uniqBy([query, ...queries], normalizeSearchText).slice(0, MAX_RECENT_SEARCHES),
  }));
}

export function removeRecentSearch(query) {
  useRecentSearchStore.setState(({ queries }) => ({ queries: without(queries, query) }));
}

export function clearRecentSearches() {
  useRecentSearchStore.setState({ queries: [] });
}
