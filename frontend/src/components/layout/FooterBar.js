import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { ContentColumn } from './ContentColumn';

/** Holds a screen's main action above the home bar. Pass it to `Screen` as `footer`. */
export function FooterBar({ children }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <ContentColumn style={styles.content}>{children}</ContentColumn>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, shadows }) => ({
  bar: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.card,
    boxShadow: shadows.footer,
  },
  content: { gap: spacing.sm, paddingTop: spacing.md },
}));
