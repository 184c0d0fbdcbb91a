import { profileSchema } from '@salgak/common/accounts';
import { FormField } from '../../components/controls/FormField';
import { KeyButton } from '../../components/controls/KeyButton';
import { Sheet } from '../../components/overlays/Sheet';
import { accountStrings } from '../../constants/strings/account';
import { commonStrings } from '../../constants/strings/common';
import { useUpdateProfile } from '../../hooks/useAccount';
import { useMutationForm } from '../../hooks/useMutationForm';

function NicknameForm({ nickname, onSaved }) {
  const updateProfile = useUpdateProfile();
  const { form, submit, submitFromField } = useMutationForm({
    schema: profileSchema,
    defaultValues: { nickname },
    mutation: updateProfile,
    errorField: 'nickname',
    onSuccess: onSaved,
  });

  return (
    <>
      <FormField
        control={form.control}
        name="nickname"
        label={accountStrings.nickname}
        hint={accountStrings.nicknameHint}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitFromField('nickname')}
      />
      <KeyButton label={commonStrings.save} isLoading={updateProfile.isPending} onPress={submit} />
    </>
  );
}

export function NicknameSheet({ nickname = '', isOpen, onClose }) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={accountStrings.editNickname}>
      <NicknameForm nickname={nickname} onSaved={onClose} />
    </Sheet>
  );
}
