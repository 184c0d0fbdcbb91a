import { api } from './apiClient';

// Ids can come from deep links, so they are encoded before they enter a path.
const getProductPath = (id) => `/products/${encodeURIComponent(id)}`;

export function fetchDealDetail(id) {
  return api.get(`/deals/${encodeURIComponent(id)}`);
}

export function fetchProductDetail(id) {
  return api.get(getProductPath(id));
}

export function fetchPriceHistory(productId, range) {
  return api.get(`${getProductPath(productId)}/prices`, { params: { range } });
}

export function fetchDrops(cursor) {
  return api.get('/drops', { params: { cursor } });
}
