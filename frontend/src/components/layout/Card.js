import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { Touchable } from '../controls/Touchable';

/** `footer` fills the tinted strip. `style` applies to the card, `contentStyle` to its padded body. */
export function Card({ footer, onPress, style, contentStyle, children, ...viewProps }) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  const pressProps = onPress && { onPress, pressedScale: 0.98 };

  return (
    <Container style={[styles.card, style]} {...pressProps} {...viewProps}>
      <View style={[styles.content, contentStyle]}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Container>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, shadows }) => ({
  card: { borderRadius: radii.lg, backgroundColor: colors.card, boxShadow: shadows.card },
  content: { padding: spacing.lg },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
    backgroundColor: colors.strip,
  },
}));
