import { Children } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../base/AppText';
import { Card } from './Card';

/** A card of rows with dividers. `note` (text) and `action` (an element) follow the title. */
export function Section({ title, note, action, children, ...cardProps }) {
  const styles = useStyles();

  return (
    <Card contentStyle={styles.content} {...cardProps}>
      {title ? (
        <View style={styles.header}>
          <AppText role="heading" aria-level={2} variant="title" style={styles.title}>
            {title}
          </AppText>
          {note ? (
            <AppText variant="caption" color="muted">
              {note}
            </AppText>
          ) : null}
          {action}
        </View>
      ) : null}
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={(Boolean(title) || index > 0) && styles.divider}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  content: { paddingVertical: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 48 },
  title: { flex: 1 },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
