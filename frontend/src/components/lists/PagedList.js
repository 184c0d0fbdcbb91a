import { useScrollToTop } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit';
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

const getId = (item) => item.id;

async function loadNextPage(query) {
  if (!query.hasNextPage || query.isFetchingNextPage || query.isFetchNextPageError) return;
  // FlatList reports its end only once, so a refetch in progress is awaited instead of skipped.
  if (query.isFetching) await query.refetch({ cancelRefetch: false });
  await query.fetchNextPage({ cancelRefetch: false });
}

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
  keyExtractor = getId,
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
  // A row whose rank falls between two requests arrives on both pages.
  const rows = useMemo(
    () => uniqBy(items ?? getItems(query.data), keyExtractor),
    [items, query.data, keyExtractor],
  );

  const listRef = useRef(null);
  useImperativeHandle(ref, () => listRef.current);
  useScrollToTop(listRef);
  useActiveTabPress(onRefresh);

  // Rows carry their own spacing, since virtualization does not measure a container's `gap`.
  const renderRow = useCallback(
    (info) => <View style={styles.row}>{renderItem(info)}</View>,
    [renderItem, styles],
  );

  return (
    <FlatList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyExtractor}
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
      onEndReached={() => loadNextPage(query)}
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
