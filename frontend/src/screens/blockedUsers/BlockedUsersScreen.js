import { SignInGate } from '../../components/account/SignInGate';
import { TextButton } from '../../components/controls/TextButton';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { PagedList } from '../../components/lists/PagedList';
import { StateView } from '../../components/states/StateView';
import { blockStrings } from '../../constants/strings/comments';
import { screenTitles } from '../../constants/strings/navigation';
import { useBlockedUsers, useUnblockUser } from '../../hooks/useComments';
import { formatDate } from '../../utils/formatTime';

function BlockedUserCard({ user }) {
  const unblockUser = useUnblockUser();

  return (
    <Section>
      <ListRow
        icon="eye-off-outline"
        title={user.nickname}
        subtitle={blockStrings.blockedSince(formatDate(user.createdAt))}
        trailing={
          <TextButton
            label={blockStrings.unblock}
            aria-label={blockStrings.unblockNamed(user.nickname)}
            disabled={unblockUser.isPending}
            onPress={() => unblockUser.mutate(user.userId)}
          />
        }
      />
    </Section>
  );
}

const renderUser = ({ item }) => <BlockedUserCard user={item} />;
const getUserId = (user) => user.userId;

export function BlockedUsersScreen() {
  const query = useBlockedUsers();

  return (
    <Screen header={<StackHeader title={screenTitles.blockedUsers} />}>
      <SignInGate>
        <PagedList
          query={query}
          renderItem={renderUser}
          keyExtractor={getUserId}
          empty={
            <StateView
              illustration="comment"
              title={blockStrings.emptyTitle}
              message={blockStrings.emptyMessage}
            />
          }
        />
      </SignInGate>
    </Screen>
  );
}
