import { View } from 'react-native';
import { priceStrings } from '../../constants/strings/prices';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../base/AppText';

function LegendItem({ label, children }) {
  const styles = useStyles();

  return (
    <View style={styles.item}>
      {children}
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
    </View>
  );
}

export function ChartLegend() {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.legend}>
      <LegendItem label={priceStrings.legend.line}>
        <View style={styles.line} />
      </LegendItem>
      <LegendItem label={priceStrings.legend.deal}>
        <View style={styles.dot} />
      </LegendItem>
      <LegendItem label={priceStrings.legend.low}>
        <View style={styles.dash} />
        <View style={styles.dash} />
      </LegendItem>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.md },
  item: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  line: { width: 12, height: 2, backgroundColor: colors.brand },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.accent },
  dash: { width: 5, height: 1.5, backgroundColor: colors.accent },
}));
