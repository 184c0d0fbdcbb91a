import { api } from './apiClient';

export function fetchWishes(cursor) {
  return api.get('/wishes', { params: { cursor } });
}

/** Returns the id of every saved deal and product. */
export async function fetchWishedIds() {
  const { dealIds, productIds } = await api.get('/wishes/ids');
  return [...dealIds, ...productIds];
}

/** `kind` is 'deal' or 'product'. */
export function setWished({ kind, id }, isWished) {
  const path = `/wishes/${kind}s/${id}`;
  return isWished ? api.put(path) : api.delete(path);
}
