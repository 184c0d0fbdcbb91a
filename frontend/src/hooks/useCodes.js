import { useQuery } from '@tanstack/react-query';
import { fetchCodes } from '../services/codesApi';

export function useCodes(kind) {
  return useQuery({ queryKey: ['codes', kind], queryFn: () => fetchCodes(kind) });
}
