import { useMutation, useQuery } from '@tanstack/react-query';
import { watchStrings } from '../constants/strings/alerts';
import { deleteWatch, fetchWatches, resetWatch, saveWatch } from '../services/alertsApi';
import { updateCachedData } from '../services/userCache';
import { showToast, showUndoToast } from '../stores/toastStore';
import { upsertById } from '../utils/upsertById';
import { alertKeys } from './useAlerts';
import { FORM_META } from './useMutationForm';
import { useOptimisticToggle } from './useOptimisticToggle';
import { useRequestPushPermission } from './usePushPermission';
import { useUserKey, useUserQueryOptions } from './useSession';

export function useWatches(select) {
  return useQuery({ ...useUserQueryOptions(alertKeys.watches), queryFn: fetchWatches, select });
}

/** Returns the user's watch on `productId`, or undefined. */
export function useProductWatch(productId) {
  return useWatches((watches) => watches.find((watch) => watch.product.id === productId)).data;
}

/** Returns the requests on a watch, each of which also updates the cached list. */
function useWatchWrites() {
  const queryKey = useUserKey(alertKeys.watches);
  const requestPushPermission = useRequestPushPermission();

  async function cacheWatch(watch) {
    await updateCachedData(queryKey, (watches) => upsertById(watches, watch));
    requestPushPermission();
    return watch;
  }

  async function remove(productId) {
    await deleteWatch(productId);
    await updateCachedData(queryKey, (watches) =>
      watches.filter((watch) => watch.product.id !== productId),
    );
  }

  return {
    save: (productId, baselinePrice) => saveWatch(productId, baselinePrice).then(cacheWatch),
    reset: (productId) => resetWatch(productId).then(cacheWatch),
    remove,
  };
}

/** Returns `[isWatched, setIsWatched]`. Switching it on results in the new watch. */
export function useWatchToggle({ productId, isSaved }) {
  const { save, remove } = useWatchWrites();
  return useOptimisticToggle({
    queueId: `watch:${productId}`,
    savedValue: isSaved,
    save: (isWatched) => (isWatched ? save(productId) : remove(productId)),
  });
}

export function useSaveWatchTarget(productId) {
  const { save } = useWatchWrites();
  return useMutation({
    mutationFn: ({ baselinePrice }) => save(productId, baselinePrice),
    meta: FORM_META,
  });
}

export function useResetWatch() {
  return useMutation({
    mutationFn: useWatchWrites().reset,
    onSuccess: (watch) => showToast(watchStrings.summary(watch.baselinePrice)),
  });
}

/** Removes a watch, and offers to restore it with the same target. */
export function useRemoveWatch() {
  const { save, remove } = useWatchWrites();
  const { mutate: restoreWatch } = useMutation({
    mutationFn: (watch) => save(watch.product.id, watch.baselinePrice),
  });
  return useMutation({
    mutationFn: (watch) => remove(watch.product.id),
    onSuccess: (result, watch) => showUndoToast(watchStrings.removed, () => restoreWatch(watch)),
  });
}
