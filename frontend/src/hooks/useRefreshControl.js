import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from './useTheme';

/** Returns a `refreshControl` that spins for a pull, but not for a background refetch. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.card}
    />
  );
}
