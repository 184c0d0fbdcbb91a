import { createThemedStyles } from '../../hooks/useTheme';
import { Icon } from '../base/Icon';
import { Touchable } from './Touchable';

/** `isBoxed` gives the bordered square that sits beside a `KeyButton`. */
export function IconButton({
  icon,
  label,
  color = 'text',
  size = 24,
  isBoxed,
  style,
  ...touchableProps
}) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      pressedScale={0.88}
      style={[styles.button, isBoxed && styles.boxed, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  boxed: {
    width: 52,
    height: 52,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.strip,
  },
}));
