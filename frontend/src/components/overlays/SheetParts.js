import { BottomSheetBackdrop } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';

// The library's default parts announce themselves in English, and as sliders. These are
// decorative, and screen readers use the sheet's close button.

export function SheetBackdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    />
  );
}

export function SheetBackground({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  background: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
}));
