import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';

const EDGE_HEIGHT = 4;

const VARIANT_COLORS = {
  primary: { face: 'primary', edge: 'primaryEdge', content: 'onPrimary' },
  secondary: { face: 'brandTint', edge: 'brandEdge', content: 'brand' },
  neutral: { face: 'strip', edge: 'border', content: 'text' },
  destructive: { face: 'destructive', edge: 'destructiveEdge', content: 'onPrimary' },
  disabled: { face: 'mutedTint', edge: 'border', content: 'muted' },
};

/**
 * The main button: a key whose face sinks onto its darker lower edge when pressed. With
 * `isCompact`, the spinner replaces the label, so that a key beside a field keeps its width.
 */
export function KeyButton({
  label,
  icon,
  variant = 'primary',
  isLoading,
  isCompact,
  disabled,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { face, edge, content } = VARIANT_COLORS[disabled ? 'disabled' : variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.key, style]}
      {...pressableProps}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.edge, { backgroundColor: colors[edge] }]} />
          <View
            style={[styles.face, { backgroundColor: colors[face] }, pressed && styles.pressed]}
          />
          <View collapsable={false} style={[styles.content, pressed && styles.pressed]}>
            {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
            {icon && !isLoading && <Icon name={icon} color={content} />}
            {!(isCompact && isLoading) && (
              <AppText variant="button" color={content} align="center" style={styles.label}>
                {label}
              </AppText>
            )}
          </View>
        </>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  key: { justifyContent: 'center', paddingBottom: EDGE_HEIGHT },
  edge: { ...StyleSheet.absoluteFill, top: EDGE_HEIGHT, borderRadius: radii.md },
  // Not `flexGrow`: unlike CSS, React Native's Yoga would grow the key to its parent's height.
  face: { ...StyleSheet.absoluteFill, bottom: EDGE_HEIGHT, borderRadius: radii.md },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: 66,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  pressed: { transform: [{ translateY: EDGE_HEIGHT - 1 }] },
  label: { flexShrink: 1 },
}));
