import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from './Touchable';

export function TextButton({ label, trailingIcon, color = 'brand', style, ...touchableProps }) {
  const styles = useStyles();

  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
}));
