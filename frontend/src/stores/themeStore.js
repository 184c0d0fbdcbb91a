import { createPersistedStore } from './createPersistedStore';

export const useThemeStore = createPersistedStore('theme', { preference: 'system' });

/** @param {'system' | 'light' | 'dark'} preference */
export function setThemePreference(preference) {
  useThemeStore.setState({ preference });
}
