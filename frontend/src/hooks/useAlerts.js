import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import {
  fetchAlertHistory,
  fetchAlertPreferences,
  updateAlertPreferences,
} from '../services/alertsApi';
import { updateCachedData } from '../services/userCache';
import { cursorPaging } from '../utils/paging';
import { useOptimisticToggle } from './useOptimisticToggle';
import { useRequestPushPermission } from './usePushPermission';
import { useUserKey, useUserQueryOptions } from './useSession';

export const alertKeys = {
  all: ['alerts'],
  keywords: ['alerts', 'keywords'],
  keywordPreview: (keyword) => ['alerts', 'keywordPreview', keyword],
  watches: ['alerts', 'watches'],
  history: ['alerts', 'history'],
  preferences: ['alerts', 'preferences'],
};

export function useAlertHistory() {
  return useInfiniteQuery({
    ...cursorPaging,
    ...useUserQueryOptions(alertKeys.history),
    queryFn: ({ pageParam }) => fetchAlertHistory(pageParam),
    // With push off, nothing tells the app of a new alert.
    staleTime: 0,
  });
}

export function useAlertPreferences() {
  const options = useUserQueryOptions(alertKeys.preferences);
  return useQuery({ ...options, queryFn: fetchAlertPreferences });
}

function useSavePreferences() {
  const queryKey = useUserKey(alertKeys.preferences);
  return async (changes) => {
    const preferences = await updateAlertPreferences(changes);
    await updateCachedData(queryKey, () => preferences);
  };
}

export function useSaveQuietHours() {
  return useMutation({ mutationFn: useSavePreferences() });
}

export function usePushToggle(preferences) {
  const savePreferences = useSavePreferences();
  const requestPushPermission = useRequestPushPermission();

  async function save(pushEnabled) {
    await savePreferences({ pushEnabled });
    if (pushEnabled) requestPushPermission();
  }

  return useOptimisticToggle({ queueId: 'push', savedValue: preferences.pushEnabled, save });
}
