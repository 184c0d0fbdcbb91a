import { DealList } from '../../components/deals/DealList';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { StateView } from '../../components/states/StateView';
import { dealStrings } from '../../constants/strings/deals';
import { tagStrings } from '../../constants/strings/feed';
import { useFeed } from '../../hooks/useFeed';
import { browseFeedAction } from '../../navigation/browseFeedAction';

export function TagResultsScreen({ route }) {
  const { tag } = route.params;
  const feed = useFeed({ tag });

  return (
    <Screen header={<StackHeader title={dealStrings.tag(tag)} />}>
      <DealList
        feed={feed}
        empty={
          <StateView
            title={tagStrings.emptyTitle}
            message={tagStrings.emptyMessage}
            action={browseFeedAction}
          />
        }
      />
    </Screen>
  );
}
