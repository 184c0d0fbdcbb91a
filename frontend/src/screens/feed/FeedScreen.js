import { Screen } from '../../components/layout/Screen';
import { useSources } from '../../hooks/useFeed';
import { useRecentSearchStore } from '../../stores/recentSearchStore';
import { containsLink } from '../../utils/searchText';
import { FeedHeader } from './FeedHeader';
import { FeedResults } from './FeedResults';
import { FilterBar } from './FilterBar';
import { LinkResults } from './LinkResults';
import { RecentSearches } from './RecentSearches';
import { useSearch } from './useSearch';

function FeedBody({ search, sources }) {
  const recentQueries = useRecentSearchStore((state) => state.queries);
  const showsRecentSearches = search.isActive && !search.query && recentQueries.length > 0;

  if (containsLink(search.query))
    return <LinkResults link={search.query} onClear={search.cancel} />;
  return (
    <>
      {showsRecentSearches ? (
        <RecentSearches queries={recentQueries} onSelect={search.submit} />
      ) : (
        <FilterBar />
      )}
      <FeedResults query={search.query} sources={sources} onClearQuery={search.cancel} />
    </>
  );
}

export function FeedScreen() {
  const search = useSearch();
  const sources = useSources();

  return (
    <Screen header={<FeedHeader search={search} sources={sources} />}>
      <FeedBody search={search} sources={sources} />
    </Screen>
  );
}
