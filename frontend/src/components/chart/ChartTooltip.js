import { formatWon } from '@salgak/common/money';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatDay } from '../../utils/formatDay';
import { joinWithDots } from '../../utils/joinText';
import { AppText } from '../base/AppText';

/** `position` runs from 0 (left edge) to 1 (right edge). The spacers keep the pill inside both. */
export function ChartTooltip({ point, position }) {
  const styles = useStyles();

  return (
    <View aria-live="polite" style={styles.track}>
      <View style={{ flexGrow: position }} />
      <View style={styles.pill}>
        <AppText variant="captionStrong" color="onInverse">
          {joinWithDots([formatDay(point.day), `${point.mallName} ${formatWon(point.price)}`])}
        </AppText>
      </View>
      <View style={{ flexGrow: 1 - position }} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  track: {
    position: 'absolute',
    top: -spacing.sm,
    right: 0,
    left: 0,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  pill: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.inverse,
  },
}));
