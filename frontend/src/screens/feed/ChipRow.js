import { ScrollView } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';

/** A row of chips that scrolls sideways, to the edges of the screen. */
export function ChipRow({ children }) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { alignItems: 'center', gap: 6, paddingHorizontal: spacing.lg },
}));
