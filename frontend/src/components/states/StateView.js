import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { Illustration } from '../art/Illustration';
import { AppText } from '../base/AppText';
import { KeyButton } from '../controls/KeyButton';

/** An empty state or a failure, with its next step as `action`: `{ label, onPress }`. */
export function StateView({ illustration = 'empty', title, message, action, children }) {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <AppText role="heading" aria-level={2} variant="title" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText color="muted" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {action && <KeyButton {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  text: { maxWidth: '100%', textAlign: 'center' },
  action: { minWidth: 160, marginTop: spacing.md },
}));
