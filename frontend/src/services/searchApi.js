import { api } from './apiClient';

/** `query` is search words, or text that contains a mall link. */
export async function searchProducts(query, signal) {
  return (await api.get('/products', { params: { q: query }, signal })).items;
}
