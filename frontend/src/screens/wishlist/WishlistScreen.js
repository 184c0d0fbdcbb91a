import { SignInGate } from '../../components/account/SignInGate';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { PagedList } from '../../components/lists/PagedList';
import { StateView } from '../../components/states/StateView';
import { WishRow } from '../../components/wishes/WishRow';
import { screenTitles } from '../../constants/strings/navigation';
import { wishStrings } from '../../constants/strings/wishes';
import { useWishes } from '../../hooks/useWishes';
import { browseFeedAction } from '../../navigation/browseFeedAction';
import { appendCount } from '../../utils/joinText';

const renderWish = ({ item }) => (
  <Section>
    <WishRow wish={item} />
  </Section>
);

export function WishlistScreen() {
  const query = useWishes();
  const title = appendCount(screenTitles.wishlist, query.data?.pages[0].total);

  return (
    <Screen header={<StackHeader title={title} />}>
      <SignInGate illustration="heart" message={wishStrings.guestMessage}>
        <PagedList
          query={query}
          renderItem={renderWish}
          empty={
            <StateView
              illustration="heart"
              title={wishStrings.emptyTitle}
              message={wishStrings.emptyMessage}
              action={browseFeedAction}
            />
          }
        />
      </SignInGate>
    </Screen>
  );
}
