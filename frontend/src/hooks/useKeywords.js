import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { keywordStrings } from '../constants/strings/alerts';
import {
  createKeyword,
  deleteKeyword,
  fetchKeywordPreview,
  fetchKeywords,
  updateKeyword,
} from '../services/alertsApi';
import { updateCachedData } from '../services/userCache';
import { showUndoToast } from '../stores/toastStore';
import { upsertById } from '../utils/upsertById';
import { alertKeys } from './useAlerts';
import { useOptimisticToggle } from './useOptimisticToggle';
import { useRequestPushPermission } from './usePushPermission';
import { useUserKey, useUserQueryOptions } from './useSession';

export function useKeywords() {
  return useQuery({ ...useUserQueryOptions(alertKeys.keywords), queryFn: fetchKeywords });
}

export function useKeywordPreview(keyword) {
  return useQuery({
    queryKey: useUserKey(alertKeys.keywordPreview(keyword)),
    queryFn: ({ signal }) => fetchKeywordPreview(keyword, signal),
    placeholderData: keepPreviousData,
  });
}

function useWriteKeyword() {
  const queryKey = useUserKey(alertKeys.keywords);
  const requestPushPermission = useRequestPushPermission();

  return async (id, fields) => {
    const keyword = await (id ? updateKeyword(id, fields) : createKeyword(fields));
    await updateCachedData(queryKey, (keywords) => upsertById(keywords, keyword));
    if (keyword.enabled) requestPushPermission();
    return keyword;
  };
}

/** Updates the keyword `id`, or creates a keyword when there is no `id`. */
export function useSaveKeyword({ id, meta } = {}) {
  const writeKeyword = useWriteKeyword();
  return useMutation({ mutationFn: (fields) => writeKeyword(id, fields), meta });
}

export function useKeywordToggle({ id, enabled }) {
  const writeKeyword = useWriteKeyword();
  return useOptimisticToggle({
    queueId: `keyword:${id}`,
    savedValue: enabled,
    save: (isEnabled) => writeKeyword(id, { enabled: isEnabled }),
  });
}

/** Deletes a keyword, and offers to restore it with the same conditions. */
export function useDeleteKeyword({ id, text, excludedWords, maxPrice, enabled }) {
  const queryKey = useUserKey(alertKeys.keywords);
  const saveKeyword = useSaveKeyword();
  const restoreKeyword = () => saveKeyword.mutate({ text, excludedWords, maxPrice, enabled });

  return useMutation({
    mutationFn: () => deleteKeyword(id),
    async onSuccess() {
      await updateCachedData(queryKey, (keywords) => keywords.filter((item) => item.id !== id));
      showUndoToast(keywordStrings.deleted(text), restoreKeyword);
    },
  });
}
