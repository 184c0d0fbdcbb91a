import { View } from 'react-native';
import { commonStrings } from '../../constants/strings/common';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../base/AppText';
import { KeyButton } from '../controls/KeyButton';
import { Sheet } from './Sheet';

/** Asks before an action. `onConfirm` does not close the sheet, so that it can show `isLoading`. */
export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  onConfirm,
  isDestructive,
  isLoading,
}) {
  const styles = useStyles();

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      {message ? <AppText color="muted">{message}</AppText> : null}
      <View style={styles.buttons}>
        <KeyButton
          label={commonStrings.cancel}
          variant="neutral"
          onPress={onClose}
          style={styles.button}
        />
        <KeyButton
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
          style={styles.button}
        />
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  button: { flex: 1 },
}));
