import { minBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { projectPoints } from './chartModel';
import { ChartTooltip } from './ChartTooltip';

// A sideways drag belongs to the chart until the finger lifts. A vertical one scrolls the screen.
const ACTIVE_OFFSET_X = [-5, 5];
const FAIL_OFFSET_Y = [-10, 10];

function Crosshair({ point: { x, y }, plot }) {
  const { colors } = useTheme();

  return (
    <View style={styles.overlay}>
      <Svg width="100%" height="100%">
        <Line
          x1={x}
          x2={x}
          y1={plot.y}
          y2={plot.y + plot.height}
          stroke={colors.muted}
          strokeDasharray="4 4"
        />
        <Circle cx={x} cy={y} r={5} fill={colors.card} stroke={colors.text} strokeWidth={2} />
      </Svg>
    </View>
  );
}

/**
 * Marks the point of `history` nearest to a touch on the chart in `children`. The library's own
 * scrubbing lays the chart out again on every move, and reads `locationX`, which iOS measures
 * from the touched SVG group instead of the chart.
 */
export function ChartScrubber({ history, plot, children }) {
  const points = useMemo(() => (plot ? projectPoints(history, plot) : []), [history, plot]);
  const [selectedDay, setSelectedDay] = useState(null);
  const selectedPoint = points.find((point) => point.day === selectedDay);

  function selectNearestPoint({ x }) {
    setSelectedDay(minBy(points, (point) => Math.abs(point.x - x))?.day);
  }

  const pan = Gesture.Pan()
    .withTestId('chart-pan')
    .runOnJS(true)
    .activeOffsetX(ACTIVE_OFFSET_X)
    .failOffsetY(FAIL_OFFSET_Y)
    .onBegin(selectNearestPoint)
    .onUpdate(selectNearestPoint);

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {children}
        {selectedPoint && (
          <>
            <Crosshair point={selectedPoint} plot={plot} />
            <ChartTooltip
              point={selectedPoint}
              position={(selectedPoint.x - plot.x) / plot.width}
            />
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
