import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { union, without } from 'es-toolkit';
import { wishStrings } from '../constants/strings/wishes';
import { updateCachedData } from '../services/userCache';
import { fetchWishedIds, fetchWishes, setWished } from '../services/wishesApi';
import { showUndoToast } from '../stores/toastStore';
import { cursorPaging } from '../utils/paging';
import { useOptimisticToggle } from './useOptimisticToggle';
import { useUserKey, useUserQueryOptions } from './useSession';

const WISHES_KEY = ['wishes'];
const WISHED_IDS_KEY = ['wishedIds'];

export function useWishes() {
  return useInfiniteQuery({
    ...cursorPaging,
    ...useUserQueryOptions(WISHES_KEY),
    queryFn: ({ pageParam }) => fetchWishes(pageParam),
  });
}

function useWriteWish({ kind, id }) {
  const queryClient = useQueryClient();
  const idsKey = useUserKey(WISHED_IDS_KEY);
  const listKey = useUserKey(WISHES_KEY);

  return async (isWished) => {
    await setWished({ kind, id }, isWished);
    await Promise.all([
      updateCachedData(idsKey, (ids) => (isWished ? union(ids, [id]) : without(ids, id))),
      queryClient.invalidateQueries({ queryKey: listKey }),
    ]);
  };
}

/** Returns `[isWished, setIsWished]`. `target` is `{ kind: 'deal' | 'product', id }`. */
export function useWishToggle(target) {
  const { data: savedValue = false } = useQuery({
    ...useUserQueryOptions(WISHED_IDS_KEY),
    queryFn: fetchWishedIds,
    // Selecting one boolean keeps a change from re-rendering any other item.
    select: (ids) => ids.includes(target.id),
  });
  const save = useWriteWish(target);
  return useOptimisticToggle({ queueId: `wish:${target.id}`, savedValue, save });
}

/** Removes `target` from the wishlist, and offers to undo it if `canRestore`. */
export function useRemoveWish(target, { canRestore }) {
  const writeWish = useWriteWish(target);
  const { mutate: restoreWish } = useMutation({ mutationFn: () => writeWish(true) });

  return useMutation({
    mutationFn: () => writeWish(false),
    onSuccess: () => canRestore && showUndoToast(wishStrings.removed, restoreWish),
  });
}
