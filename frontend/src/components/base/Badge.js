import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';

/** `tone` is a theme color that has a tint: brand, muted, low, good, fair, wait or error. */
export function Badge({ label, tone = 'muted' }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      <AppText variant="microStrong" color={tone} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radii.pill },
}));
