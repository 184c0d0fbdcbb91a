import { useQuery } from '@tanstack/react-query';
import { searchProducts } from '../services/searchApi';

export function useProductSearch(query) {
  return useQuery({
    queryKey: ['productSearch', query],
    queryFn: ({ signal }) => searchProducts(query, signal),
  });
}
