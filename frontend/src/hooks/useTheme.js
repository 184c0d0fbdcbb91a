import { memoize } from 'es-toolkit';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { themes } from '../constants/theme';

export const ThemeContext = createContext(themes.light);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook for the style sheet that `buildStyles(theme)` describes, built once per theme. */
export function createThemedStyles(buildStyles) {
  const getStyleSheet = memoize((theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyleSheet(useTheme());
  };
}
