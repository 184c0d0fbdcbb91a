import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { TextButton } from '../controls/TextButton';

/** An inline notice. `tone` is as on `Badge`, and `action` is an optional `{ label, onPress }`. */
export function Banner({ tone = 'fair', icon, title, message, action, style }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      {icon && <Icon name={icon} color={tone} />}
      <View style={styles.texts}>
        <AppText variant="label" color={tone}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="caption" color={tone}>
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <TextButton color={tone} {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
  texts: { flex: 1, paddingVertical: 10 },
}));
