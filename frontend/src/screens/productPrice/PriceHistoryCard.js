import { PRICE_RANGES } from '@salgak/common/prices';
import { useState } from 'react';
import { AppText } from '../../components/base/AppText';
import { ChartLegend } from '../../components/chart/ChartLegend';
import { PriceChart } from '../../components/chart/PriceChart';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Card } from '../../components/layout/Card';
import { priceStrings } from '../../constants/strings/prices';
import { createThemedStyles } from '../../hooks/useTheme';
import { formatDay } from '../../utils/formatDay';

const RANGE_OPTIONS = PRICE_RANGES.map((value) => ({ value, label: priceStrings.ranges[value] }));

export function PriceHistoryCard({ product }) {
  const styles = useStyles();
  const [range, setRange] = useState('1y');

  const observedSince = product.observedSince && (
    <AppText variant="caption" color="muted" align="center" style={styles.observedSince}>
      {priceStrings.observedSince(formatDay(product.observedSince))}
    </AppText>
  );

  return (
    <Card footer={observedSince}>
      <SegmentedControl
        isOnCard
        label={priceStrings.rangeLabel}
        options={RANGE_OPTIONS}
        value={range}
        onChange={setRange}
        style={styles.ranges}
      />
      <PriceChart isInteractive product={product} range={range} height={220} />
      <ChartLegend />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  ranges: { marginBottom: spacing.lg },
  observedSince: { flex: 1 },
}));
