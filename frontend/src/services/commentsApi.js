import { api } from './apiClient';

export function fetchComments(dealId, cursor) {
  return api.get(`/deals/${dealId}/comments`, { params: { cursor } });
}

export function createComment(dealId, body) {
  return api.post(`/deals/${dealId}/comments`, { body });
}

export function updateComment(id, body) {
  return api.patch(`/comments/${id}`, { body });
}

/** Resolves with the placeholder that replaces the comment. */
export function deleteComment(id) {
  return api.delete(`/comments/${id}`);
}

export async function fetchBlockedUsers() {
  return (await api.get('/blocks')).items;
}

export function blockUser(userId) {
  return api.put(`/blocks/${userId}`);
}

export function unblockUser(userId) {
  return api.delete(`/blocks/${userId}`);
}
