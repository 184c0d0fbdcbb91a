import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../base/AppText';
import { Touchable } from './Touchable';

// Segments share one line, and their round corners would clip a label that wraps.
const MAX_LABEL_SCALE = 1.4;

/** `options` is a list of `{ value, label }`. `isOnCard` tints the track to stand out from a card. */
export function SegmentedControl({ label, options, value, onChange, isOnCard, style }) {
  const styles = useStyles();

  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, isOnCard && styles.onCard, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="label"
                color={isSelected ? 'onPrimary' : 'muted'}
                align="center"
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.card },
  onCard: { backgroundColor: colors.page },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: { flexGrow: 1, justifyContent: 'center', overflow: 'hidden', borderRadius: radii.pill },
  selected: { backgroundColor: colors.primary },
}));
