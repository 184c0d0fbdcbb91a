import { formatWon } from '@salgak/common/money';
import { View } from 'react-native';
import { Picture } from '../../components/art/Picture';
import { AppText } from '../../components/base/AppText';
import { Card } from '../../components/layout/Card';
import { priceStrings } from '../../constants/strings/prices';
import { useFontScale } from '../../hooks/useFontScale';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatDay } from '../../utils/formatDay';
import { formatUnitPrice } from '../../utils/formatPrice';
import { joinWithDots } from '../../utils/joinText';

const MIN_TILE_WIDTH = 136;

function PriceTile({ testID, label, price, placeholder, note, isLow }) {
  const styles = useStyles();
  const flexBasis = MIN_TILE_WIDTH * useFontScale();

  return (
    <View accessible testID={testID} style={[styles.tile, isLow && styles.lowTile, { flexBasis }]}>
      <AppText variant="caption" color={isLow ? 'low' : 'muted'}>
        {label}
      </AppText>
      <AppText variant="price" color={isLow ? 'low' : 'text'}>
        {price === null ? placeholder : formatWon(price)}
      </AppText>
      <AppText variant="caption" color={isLow ? 'low' : 'muted'}>
        {note}
      </AppText>
    </View>
  );
}

function describeCurrentLowest({ currentLowest, currentLowestMallName, unitPrice, lastPrice }) {
  if (currentLowest !== null) {
    return joinWithDots([currentLowestMallName, formatUnitPrice(unitPrice)]);
  }
  return lastPrice && priceStrings.lastPrice(formatDay(lastPrice.day), formatWon(lastPrice.price));
}

export function ProductSummary({ product }) {
  const styles = useStyles();

  return (
    <Card contentStyle={styles.content}>
      <View style={styles.nameLine}>
        <Picture item={product} size={48} />
        <AppText role="heading" aria-level={2} variant="subtitle" style={styles.name}>
          {product.name}
        </AppText>
      </View>
      <View style={styles.tiles}>
        <PriceTile
          testID="current-lowest"
          label={priceStrings.currentLowest}
          price={product.currentLowest}
          placeholder={priceStrings.noCurrentPrice}
          note={describeCurrentLowest(product)}
        />
        <PriceTile
          isLow
          testID="all-time-low"
          label={priceStrings.allTimeLow}
          price={product.lowestEver}
          placeholder={priceStrings.noRecord}
          note={product.lowestEverAt && formatDay(product.lowestEverAt)}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  content: { gap: spacing.md },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.strip,
  },
  lowTile: { backgroundColor: colors.lowTint },
}));
