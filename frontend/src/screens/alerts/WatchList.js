import { useNavigation } from '@react-navigation/native';
import { PagedList } from '../../components/lists/PagedList';
import { StateView } from '../../components/states/StateView';
import { watchStrings } from '../../constants/strings/alerts';
import { useWatches } from '../../hooks/useWatches';
import { WatchCard } from './WatchCard';

const renderWatch = ({ item }) => <WatchCard watch={item} />;

export function WatchList({ header }) {
  const navigation = useNavigation();
  const query = useWatches();

  return (
    <PagedList
      query={query}
      header={header}
      renderItem={renderWatch}
      empty={
        <StateView
          illustration="chart"
          title={watchStrings.emptyTitle}
          message={watchStrings.emptyMessage}
          action={{ label: watchStrings.emptyAction, onPress: () => navigation.navigate('Drops') }}
        />
      }
    />
  );
}
