import { useBottomInset } from './useBottomInset';
import { useTheme } from './useTheme';

/** The style of scrolling content: a readable width, padded past the tab bar or the home bar. */
export function useContentStyle() {
  const { spacing, sizes } = useTheme();
  const bottomInset = useBottomInset();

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
