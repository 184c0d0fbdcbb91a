import { View } from 'react-native';
import { oneTimeCodeStrings } from '../../constants/strings/account';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { createThemedStyles } from '../../hooks/useTheme';
import { showToast } from '../../stores/toastStore';
import { AppText } from '../base/AppText';
import { TextButton } from '../controls/TextButton';
import { Card } from '../layout/Card';

function ResendButton({ codeRequest: { delivery, send, isPending } }) {
  const remainingSeconds = useSecondsUntil(delivery.resendAt);
  const onSuccess = () => showToast(oneTimeCodeStrings.resent);

  if (remainingSeconds > 0) {
    return (
      <AppText variant="label" color="muted">
        {oneTimeCodeStrings.resendIn(remainingSeconds)}
      </AppText>
    );
  }
  return (
    <TextButton
      label={oneTimeCodeStrings.resend}
      disabled={isPending}
      onPress={() => send(delivery.email, { onSuccess })}
    />
  );
}

/** Frames a form that takes the code of `codeRequest`, the result of `useCodeRequest`. */
export function OneTimeCodeCard({ codeRequest, children }) {
  const styles = useStyles();

  return (
    <Card contentStyle={styles.content}>
      <View style={styles.heading}>
        <AppText role="heading" aria-level={2} variant="title">
          {oneTimeCodeStrings.title}
        </AppText>
        <AppText variant="bodyStrong" color="brand">
          {codeRequest.delivery.email}
        </AppText>
        <AppText variant="bodySmall" color="muted">
          {oneTimeCodeStrings.instructions}
        </AppText>
      </View>
      {children}
      <View style={styles.resendRow}>
        <AppText variant="bodySmall" color="muted">
          {oneTimeCodeStrings.notReceived}
        </AppText>
        <ResendButton codeRequest={codeRequest} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  content: { gap: spacing.lg, paddingBottom: spacing.sm },
  heading: { gap: spacing.xs, paddingTop: spacing.xs },
  resendRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    alignContent: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
  },
}));
