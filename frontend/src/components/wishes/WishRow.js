import { useNavigation } from '@react-navigation/native';
import { formatDealPrice } from '@salgak/common/dealText';
import { memo } from 'react';
import { View } from 'react-native';
import { dealStrings } from '../../constants/strings/deals';
import { wishStrings } from '../../constants/strings/wishes';
import { createThemedStyles } from '../../hooks/useTheme';
import { Picture } from '../art/Picture';
import { AppText } from '../base/AppText';
import { Badge } from '../base/Badge';
import { Touchable } from '../controls/Touchable';
import { WishToggle } from './WishButton';

const DETAIL_SCREENS = { deal: 'DealDetail', product: 'ProductPrice' };

function describePriceChange({ priceChange, savedPrice }) {
  if (priceChange < 0) return wishStrings.cheaper(-priceChange);
  if (priceChange > 0) return wishStrings.dearer(priceChange);
  if (priceChange === 0) return wishStrings.unchanged;
  return savedPrice ? wishStrings.savedPrice(savedPrice) : null;
}

function CurrentPrice({ wish: { status, currentPrice } }) {
  if (status !== 'active') return <Badge label={wishStrings.statuses[status]} />;
  if (currentPrice === null) return <AppText variant="label">{dealStrings.unknownPrice}</AppText>;
  return <AppText variant="price">{formatDealPrice({ price: currentPrice })}</AppText>;
}

function WishSummary({ wish }) {
  const styles = useStyles();
  const priceChange = describePriceChange(wish);
  const nameColor = wish.status === 'active' ? 'text' : 'muted';

  return (
    <>
      <Picture uri={wish.imageUrl} category={wish.category} name={wish.name} size={64} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={nameColor} numberOfLines={2}>
          {wish.name}
        </AppText>
        <View style={styles.priceLine}>
          <CurrentPrice wish={wish} />
          <AppText variant="caption" color="muted">
            {wish.kind === 'product' && wish.currentPrice ? wishStrings.lowest : wish.mallName}
          </AppText>
        </View>
        {priceChange ? (
          <AppText variant="caption" color={wish.priceChange < 0 ? 'low' : 'muted'}>
            {priceChange}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

export const WishRow = memo(function WishRow({ wish }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const id = wish.dealId ?? wish.productId;

  return (
    <View testID="wish-row" style={styles.row}>
      {wish.status === 'deleted' ? (
        <View style={styles.summary}>
          <WishSummary wish={wish} />
        </View>
      ) : (
        <Touchable
          pressedScale={0.985}
          onPress={() => navigation.navigate(DETAIL_SCREENS[wish.kind], { id })}
          style={styles.summary}
        >
          <WishSummary wish={wish} />
        </Touchable>
      )}
      <WishToggle isSaved kind={wish.kind} id={id} size={22} />
    </View>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 1 },
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 6,
    minHeight: 26,
  },
}));
