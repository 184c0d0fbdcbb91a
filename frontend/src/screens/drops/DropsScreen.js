import { formatNumber } from '@salgak/common/money';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { PagedList } from '../../components/lists/PagedList';
import { StateView } from '../../components/states/StateView';
import { dropStrings } from '../../constants/strings/drops';
import { screenTitles } from '../../constants/strings/navigation';
import { useDrops } from '../../hooks/usePrices';
import { browseFeedAction } from '../../navigation/browseFeedAction';
import { DropCard } from './DropCard';

const renderDrop = ({ item }) => <DropCard drop={item} />;
const getDropKey = (drop) => drop.product.id;

export function DropsScreen() {
  const query = useDrops();
  const total = query.data?.pages[0].total;
  const subtitle = total ? dropStrings.total(formatNumber(total)) : dropStrings.subtitle;

  return (
    <Screen header={<TabHeader title={screenTitles.drops} subtitle={subtitle} />}>
      <PagedList
        query={query}
        renderItem={renderDrop}
        keyExtractor={getDropKey}
        empty={
          <StateView
            illustration="chart"
            title={dropStrings.emptyTitle}
            message={dropStrings.emptyMessage}
            action={browseFeedAction}
          />
        }
      />
    </Screen>
  );
}
