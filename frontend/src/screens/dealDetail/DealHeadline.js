import { formatDealPrice, formatShipping } from '@salgak/common/dealText';
import { View } from 'react-native';
import { Picture } from '../../components/art/Picture';
import { AppText } from '../../components/base/AppText';
import { Badge } from '../../components/base/Badge';
import { EndedBadge, LowBadge } from '../../components/deals/DealBadges';
import { describeDeal } from '../../components/deals/describeDeal';
import { dealStrings } from '../../constants/strings/deals';
import { createThemedStyles } from '../../hooks/useTheme';
import { joinWithDots } from '../../utils/joinText';

/** The picture, name and price of a deal, as the detail screen and the shared image show them. */
export function DealHeadline({ deal, age, pictureSize = 88 }) {
  const styles = useStyles();
  const { price, hasAmount, details } = describeDeal(deal);
  const isEnded = deal.status === 'ended';
  const isShippingUnknown = deal.price > 0 && formatShipping(deal) === null;
  const note = joinWithDots([details, isShippingUnknown && dealStrings.unknownShipping]);
  const hasExactPrice = formatDealPrice(deal) !== null;

  return (
    <View style={styles.headline}>
      <Picture item={deal} size={pictureSize} />
      <View style={styles.texts}>
        <View style={styles.topLine}>
          <AppText variant="captionStrong" color="muted" style={styles.mall}>
            {joinWithDots([deal.mallName, age])}
          </AppText>
          {deal.isUsed && <Badge label={dealStrings.used} />}
          {isEnded ? <EndedBadge /> : <LowBadge kind={deal.lowBadge} />}
        </View>
        <AppText role="heading" aria-level={2} variant="subtitle">
          {deal.name}
        </AppText>
        <AppText
          variant={hasExactPrice ? 'priceLarge' : 'title'}
          color={isEnded || !hasAmount ? 'muted' : 'text'}
          style={isEnded && hasAmount && styles.endedPrice}
        >
          {price}
        </AppText>
        {note ? (
          <AppText variant="caption" color="muted">
            {note}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  headline: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 1 },
  topLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  mall: { flexGrow: 1 },
  endedPrice: { textDecorationLine: 'line-through' },
}));
