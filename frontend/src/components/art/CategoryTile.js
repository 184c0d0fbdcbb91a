import Svg, { Ellipse, G, Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { selectTile } from './tiles';

/** Every drawing fits a 96 by 96 view box, stands on y = 76 and takes its colors as props. */
export function CategoryTile({ item, size }) {
  const { tilePalettes, colors, isDark } = useTheme();
  const { Drawing, hue } = selectTile(item);
  const palette = tilePalettes[hue];

  return (
    <Svg testID="category-tile" width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} fill={isDark ? palette.shade : palette.tint} />
      <Ellipse cx={48} cy={77} rx={26} ry={3.5} fill={palette.deep} opacity={0.18} />
      <G fill="none" strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
        <Drawing {...palette} white={colors.onPrimary} />
      </G>
    </Svg>
  );
}
