import { KeyboardAvoidingView, View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';

/** The frame of every screen. The body and `footer` stay above the keyboard. */
export function Screen({ header, footer, children }) {
  const styles = useStyles();

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
      {header}
      <View style={styles.body}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
}));
