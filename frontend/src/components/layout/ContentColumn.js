import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';

/** Centers content that does not scroll at a readable width, with the page's side margins. */
export function ContentColumn({ style, ...viewProps }) {
  const styles = useStyles();
  return <View style={[styles.column, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentWidth,
    paddingHorizontal: spacing.lg,
  },
}));
