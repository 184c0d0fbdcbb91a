import { useNavigation } from '@react-navigation/native';
import { formatWon } from '@salgak/common/money';
import { memo } from 'react';
import { View } from 'react-native';
import { Picture } from '../../components/art/Picture';
import { AppText } from '../../components/base/AppText';
import { LowBadge } from '../../components/deals/DealBadges';
import { Card } from '../../components/layout/Card';
import { dealStrings } from '../../constants/strings/deals';
import { dropStrings } from '../../constants/strings/drops';
import { useFontScale } from '../../hooks/useFontScale';
import { createThemedStyles } from '../../hooks/useTheme';
import { joinWithCommas } from '../../utils/joinText';

const MIN_TEXT_WIDTH = 90;

// A drop of 10,000 won can be under 1%, which must not read as 0%.
const formatPercent = (percent) => `${percent < 1 ? percent : Math.round(percent)}%`;

export const DropCard = memo(function DropCard({ drop }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const fontScale = useFontScale();
  const { product } = drop;
  const oldPrice = formatWon(drop.oldPrice);
  const newPrice = formatWon(drop.newPrice);
  const percent = formatPercent(drop.percent);

  return (
    <Card
      testID="drop-card"
      aria-label={joinWithCommas([
        product.name,
        dropStrings.describeDrop({ oldPrice, newPrice, percent }),
        dealStrings.lowBadges[drop.lowBadge],
        drop.mallName,
      ])}
      onPress={() => navigation.navigate('ProductPrice', { id: product.id })}
      contentStyle={styles.content}
    >
      <Picture item={product} size={68} />
      <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {product.name}
        </AppText>
        <AppText variant="caption" color="muted">
          <AppText variant="caption" color="muted" style={styles.oldPrice}>
            {oldPrice}
          </AppText>
          {` · ${drop.mallName}`}
        </AppText>
        <View style={styles.priceLine}>
          <AppText variant="price">{newPrice}</AppText>
          <LowBadge kind={drop.lowBadge} />
        </View>
      </View>
      <AppText variant="price" color="low">{`↓${percent}`}</AppText>
    </Card>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.lg,
  },
  texts: { flexGrow: 1, gap: 1 },
  oldPrice: { textDecorationLine: 'line-through' },
  priceLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
}));
