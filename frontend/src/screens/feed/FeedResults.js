import { Keyboard, StyleSheet } from 'react-native';
import { DealList } from '../../components/deals/DealList';
import { Banner } from '../../components/states/Banner';
import { feedStrings } from '../../constants/strings/feed';
import { useFeed } from '../../hooks/useFeed';
import { useFeedFilterStore } from '../../stores/feedFilterStore';
import { EmptyFeed } from './EmptyFeed';
import { FilterOptions } from './FilterOptions';
import { SearchSummary } from './SearchSummary';

function DelayBanner({ sources }) {
  const names = sources.filter((source) => source.isDelayed).map((source) => source.name);
  if (names.length === 0) return null;

  return (
    <Banner
      icon="time-outline"
      title={feedStrings.delayTitle}
      message={feedStrings.delayMessage(names)}
    />
  );
}

export function FeedResults({ query, sources, onClearQuery }) {
  const filters = useFeedFilterStore();
  const feed = useFeed({ ...filters, query });

  return (
    <DealList
      feed={feed}
      header={
        <>
          <FilterOptions filters={filters} />
          <DelayBanner sources={sources} />
          {query !== '' && <SearchSummary key={query} query={query} />}
        </>
      }
      empty={
        <EmptyFeed
          filters={filters}
          hasQuery={query !== ''}
          onClearQuery={onClearQuery}
          onRefresh={feed.refresh}
        />
      }
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});
