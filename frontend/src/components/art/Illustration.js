import { useWindowDimensions } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { STATE_DRAWINGS } from './stateDrawings';

const MAX_HEIGHT = 140;
const MAX_WINDOW_SHARE = 0.17;
const ASPECT_RATIO = 160 / 128;

/** The picture of an empty or failed state. `name` is a key of `STATE_DRAWINGS`. */
export function Illustration({ name }) {
  const { colors } = useTheme();
  const height = Math.min(MAX_HEIGHT, useWindowDimensions().height * MAX_WINDOW_SHARE);
  const Drawing = STATE_DRAWINGS[name];

  return (
    <Svg aria-hidden width={height * ASPECT_RATIO} height={height} viewBox="0 0 160 128">
      <Path
        d="M22 70C18 36 46 8 82 8s60 22 58 56-24 56-60 56-55-20-58-50z"
        fill={colors.brand}
        opacity={0.12}
      />
      <Circle cx={146} cy={98} r={4} fill={colors.brand} opacity={0.3} />
      <G
        fill="none"
        stroke={colors.brand}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M19 22v10M14 27h10" stroke={colors.accent} strokeWidth={3} />
        <Drawing paper={colors.card} tint={colors.brandTint} accent={colors.accent} />
      </G>
    </Svg>
  );
}
