import { FEED_PAGE_SIZE } from '@salgak/common/deals';
import { pickBy } from 'es-toolkit';
import { api } from './apiClient';

function toFilterParams({ query, malls, isPopular, ...filters }) {
  return pickBy({ ...filters, q: query, mall: malls, sort: isPopular && 'popular' }, Boolean);
}

export function fetchDeals(filters, { cursor, snapshot, limit = FEED_PAGE_SIZE, signal }) {
  return api.get('/deals', {
    params: { ...toFilterParams(filters), cursor, snapshot, limit },
    signal,
  });
}

export async function fetchNewDealCount(filters, snapshot) {
  const params = { ...toFilterParams(filters), snapshot };
  return (await api.get('/deals/new-count', { params })).count;
}

export async function fetchMalls() {
  return (await api.get('/malls')).items;
}

export async function fetchSources() {
  return (await api.get('/sources')).items;
}
