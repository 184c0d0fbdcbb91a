import { memo, useMemo, useState } from 'react';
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
import { ChartTooltip } from './ChartTooltip';

const DASH_PATTERN = [4, 4];
/** Up to this many points, each one gets a dot, so that a line is not taken for daily data. */
const SPARSE_POINT_COUNT = 20;

function getDotAppearance(point, { points, rangeLow }) {
  const color = point.dealId ? 'accent' : 'brand';
  if (point.day === rangeLow.day) return { radius: 5.5, color };
  return point.dealId || points.length <= SPARSE_POINT_COUNT ? { radius: 3.5, color } : null;
}

function getChartAppearance({ colors, fonts }, allTimeLow) {
  const dashed = { strokeWidth: 1, strokeDasharray: DASH_PATTERN };
  return {
    series: [
      { yKey: 'price', color: colors.brand, strokeWidth: 2, area: true },
      // The chart ignores a touch on a day without a value, so this hidden series fills every day.
      { yKey: 'nearestPrice', strokeOpacity: 0, dot: false },
    ],
    areaFill: { fromOpacity: 0.16, toOpacity: 0.04 },
    referenceLines: [{ ...dashed, y: allTimeLow.price, color: colors.accent }],
    crosshair: { ...dashed, color: colors.muted },
    activeDot: { radius: 5, fill: colors.card, stroke: colors.text, strokeWidth: 2 },
    theme: {
      background: colors.card,
      plotBackground: colors.card,
      grid: colors.border,
      mutedText: colors.muted,
      typography: { fontFamily: fonts.regular, axisLabelSize: 11 },
    },
  };
}

/** Draws `history`, which has at least one point. An interactive chart follows a finger. */
export const PriceLine = memo(function PriceLine({ history, width, height, isInteractive }) {
  const theme = useTheme();
  const rows = useMemo(() => buildChartRows(history), [history]);
  const dayLabels = useMemo(() => buildDayLabels(rows), [rows]);
  const [touchedIndex, setTouchedIndex] = useState(null);
  const selectedRow = rows[rows[touchedIndex]?.nearestDayIndex];

  function renderDot({ x, y, dataIndex }) {
    const dot = getDotAppearance(rows[dataIndex], history);
    if (!dot) return null;
    const { colors } = theme;
    return <Circle cx={x} cy={y} r={dot.radius} fill={colors[dot.color]} stroke={colors.card} />;
  }

  return (
    <>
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
        selectedIndex={selectedRow?.dayIndex}
        interaction={{
          mode: isInteractive ? 'scrub' : 'none',
          onSelect: ({ index }) => setTouchedIndex(index),
          onDeselect: () => setTouchedIndex(null),
        }}
      />
      {selectedRow && (
        <ChartTooltip point={selectedRow} position={selectedRow.dayIndex / (rows.length - 1)} />
      )}
    </>
  );
});
