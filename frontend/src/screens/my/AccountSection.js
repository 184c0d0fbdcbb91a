import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/layout/ListRow';
import { Section } from '../../components/layout/Section';
import { ConfirmSheet } from '../../components/overlays/ConfirmSheet';
import { accountStrings, signInStrings } from '../../constants/strings/account';
import { screenTitles } from '../../constants/strings/navigation';
import { useDeleteAccount, useSignOut } from '../../hooks/useAccount';
import { useSheet } from '../../hooks/useSheet';
import { NicknameSheet } from './NicknameSheet';

function NicknameRow({ nickname }) {
  const [sheetProps, openSheet] = useSheet();

  return (
    <>
      <ListRow
        icon="person-outline"
        title={accountStrings.nickname}
        subtitle={nickname}
        onPress={openSheet}
      />
      <NicknameSheet {...sheetProps} nickname={nickname} />
    </>
  );
}

function SignOutRow() {
  const signOut = useSignOut();
  const [sheetProps, openSheet] = useSheet();

  return (
    <>
      <ListRow title={accountStrings.signOut} onPress={openSheet} />
      <ConfirmSheet
        {...sheetProps}
        title={accountStrings.signOutTitle}
        message={accountStrings.signOutMessage}
        confirmLabel={accountStrings.signOut}
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
      />
    </>
  );
}

function DeleteAccountRow() {
  const deleteAccount = useDeleteAccount();
  const [sheetProps, openSheet] = useSheet();

  return (
    <>
      <ListRow title={accountStrings.delete} titleColor="error" onPress={openSheet} />
      <ConfirmSheet
        {...sheetProps}
        isDestructive
        title={accountStrings.deleteTitle}
        message={accountStrings.deleteMessage}
        confirmLabel={accountStrings.delete}
        isLoading={deleteAccount.isPending}
        onConfirm={() => deleteAccount.mutate()}
      />
    </>
  );
}

/** `profile` is undefined until it has loaded. */
export function AccountSection({ profile }) {
  const navigation = useNavigation();

  return (
    <>
      <Section title={accountStrings.title}>
        {profile && (
          <ListRow icon="mail-outline" title={signInStrings.email} subtitle={profile.email} />
        )}
        <NicknameRow nickname={profile?.nickname} />
        <ListRow
          icon="key-outline"
          title={screenTitles.password}
          subtitle={profile && accountStrings.passwordState(profile.hasPassword)}
          onPress={() => navigation.navigate('Password')}
        />
        <ListRow
          icon="eye-off-outline"
          title={screenTitles.blockedUsers}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      </Section>
      <Section>
        <SignOutRow />
        <DeleteAccountRow />
      </Section>
    </>
  );
}
