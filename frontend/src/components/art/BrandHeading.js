import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../base/AppText';
import { BrandMark } from './BrandMark';

export function BrandHeading({ title, subtitle }) {
  const styles = useStyles();

  return (
    <View style={styles.heading}>
      <BrandMark size={52} />
      <View style={styles.texts}>
        <AppText role="heading" aria-level={2} variant="title">
          {title}
        </AppText>
        <AppText variant="bodySmall" color="muted">
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
}));
