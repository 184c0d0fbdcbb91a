import { accountStrings, signInStrings } from '../../constants/strings/account';
import { useIsSignedIn } from '../../hooks/useSession';
import { openSignIn } from '../../services/signInPrompt';
import { ScrollContent } from '../layout/ScrollContent';
import { StateView } from '../states/StateView';

/** Renders `children` for a signed-in user. A guest gets a prompt, which takes `StateView` props. */
export function SignInGate({ children, ...promptProps }) {
  if (useIsSignedIn()) return children;

  return (
    <ScrollContent>
      <StateView
        illustration="account"
        title={accountStrings.guestTitle}
        action={{ label: signInStrings.promptAction, onPress: openSignIn }}
        {...promptProps}
      />
    </ScrollContent>
  );
}
