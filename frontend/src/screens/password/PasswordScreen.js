import { NewPasswordForm } from '../../components/account/NewPasswordForm';
import { SignInGate } from '../../components/account/SignInGate';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { QueryView } from '../../components/states/QueryView';
import { StateView } from '../../components/states/StateView';
import { oneTimeCodeStrings, passwordStrings } from '../../constants/strings/account';
import { screenTitles } from '../../constants/strings/navigation';
import { useChangePassword, useProfile } from '../../hooks/useAccount';
import { useCodeRequest } from '../../hooks/useCodeRequest';

function PasswordSteps({ profile, onSaved }) {
  const codeRequest = useCodeRequest();
  const changePassword = useChangePassword();

  if (codeRequest.delivery) {
    return (
      <NewPasswordForm codeRequest={codeRequest} mutation={changePassword} onSaved={onSaved} />
    );
  }
  return (
    <StateView
      illustration="account"
      title={passwordStrings.title(profile.hasPassword)}
      message={passwordStrings.instructions(profile.email)}
      action={{
        label: oneTimeCodeStrings.request,
        isLoading: codeRequest.isPending,
        onPress: () => codeRequest.send(profile.email),
      }}
    />
  );
}

export function PasswordScreen({ navigation }) {
  const query = useProfile();
  const closeScreen = () => navigation.isFocused() && navigation.goBack();

  return (
    <Screen header={<StackHeader title={screenTitles.password} />}>
      <SignInGate>
        <ScrollContent>
          <QueryView query={query}>
            {(profile) => <PasswordSteps profile={profile} onSaved={closeScreen} />}
          </QueryView>
        </ScrollContent>
      </SignInGate>
    </Screen>
  );
}
