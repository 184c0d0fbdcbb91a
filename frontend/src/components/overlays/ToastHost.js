import { useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../hooks/useTheme';
import { hideToast, useToastStore } from '../../stores/toastStore';
import { AppText } from '../base/AppText';
import { TextButton } from '../controls/TextButton';

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 5000;
/** Clears both the tab bar and a screen's footer bar. */
const BOTTOM_OFFSET = 128;

function Toast({ toast }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  function runAction() {
    hideToast();
    toast.action.onPress();
  }

  return (
    <Animated.View
      role="alert"
      entering={FadeInDown.duration(180)}
      style={[
        styles.toast,
        !toast.action && styles.passive,
        { marginBottom: insets.bottom + BOTTOM_OFFSET },
      ]}
    >
      <AppText variant="label" color="onInverse" style={styles.message}>
        {toast.message}
      </AppText>
      {toast.action && (
        <TextButton
          label={toast.action.label}
          trailingIcon="chevron-forward"
          color="onInverse"
          onPress={runAction}
        />
      )}
    </Animated.View>
  );
}

/** Displays the toast of `showToast` above all screens and sheets, and above the keyboard. */
export function ToastHost() {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.host}>
      {toast && <Toast toast={toast} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, shadows }) => ({
  host: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    maxWidth: '100%',
    paddingHorizontal: 20,
    borderRadius: radii.lg,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: spacing.md },
}));
