import { formatNumber } from '@salgak/common/money';
import { View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Badge } from '../../components/base/Badge';
import { calculatorStrings } from '../../constants/strings/calculator';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatUnitPrice } from '../../utils/formatPrice';

/** Shows one item of `compareRows`. */
export function RowResult({ result }) {
  const styles = useStyles();

  return (
    <View aria-live="polite" style={styles.line}>
      {result ? (
        <AppText variant="price" color={result.isCheapest ? 'good' : 'text'}>
          {formatUnitPrice(result)}
        </AppText>
      ) : (
        <AppText variant="bodySmall" color="muted">
          {calculatorStrings.incomplete}
        </AppText>
      )}
      {result?.isCheapest && <Badge tone="good" label={calculatorStrings.cheapest} />}
      {result?.premiumPercent > 0 && (
        <AppText variant="bodySmall" color="muted">
          {calculatorStrings.premium(formatNumber(result.premiumPercent))}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  line: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: 30,
  },
}));
