import { StateView } from '../../components/states/StateView';
import { feedStrings } from '../../constants/strings/feed';
import { searchStrings } from '../../constants/strings/search';
import { resetFeedFilters } from '../../stores/feedFilterStore';
import { hasActiveFilters } from '../../utils/feedFilters';

export function EmptyFeed({ filters, hasQuery, onClearQuery, onRefresh }) {
  if (hasActiveFilters(filters)) {
    return (
      <StateView
        illustration="search"
        title={feedStrings.noMatchTitle}
        message={feedStrings.noMatchMessage}
        action={{ label: feedStrings.removeFilters, onPress: resetFeedFilters }}
      />
    );
  }
  if (hasQuery) {
    return (
      <StateView
        illustration="search"
        title={searchStrings.noResultsTitle}
        message={searchStrings.noResultsMessage}
        action={{ label: feedStrings.browseAll, onPress: onClearQuery }}
      />
    );
  }
  return (
    <StateView
      title={feedStrings.emptyTitle}
      message={feedStrings.emptyMessage}
      action={{ label: feedStrings.refresh, onPress: onRefresh }}
    />
  );
}
