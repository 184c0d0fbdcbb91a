import { useState } from 'react';
import { View } from 'react-native';
import { priceStrings } from '../../constants/strings/prices';
import { usePriceHistory } from '../../hooks/usePrices';
import { createThemedStyles } from '../../hooks/useTheme';
import { QueryView } from '../states/QueryView';
import { Skeleton, SkeletonBlock } from '../states/Skeleton';
import { StateView } from '../states/StateView';
import { ChartScrubber } from './ChartScrubber';
import { PriceLine } from './PriceLine';

/** Loads and draws the price history of `product` over `range`. */
export function PriceChart({ product, range, height, isInteractive }) {
  const styles = useStyles();
  const query = usePriceHistory(product, range);
  const [width, setWidth] = useState(0);
  const [plot, setPlot] = useState(null);

  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={height} radius="md" />
    </Skeleton>
  );

  function renderHistory(history) {
    if (history.points.length === 0) {
      return <StateView illustration="chart" title={priceStrings.emptyRange} />;
    }
    if (width === 0) return skeleton;

    const line = (
      <PriceLine history={history} width={width} height={height} onPlotLayout={setPlot} />
    );
    if (!isInteractive) return line;
    // The key discards a selection that belongs to another range.
    return (
      <ChartScrubber key={history.range} history={history} plot={plot}>
        {line}
      </ChartScrubber>
    );
  }

  return (
    <View
      testID="price-chart"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.frame}
    >
      <QueryView query={query} skeleton={skeleton}>
        {renderHistory}
      </QueryView>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  // The chart brings its own side padding.
  frame: { marginHorizontal: -spacing.sm },
}));
