import { formatNumber } from '@salgak/common/money';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { dealStrings } from '../../constants/strings/deals';
import { useAge } from '../../hooks/useAge';
import { createThemedStyles } from '../../hooks/useTheme';
import { Picture } from '../art/Picture';
import { AppText } from '../base/AppText';
import { Badge } from '../base/Badge';
import { Icon } from '../base/Icon';
import { Card } from '../layout/Card';
import { EndedBadge, LowBadge, VerdictBadge } from './DealBadges';
import { describeDeal } from './describeDeal';

const NARROW_SCREEN_WIDTH = 360;

function MallAndBadges({ deal, isEnded }) {
  const styles = useStyles();

  return (
    <View style={styles.topLine}>
      <AppText variant="captionStrong" color="muted" numberOfLines={1} style={styles.mall}>
        {deal.mallName ?? dealStrings.categories[deal.category]}
      </AppText>
      {deal.isUsed && <Badge label={dealStrings.used} />}
      {!isEnded && <LowBadge kind={deal.lowBadge} />}
      {isEnded ? <EndedBadge /> : <VerdictBadge level={deal.verdictLevel} />}
    </View>
  );
}

function DealPrice({ texts, isEnded }) {
  const styles = useStyles();
  const { price, hasAmount, details } = texts;

  return (
    <View style={styles.priceLine}>
      <AppText
        variant={hasAmount ? 'price' : 'bodyStrong'}
        color={isEnded || !hasAmount ? 'muted' : 'text'}
        style={isEnded && hasAmount && styles.endedPrice}
      >
        {price}
      </AppText>
      {details ? (
        <AppText variant="caption" color="muted" style={styles.details}>
          {details}
        </AppText>
      ) : null}
    </View>
  );
}

function Count({ icon, value }) {
  const styles = useStyles();

  return (
    <View style={styles.count}>
      <Icon name={icon} size={14} color="muted" />
      <AppText variant="caption" color="muted">
        {formatNumber(value)}
      </AppText>
    </View>
  );
}

export const DealCard = memo(function DealCard({ deal, onPress }) {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const texts = describeDeal(deal, useAge(deal.postedAt));
  const isEnded = deal.status === 'ended';

  return (
    <Card
      testID="deal-card"
      aria-label={texts.accessibilityLabel}
      onPress={() => onPress(deal)}
      contentStyle={styles.content}
      footer={
        <>
          <AppText variant="caption" color="muted" style={styles.origin}>
            {texts.origin}
          </AppText>
          <Count icon="thumbs-up-outline" value={deal.upvotes} />
          <Count icon="chatbubble-outline" value={deal.sourceComments} />
        </>
      }
    >
      <View style={isEnded && styles.endedPicture}>
        <Picture item={deal} size={isNarrow ? 68 : 84} />
      </View>
      <View style={styles.summary}>
        <MallAndBadges deal={deal} isEnded={isEnded} />
        <AppText variant="bodyStrong" color={isEnded ? 'muted' : 'text'} numberOfLines={2}>
          {deal.name}
        </AppText>
        <DealPrice texts={texts} isEnded={isEnded} />
        {deal.tags.length > 0 && (
          <AppText variant="caption" color={isEnded ? 'muted' : 'brand'} numberOfLines={1}>
            {deal.tags.map(dealStrings.tag).join(' ')}
          </AppText>
        )}
      </View>
    </Card>
  );
});

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  summary: { flex: 1, justifyContent: 'center', gap: 1 },
  topLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  mall: { flexGrow: 1, flexBasis: 40 },
  priceLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  details: { flexShrink: 1 },
  endedPrice: { textDecorationLine: 'line-through' },
  endedPicture: { opacity: 0.5 },
  origin: { flex: 1 },
  count: { flexDirection: 'row', alignItems: 'center', gap: 3 },
}));
