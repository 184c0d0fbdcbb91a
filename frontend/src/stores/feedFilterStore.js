import { create } from 'zustand';

const DEFAULT_FILTERS = {
  category: null,
  malls: [],
  isPopular: false,
  hideEnded: false,
  goodOnly: false,
};

export const useFeedFilterStore = create(() => DEFAULT_FILTERS);

export function setFeedFilters(changes) {
  useFeedFilterStore.setState(changes);
}

export function resetFeedFilters() {
  useFeedFilterStore.setState(DEFAULT_FILTERS);
}
