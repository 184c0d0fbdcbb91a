import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from './Touchable';

const CONTENT_COLORS = { raised: 'muted', outlined: 'text', tag: 'brand', mutedTag: 'muted' };

/**
 * A pill inside a full-size touch target. Variants: `raised` on the page, `outlined` on a card,
 * and the smaller `tag` and `mutedTag`. With a checkbox or radio `role`, `isSelected` is announced.
 */
export function Chip({
  label,
  icon,
  trailingIcon,
  variant = 'raised',
  role = 'button',
  isSelected = false,
  ...touchableProps
}) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : CONTENT_COLORS[variant];

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.pill, styles[variant], isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes, shadows }) => ({
  target: { justifyContent: 'center', maxWidth: '100%', minHeight: sizes.touchTarget },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: 34,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
  },
  raised: { backgroundColor: colors.card, boxShadow: shadows.chip },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.strip },
  tag: { minHeight: 28, paddingHorizontal: 10, backgroundColor: colors.brandTint },
  mutedTag: { minHeight: 28, paddingHorizontal: 10, backgroundColor: colors.mutedTint },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
