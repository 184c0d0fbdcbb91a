import { StyleSheet, Text } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

const MAX_FONT_SCALE = 2;

/** `variant` is a key of the theme's `typography`, and `color` a key of its `colors`. */
export function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const { typography, colors } = useTheme();

  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { wordBreak: 'keep-all' },
});
