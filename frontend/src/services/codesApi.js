import { api } from './apiClient';

export function fetchCodes(kind) {
  return api.get('/codes', { params: { kind } });
}
