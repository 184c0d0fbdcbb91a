import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { union, without } from 'es-toolkit';
import { updateCachedData } from '../services/userCache';
import { fetchWishedIds, fetchWishes, setWished } from '../services/wishesApi';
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

/** Selects one boolean, so that a change re-renders only the item that it concerns. */
export function useIsWished(id) {
  const { data: isWished = false } = useQuery({
    ...useUserQueryOptions(WISHED_IDS_KEY),
    queryFn: fetchWishedIds,
    select: (ids) => ids.includes(id),
  });
  return isWished;
}

/** Returns `[isWished, setIsWished]` for the deal or product `id`. `kind` says which it is. */
export function useWishToggle({ kind, id, isSaved }) {
  const queryClient = useQueryClient();
  const idsKey = useUserKey(WISHED_IDS_KEY);
  const listKey = useUserKey(WISHES_KEY);

  async function save(isWished) {
    await setWished({ kind, id }, isWished);
    await Promise.all([
      updateCachedData(idsKey, (ids) => (isWished ? union(ids, [id]) : without(ids, id))),
      queryClient.invalidateQueries({ queryKey: listKey }),
    ]);
  }

  return useOptimisticToggle({ queueId: `wish:${id}`, savedValue: isSaved, save });
}
