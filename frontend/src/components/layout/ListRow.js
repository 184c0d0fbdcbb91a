import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from '../controls/Touchable';

/**
 * A row of a `Section`. `icon` is an Ionicon name; `leading`, `badge` (after the title) and
 * `trailing` are elements. With `onPress` the row is a button and shows a chevron.
 */
export function ListRow({
  icon,
  leading,
  title,
  titleColor,
  badge,
  subtitle,
  trailing,
  onPress,
  ...viewProps
}) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  const pressProps = onPress && { onPress, pressedScale: 0.985 };

  return (
    <Container style={styles.row} {...pressProps} {...viewProps}>
      {icon && (
        <View style={styles.iconTile}>
          <Icon name={icon} size={18} color="brand" />
        </View>
      )}
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" color={titleColor} style={styles.title}>
            {title}
          </AppText>
          {badge}
        </View>
        {subtitle ? (
          <AppText variant="bodySmall" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {onPress && <Icon name="chevron-forward" size={16} color="muted" style={styles.chevron} />}
    </Container>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 6,
  },
  iconTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    borderRadius: 12,
    backgroundColor: colors.brandTint,
  },
  texts: { flex: 1, gap: 1, paddingVertical: spacing.xs },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  chevron: { marginLeft: -spacing.xs },
}));
