import { useNavigation } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { feedStrings } from '../../constants/strings/feed';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../base/AppText';
import { PagedList } from '../lists/PagedList';
import { Skeleton, SkeletonCard } from '../states/Skeleton';
import { DealCard } from './DealCard';
import { NewDealsPill } from './NewDealsPill';

const LIST_TOP = { offset: 0, animated: false };

const SKELETON = (
  <Skeleton count={5}>
    <SkeletonCard hasFooter />
  </Skeleton>
);

/** Lists the deals of `feed`, a `useFeed` result. The other props go to `PagedList`. */
export function DealList({ feed, ...listProps }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const listRef = useRef(null);
  const hasDeals = feed.query.data?.pages[0].items.length > 0;

  const openDeal = useCallback(({ id }) => navigation.navigate('DealDetail', { id }), [navigation]);
  const renderItem = useCallback(
    ({ item }) => <DealCard deal={item} onPress={openDeal} />,
    [openDeal],
  );

  const filterHash = hashKey([feed.filters]);
  useEffect(() => {
    listRef.current.scrollToOffset(LIST_TOP);
  }, [filterHash]);

  function showNewDeals() {
    listRef.current.scrollToOffset(LIST_TOP);
    feed.refresh();
  }

  return (
    <View style={styles.container}>
      <PagedList
        ref={listRef}
        testID="deal-list"
        query={feed.query}
        items={feed.cachedDeals}
        renderItem={renderItem}
        onRefresh={feed.refresh}
        skeleton={SKELETON}
        footer={
          hasDeals && (
            <AppText variant="bodySmall" color="muted" align="center" style={styles.end}>
              {feedStrings.endOfList}
            </AppText>
          )
        }
        {...listProps}
      />
      <NewDealsPill feed={feed} onPress={showNewDeals} />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: { flex: 1 },
  end: { paddingVertical: spacing.md },
}));
