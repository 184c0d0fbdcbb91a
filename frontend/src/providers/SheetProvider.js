import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useSheetStore } from '../stores/sheetStore';

/**
 * Draws sheets above `children`, which it hides from screen readers meanwhile. A sheet's
 * `aria-modal` cannot: Android ignores it, and iOS hides only the siblings of its view.
 */
export function SheetProvider({ children }) {
  const hasOpenSheet = useSheetStore((state) => state.openCount > 0);

  return (
    <BottomSheetModalProvider>
      <View
        collapsable={false}
        accessibilityElementsHidden={hasOpenSheet}
        importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
        style={styles.content}
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
