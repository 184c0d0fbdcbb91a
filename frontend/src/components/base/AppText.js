import { StyleSheet, Text } from 'react-native';
import { MAX_FONT_SCALE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** Large variants grow less than body text, or a price would wrap between its digits. */
const MAX_SCALED_FONT_SIZE = 35;

/** `variant` is a key of the theme's `typography`, and `color` a key of its `colors`. */
export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const { typography, colors } = useTheme();
  const maxScale = Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / typography[variant].fontSize);

  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={maxScale}
      style={[styles.text, typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { wordBreak: 'keep-all' },
});
