import { clamp } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../constants/theme';

/** Returns the factor by which the system enlarges body text, for a width that must grow with it. */
export function useFontScale() {
  return clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
}
