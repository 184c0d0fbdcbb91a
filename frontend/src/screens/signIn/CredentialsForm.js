import { emailSchema, passwordSignInSchema } from '@salgak/common/accounts';
import { useState } from 'react';
import { PasswordField } from '../../components/account/PasswordField';
import { AppText } from '../../components/base/AppText';
import { FormField } from '../../components/controls/FormField';
import { KeyButton } from '../../components/controls/KeyButton';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { TextButton } from '../../components/controls/TextButton';
import { Card } from '../../components/layout/Card';
import { oneTimeCodeStrings, signInStrings } from '../../constants/strings/account';
import { useSignIn } from '../../hooks/useAccount';
import { useMutationForm } from '../../hooks/useMutationForm';
import { createThemedStyles } from '../../hooks/useTheme';
import { toOptions } from '../../utils/toOptions';

const METHOD_OPTIONS = toOptions(signInStrings.methods);

/** Signs in by password, or calls `onRequestCode(email, step)` with 'code' or 'passwordReset'. */
export function CredentialsForm({ defaultEmail = '', onRequestCode, isRequestingCode }) {
  const styles = useStyles();
  const [method, setMethod] = useState('code');
  const usesPassword = method === 'password';
  const signIn = useSignIn('password');
  const { form, submit } = useMutationForm({
    schema: passwordSignInSchema,
    defaultValues: { email: defaultEmail, password: '' },
    mutation: signIn,
    errorField: 'password',
  });

  async function requestCode(step) {
    const isValid = await form.trigger('email', { shouldFocus: true });
    if (isValid) onRequestCode(emailSchema.parse(form.getValues('email')), step);
  }

  return (
    <Card contentStyle={styles.content}>
      <SegmentedControl
        isOnCard
        label={signInStrings.methodLabel}
        options={METHOD_OPTIONS}
        value={method}
        onChange={setMethod}
      />
      <FormField
        control={form.control}
        name="email"
        label={signInStrings.email}
        placeholder={signInStrings.emailPlaceholder}
        inputMode="email"
        autoComplete={usesPassword ? 'username' : 'email'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onChange={() => form.clearErrors('email')}
        onSubmitEditing={() => (usesPassword ? form.setFocus('password') : requestCode('code'))}
      />
      {usesPassword ? (
        <>
          <PasswordField
            control={form.control}
            label={signInStrings.password}
            autoComplete="current-password"
            onSubmitEditing={submit}
          />
          <KeyButton label={signInStrings.signIn} isLoading={signIn.isPending} onPress={submit} />
          <TextButton
            label={signInStrings.forgotPassword}
            disabled={isRequestingCode}
            onPress={() => requestCode('passwordReset')}
            style={styles.link}
          />
        </>
      ) : (
        <>
          <KeyButton
            label={oneTimeCodeStrings.request}
            isLoading={isRequestingCode}
            onPress={() => requestCode('code')}
          />
          <AppText variant="bodySmall" color="muted" align="center">
            {signInStrings.firstVisit}
          </AppText>
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.lg },
  link: { marginVertical: -spacing.md },
}));
