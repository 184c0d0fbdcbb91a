import { useNavigation } from '@react-navigation/native';
import { formatDealPrice } from '@salgak/common/dealText';
import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { View } from 'react-native';
import { dealStrings } from '../../constants/strings/deals';
import { wishStrings } from '../../constants/strings/wishes';
import { createThemedStyles } from '../../hooks/useTheme';
import { useRemoveWish } from '../../hooks/useWishes';
import { playHapticTick } from '../../services/haptics';
import { Picture } from '../art/Picture';
import { AppText } from '../base/AppText';
import { Badge } from '../base/Badge';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';

const DETAIL_SCREENS = { deal: 'DealDetail', product: 'ProductPrice' };

function describePriceChange({ priceChange, savedPrice }) {
  if (priceChange < 0) return wishStrings.priceDecrease(-priceChange);
  if (priceChange > 0) return wishStrings.priceIncrease(priceChange);
  if (priceChange === 0) return wishStrings.unchanged;
  return savedPrice ? wishStrings.savedPrice(savedPrice) : null;
}

function CurrentPrice({ wish: { status, currentPrice } }) {
  if (status !== 'active') return <Badge label={wishStrings.statuses[status]} />;
  if (currentPrice === null)
    return <AppText variant="label">{dealStrings.seePostForPrice}</AppText>;
  return <AppText variant="price">{formatDealPrice({ price: currentPrice })}</AppText>;
}

function WishSummary({ wish }) {
  const styles = useStyles();
  const priceChange = describePriceChange(wish);
  const nameColor = wish.status === 'active' ? 'text' : 'muted';

  return (
    <>
      <Picture item={wish} size={64} />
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

function RemoveButton({ kind, id, canRestore }) {
  const { mutate: removeWish, isPending } = useRemoveWish({ kind, id }, { canRestore });

  function handlePress() {
    playHapticTick();
    removeWish();
  }

  return (
    <IconButton
      icon={isPending ? 'heart-outline' : 'heart'}
      size={22}
      color="accent"
      label={wishStrings.remove}
      disabled={isPending}
      onPress={handlePress}
    />
  );
}

// Compared by value: removing a row shifts the later ones, which makes them new objects.
export const WishRow = memo(function WishRow({ wish }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const id = wish.dealId ?? wish.productId;
  const isDeleted = wish.status === 'deleted';

  return (
    <View testID="wish-row" style={styles.row}>
      {isDeleted ? (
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
      <RemoveButton kind={wish.kind} id={id} canRestore={!isDeleted} />
    </View>
  );
}, isEqual);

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
