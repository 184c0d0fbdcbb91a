import { View } from 'react-native';
import { priceStrings } from '../../constants/strings/prices';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';

const ICONS = {
  good: 'checkmark-circle',
  fair: 'remove-circle',
  wait: 'time',
  muted: 'help-circle',
};

/** Shows `verdict`, or why there is none. `note` says what the verdict is about. */
export function VerdictCard({ verdict, noVerdictReason, note }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = verdict?.level ?? 'muted';

  return (
    <View
      accessible
      testID="verdict"
      style={[styles.card, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={ICONS[tone]} size={34} color={tone} />
      <View style={styles.texts}>
        <AppText variant="title" color={tone}>
          {verdict ? priceStrings.verdictTitles[verdict.level] : priceStrings.noVerdictTitle}
        </AppText>
        <AppText variant="bodySmall" color={tone}>
          {verdict?.line ?? noVerdictReason.message}
        </AppText>
        {note ? (
          <AppText variant="caption" color={tone}>
            {note}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
  },
  texts: { flex: 1, gap: 2 },
}));
