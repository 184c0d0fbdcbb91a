import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useImperativeHandle, useMemo, useRef } from 'react';
import { FlatList, View } from 'react-native';
import { useActiveTabPress } from '../../hooks/useActiveTabPress';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { createThemedStyles } from '../../hooks/useTheme';
import { getItems } from '../../utils/paging';
import { QueryView } from '../states/QueryView';
import { PagingFooter } from './PagingFooter';
import { StaleDataBanner } from './StaleDataBanner';

/**
 * A screen's list, driven by a `useQuery` or `useInfiniteQuery` result. It handles paging,
 * pull-to-refresh, and the loading, error and offline states. `header`, `skeleton`, `empty` and
 * `footer` (shown after the last page) are elements. `items` overrides the rows of `query.data`.
 */
export function PagedList({
  ref,
  query,
  items,
  renderItem,
  header,
  skeleton,
  empty,
  footer,
  onRefresh = query.refetch,
  contentContainerStyle,
  ...listProps
}) {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  const rows = useMemo(() => items ?? getItems(query.data), [items, query.data]);

  const listRef = useRef(null);
  useImperativeHandle(ref, () => listRef.current);
  useScrollToTop(listRef);
  useActiveTabPress(onRefresh);

  // Rows carry their own spacing, since virtualization does not measure a container's `gap`.
  const renderRow = useCallback(
    (info) => <View style={styles.row}>{renderItem(info)}</View>,
    [renderItem, styles],
  );

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
      query.fetchNextPage();
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={
        <>
          {header ? <View style={styles.header}>{header}</View> : null}
          {rows.length > 0 && (
            <StaleDataBanner query={query} onRetry={onRefresh} style={styles.header} />
          )}
        </>
      }
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={<PagingFooter query={query}>{footer}</PagingFooter>}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      initialNumToRender={8}
      windowSize={11}
      refreshControl={refreshControl}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, contentContainerStyle]}
      {...listProps}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { gap: spacing.md, marginBottom: spacing.md },
  row: { paddingBottom: spacing.md },
}));
