import { passwordResetSchema } from '@salgak/common/accounts';
import { passwordStrings } from '../../constants/strings/account';
import { useMutationForm } from '../../hooks/useMutationForm';
import { showToast } from '../../stores/toastStore';
import { KeyButton } from '../controls/KeyButton';
import { OneTimeCodeCard } from './OneTimeCodeCard';
import { OneTimeCodeField } from './OneTimeCodeField';
import { PasswordField } from './PasswordField';

/** Sends `{ email, code, password }` to `mutation`. */
export function NewPasswordForm({ codeRequest, mutation, onSaved }) {
  const { form, submit } = useMutationForm({
    schema: passwordResetSchema,
    defaultValues: { email: codeRequest.delivery.email, code: '', password: '' },
    mutation,
    errorField: 'password',
    onSuccess() {
      showToast(passwordStrings.saved);
      onSaved?.();
    },
  });

  return (
    <OneTimeCodeCard codeRequest={codeRequest}>
      <OneTimeCodeField form={form} onComplete={() => form.setFocus('password')} />
      <PasswordField
        control={form.control}
        label={passwordStrings.newPassword}
        hint={passwordStrings.hint}
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
      <KeyButton label={passwordStrings.save} isLoading={mutation.isPending} onPress={submit} />
    </OneTimeCodeCard>
  );
}
