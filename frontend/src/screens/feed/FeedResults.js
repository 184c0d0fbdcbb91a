import { Keyboard, StyleSheet } from 'react-native';
import { DealList } from '../../components/deals/DealList';
import { Banner } from '../../components/states/Banner';
import { feedStrings } from '../../constants/strings/feed';
import { useFeed } from '../../hooks/useFeed';
import { useFeedFilterStore } from '../../stores/feedFilterStore';
import { EmptyFeed } from './EmptyFeed';
import { SearchSummary } from './SearchSummary';

export function FeedResults({ query, sources, onClearQuery }) {
  const filters = useFeedFilterStore();
  const feed = useFeed({ ...filters, query });
  const delayedNames = sources.filter((source) => source.isDelayed).map((source) => source.name);
  const hasDelay = delayedNames.length > 0;
  const hasQuery = query !== '';

  const header = (hasDelay || hasQuery) && (
    <>
      {hasDelay && (
        <Banner
          icon="time-outline"
          title={feedStrings.delayTitle}
          message={feedStrings.delayMessage(delayedNames)}
        />
      )}
      {hasQuery && <SearchSummary query={query} />}
    </>
  );

  return (
    <DealList
      feed={feed}
      header={header}
      empty={
        <EmptyFeed
          filters={filters}
          hasQuery={hasQuery}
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
