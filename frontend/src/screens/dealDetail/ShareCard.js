import { formatKoreanTime } from '@salgak/common/koreanTime';
import { View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Card } from '../../components/layout/Card';
import { VerdictCard } from '../../components/prices/VerdictCard';
import { commonStrings } from '../../constants/strings/common';
import { dealDetailStrings } from '../../constants/strings/dealDetail';
import { timeStrings } from '../../constants/strings/time';
import { createThemedStyles } from '../../hooks/useTheme';
import { DealHeadline } from './DealHeadline';

/** The view that is shared as an image. It carries a date, since an image outlives its price. */
export function ShareCard({ ref, deal, verdict }) {
  const styles = useStyles();
  const postedDate = formatKoreanTime(deal.postedAt, timeStrings.fullDatePattern);

  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      <Card contentStyle={styles.card}>
        <DealHeadline deal={deal} pictureSize={64} />
        {verdict && <VerdictCard verdict={verdict} />}
      </Card>
      <View style={styles.signature}>
        <AppText variant="title" color="onBand">
          {commonStrings.appName}
        </AppText>
        <AppText variant="caption" color="onBandMuted">
          {dealDetailStrings.priceAsOf(postedDate)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  frame: { gap: 10, padding: spacing.md, borderRadius: radii.xl, backgroundColor: colors.band },
  card: { gap: spacing.md, padding: spacing.md },
  signature: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
}));
