import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../hooks/useTheme';
import { ContentColumn } from './ContentColumn';

/** The brand-colored area behind the status bar and a header. */
export function Band({ style, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.band, { paddingTop: insets.top }]}>
      <ContentColumn style={style}>{children}</ContentColumn>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  band: {
    zIndex: 1,
    borderBottomLeftRadius: radii.xl,
    borderBottomRightRadius: radii.xl,
    backgroundColor: colors.band,
    boxShadow: shadows.band,
  },
}));
