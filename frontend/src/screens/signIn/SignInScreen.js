import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { NewPasswordForm } from '../../components/account/NewPasswordForm';
import { BrandHeading } from '../../components/art/BrandHeading';
import { TextButton } from '../../components/controls/TextButton';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { signInStrings } from '../../constants/strings/account';
import { screenTitles } from '../../constants/strings/navigation';
import { useSignIn } from '../../hooks/useAccount';
import { useCodeRequest } from '../../hooks/useCodeRequest';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useIsSignedIn } from '../../hooks/useSession';
import { finishSignInPrompt } from '../../services/signInPrompt';
import { CodeSignInForm } from './CodeSignInForm';
import { CredentialsForm } from './CredentialsForm';

function PasswordResetForm({ codeRequest }) {
  return <NewPasswordForm codeRequest={codeRequest} mutation={useSignIn('passwordReset')} />;
}

const CODE_FORMS = { code: CodeSignInForm, passwordReset: PasswordResetForm };

export function SignInScreen({ navigation }) {
  const isSignedIn = useIsSignedIn();
  const isFocused = useIsFocused();
  const codeRequest = useCodeRequest();
  const [step, setStep] = useState('credentials');
  const CodeForm = CODE_FORMS[step];

  const showCredentials = () => setStep('credentials');
  const requestCode = (email, nextStep) =>
    codeRequest.send(email, { onSuccess: () => setStep(nextStep) });

  useHardwareBack(isFocused && Boolean(CodeForm), showCredentials);
  useEffect(() => finishSignInPrompt, []);
  useEffect(() => {
    if (isSignedIn && isFocused) navigation.goBack();
  }, [isSignedIn, isFocused, navigation]);

  return (
    <Screen header={<StackHeader isModal title={screenTitles.signIn} />}>
      {CodeForm ? (
        <ScrollContent>
          <CodeForm codeRequest={codeRequest} />
          <TextButton label={signInStrings.changeEmail} color="muted" onPress={showCredentials} />
        </ScrollContent>
      ) : (
        <ScrollContent>
          <BrandHeading title={signInStrings.headline} subtitle={signInStrings.tagline} />
          <CredentialsForm
            defaultEmail={codeRequest.delivery?.email}
            onRequestCode={requestCode}
            isRequestingCode={codeRequest.isPending}
          />
          <TextButton
            label={signInStrings.storedData}
            trailingIcon="chevron-forward"
            color="muted"
            onPress={() => navigation.navigate('About')}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
