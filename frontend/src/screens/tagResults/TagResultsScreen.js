import { DealList } from '../../components/deals/DealList';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { StateView } from '../../components/states/StateView';
import { dealStrings } from '../../constants/strings/deals';
import { feedStrings, tagStrings } from '../../constants/strings/feed';
import { useFeed } from '../../hooks/useFeed';

export function TagResultsScreen({ navigation, route }) {
  const { tag } = route.params;
  const feed = useFeed({ tag });
  const openFeed = () => navigation.popTo('Tabs', { screen: 'Feed' });

  return (
    <Screen header={<StackHeader title={dealStrings.tag(tag)} />}>
      <DealList
        feed={feed}
        empty={
          <StateView
            title={tagStrings.emptyTitle}
            message={tagStrings.emptyMessage}
            action={{ label: feedStrings.browseAll, onPress: openFeed }}
          />
        }
      />
    </Screen>
  );
}
