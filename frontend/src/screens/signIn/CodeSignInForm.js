import { codeSignInSchema } from '@salgak/common/accounts';
import { OneTimeCodeCard } from '../../components/account/OneTimeCodeCard';
import { OneTimeCodeField } from '../../components/account/OneTimeCodeField';
import { KeyButton } from '../../components/controls/KeyButton';
import { signInStrings } from '../../constants/strings/account';
import { useSignIn } from '../../hooks/useAccount';
import { useMutationForm } from '../../hooks/useMutationForm';

export function CodeSignInForm({ codeRequest }) {
  const signIn = useSignIn('code');
  const { form, submit } = useMutationForm({
    schema: codeSignInSchema,
    defaultValues: { email: codeRequest.delivery.email, code: '' },
    mutation: signIn,
    errorField: 'code',
  });

  return (
    <OneTimeCodeCard codeRequest={codeRequest}>
      <OneTimeCodeField form={form} onComplete={submit} />
      <KeyButton label={signInStrings.signIn} isLoading={signIn.isPending} onPress={submit} />
    </OneTimeCodeCard>
  );
}
