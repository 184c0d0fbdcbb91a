import { range } from 'es-toolkit';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { commonStrings } from '../../constants/strings/common';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { Card } from '../layout/Card';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Pulses its `children`, repeated `count` times, and announces them as one loading indicator. */
export function Skeleton({ count = 1, children }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      accessible
      testID="skeleton"
      role="progressbar"
      aria-label={commonStrings.loading}
      style={[styles.group, !isMotionReduced && PULSE_ANIMATION]}
    >
      {range(count).map((index) => (
        <View key={index} style={styles.group}>
          {children}
        </View>
      ))}
    </Animated.View>
  );
}

export function SkeletonBlock({ width = '100%', height = 14, radius = 'sm' }) {
  const { colors, radii } = useTheme();
  return (
    <View
      style={{ width, height, borderRadius: radii[radius], backgroundColor: colors.mutedTint }}
    />
  );
}

/** The shape of a card with a picture and three lines of text. */
export function SkeletonCard({ pictureSize = 84, hasFooter }) {
  const styles = useStyles();

  return (
    <Card
      contentStyle={styles.card}
      footer={hasFooter && <SkeletonBlock width="35%" height={17} />}
    >
      {pictureSize > 0 && <SkeletonBlock width={pictureSize} height={pictureSize} radius="md" />}
      <View style={styles.lines}>
        <SkeletonBlock width="25%" height={12} />
        <SkeletonBlock width="90%" height={16} />
        <SkeletonBlock width="50%" height={20} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  group: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: 10 },
}));
