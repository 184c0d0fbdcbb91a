import { memo } from 'react';
import { LineChart } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import {
  buildChartRows,
  buildDayLabels,
  calculatePriceDomain,
  describeChart,
  formatAxisPrice,
} from './chartModel';

const DASH_PATTERN = [4, 4];
/** Up to this many points, each one gets a dot, so that a line is not taken for daily data. */
const SPARSE_POINT_COUNT = 20;

function getDotAppearance(point, { points, rangeLow }) {
  const color = point.dealId ? 'accent' : 'brand';
  if (point.day === rangeLow.day) return { radius: 5.5, color };
  return point.dealId || points.length <= SPARSE_POINT_COUNT ? { radius: 3.5, color } : null;
}

function getChartAppearance({ colors, fonts }, allTimeLow) {
  return {
    series: [{ yKey: 'price', color: colors.brand, strokeWidth: 2, area: true }],
    areaFill: { fromOpacity: 0.16, toOpacity: 0.04 },
    referenceLines: [
      { y: allTimeLow.price, color: colors.accent, strokeWidth: 1, strokeDasharray: DASH_PATTERN },
    ],
    theme: {
      background: colors.card,
      plotBackground: colors.card,
      grid: colors.border,
      mutedText: colors.muted,
      typography: { fontFamily: fonts.regular, axisLabelSize: 11 },
    },
  };
}

/** Draws `history`, which has at least one point. `onPlotLayout` gets the area inside the axes. */
export const PriceLine = memo(function PriceLine({ history, width, height, onPlotLayout }) {
  const theme = useTheme();
  const rows = buildChartRows(history);
  const dayLabels = buildDayLabels(rows);

  function renderDot({ x, y, dataIndex }) {
    const dot = getDotAppearance(rows[dataIndex], history);
    if (!dot) return null;
    const { colors } = theme;
    return <Circle cx={x} cy={y} r={dot.radius} fill={colors[dot.color]} stroke={colors.card} />;
  }

  return (
    <LineChart
      {...getChartAppearance(theme, history.allTimeLow)}
      accessibilityLabel={describeChart(history)}
      width={width}
      height={height}
      data={rows}
      xKey="dayIndex"
      yDomain={calculatePriceDomain(history)}
      legend={false}
      connectNulls
      showHorizontalGridLines
      decimation={false}
      renderDot={renderDot}
      labelStrategy="skip"
      labelMinGap={24}
      formatXLabel={(dayIndex) => dayLabels[dayIndex]}
      formatYLabel={formatAxisPrice}
      onLayoutDebug={({ rects }) => onPlotLayout(rects.find((rect) => rect.kind === 'plot'))}
    />
  );
});
