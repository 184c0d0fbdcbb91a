import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from './useTheme';

/** The style of scrolling content: a readable width, padded past the tab bar or the home bar. */
export function useContentStyle() {
  const { spacing, sizes } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useContext(BottomTabBarHeightContext) ?? insets.bottom;

  return {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentWidth,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: bottomInset + spacing.lg,
  };
}
