import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../base/AppText';
import { Band } from './Band';

export function TabHeader({ title, subtitle, actions }) {
  const styles = useStyles();

  return (
    <Band style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" aria-level={1} variant="display" color="onBand">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="bodySmall" color="onBandMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
    </Band>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', paddingTop: 14, paddingBottom: spacing.lg },
  titles: { flex: 1, gap: 2, paddingLeft: spacing.xs },
}));
