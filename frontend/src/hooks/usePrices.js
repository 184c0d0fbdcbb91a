import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import {
  fetchDealDetail,
  fetchDrops,
  fetchPriceHistory,
  fetchProductDetail,
} from '../services/pricesApi';
import { cursorPaging } from '../utils/paging';

export function useDealDetail(id) {
  return useQuery({ queryKey: ['dealDetail', id], queryFn: () => fetchDealDetail(id) });
}

export function useProductDetail(id) {
  return useQuery({ queryKey: ['productDetail', id], queryFn: () => fetchProductDetail(id) });
}

/** The key holds the product's figures, so the chart reloads whenever a refresh changes them. */
export function usePriceHistory({ id, pointCount, lastPrice, lowestEver }, range) {
  return useQuery({
    queryKey: ['priceHistory', id, range, { pointCount, lastPrice, lowestEver }],
    queryFn: () => fetchPriceHistory(id, range),
    placeholderData: keepPreviousData,
  });
}

export function useDrops() {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: ['drops'],
    queryFn: ({ pageParam }) => fetchDrops(pageParam),
  });
}
