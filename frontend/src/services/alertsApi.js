import { api } from './apiClient';

export async function fetchKeywords() {
  return (await api.get('/keywords')).items;
}

export function fetchKeywordPreview(keyword, signal) {
  return api.post('/keywords/preview', keyword, { signal });
}

export function createKeyword(keyword) {
  return api.post('/keywords', keyword);
}

export function updateKeyword(id, changes) {
  return api.patch(`/keywords/${id}`, changes);
}

export function deleteKeyword(id) {
  return api.delete(`/keywords/${id}`);
}

export async function fetchWatches() {
  return (await api.get('/watches')).items;
}

/** Without `baselinePrice`, the server takes the product's current lowest price. */
export function saveWatch(productId, baselinePrice) {
  return api.put(`/watches/${productId}`, { baselinePrice });
}

export function resetWatch(productId) {
  return api.post(`/watches/${productId}/reset`);
}

export function deleteWatch(productId) {
  return api.delete(`/watches/${productId}`);
}

export function fetchAlertHistory(cursor) {
  return api.get('/alerts', { params: { cursor } });
}

export function fetchAlertPreferences() {
  return api.get('/alert-preferences');
}

export function updateAlertPreferences(changes) {
  return api.patch('/alert-preferences', changes);
}

export function registerDevice({ token, platform }) {
  return api.post('/devices', { pushInterestId: token, platform });
}
