import { queryClient } from './queryClient';

const USER_SCOPE = 'user';

/** Builds the key of a query whose result depends on who asks. `userId` is null for a guest. */
export function buildUserKey(userId, resourceKey) {
  return [USER_SCOPE, userId, ...resourceKey];
}

export function clearUserCache() {
  queryClient.removeQueries({ queryKey: [USER_SCOPE] });
}

export function reloadUserData() {
  return queryClient.invalidateQueries({ queryKey: [USER_SCOPE] });
}

/** Applies a confirmed write to the cached data of `queryKey`, or loads it if there is none. */
export async function updateCachedData(queryKey, update) {
  // A response in flight may predate the write, and would overwrite it.
  await queryClient.cancelQueries({ queryKey, exact: true });
  const data = queryClient.setQueryData(queryKey, (cached) => cached && update(cached));
  if (!data) await queryClient.invalidateQueries({ queryKey, exact: true });
}
