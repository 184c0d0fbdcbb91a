import { api } from './apiClient';

/** `kind` is 'deal' or 'comment'. */
export function createReport({ kind, id }, { reason, note }) {
  return api.post(`/${kind}s/${id}/reports`, { reason, note });
}
