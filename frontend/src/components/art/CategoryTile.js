import Svg, { Ellipse, G } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { CATEGORY_DRAWINGS } from './categoryDrawings';

export function CategoryTile({ category, size }) {
  const { categoryPalettes, colors } = useTheme();
  const palette = categoryPalettes[category];
  const Drawing = CATEGORY_DRAWINGS[category];

  return (
    <Svg testID={`category-tile-${category}`} width={size} height={size} viewBox="0 0 96 96">
      <Ellipse cx={48} cy={77} rx={26} ry={3.5} fill={palette.deep} opacity={0.18} />
      <G fill="none" strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
        <Drawing {...palette} white={colors.onPrimary} />
      </G>
    </Svg>
  );
}
