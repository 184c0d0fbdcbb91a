import { useNavigation } from '@react-navigation/native';
import { formatWon } from '@salgak/common/money';
import { MIN_VERDICT_POINT_COUNT } from '@salgak/common/prices';
import { Pressable } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Icon } from '../../components/base/Icon';
import { PriceChart } from '../../components/chart/PriceChart';
import { Touchable } from '../../components/controls/Touchable';
import { Card } from '../../components/layout/Card';
import { priceStrings } from '../../constants/strings/prices';
import { createThemedStyles } from '../../hooks/useTheme';

export function PriceTrendCard({ product }) {
  const styles = useStyles();
  const navigation = useNavigation();
  // In a short history the low is often this deal's own price, which would read as a badge.
  const hasEnoughHistory = product.pointCount >= MIN_VERDICT_POINT_COUNT;
  const openProduct = () => navigation.navigate('ProductPrice', { id: product.id });

  return (
    <Card contentStyle={styles.content}>
      <Touchable
        aria-label={priceStrings.openProduct}
        pressedScale={0.985}
        onPress={openProduct}
        style={styles.header}
      >
        <AppText variant="title" style={styles.title}>
          {priceStrings.yearTrend}
        </AppText>
        {hasEnoughHistory && (
          <AppText variant="captionStrong" color="low" align="right" style={styles.allTimeLow}>
            {`${priceStrings.allTimeLow} ${formatWon(product.lowestEver)}`}
          </AppText>
        )}
        <Icon name="chevron-forward" size={16} />
      </Touchable>
      {/* Not an accessibility element, so that a screen reader reaches the chart's own summary. */}
      <Pressable accessible={false} tabIndex={-1} onPress={openProduct}>
        <PriceChart product={product} range="1y" height={160} />
      </Pressable>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  content: { paddingTop: 6, paddingBottom: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  allTimeLow: { flexShrink: 1 },
}));
