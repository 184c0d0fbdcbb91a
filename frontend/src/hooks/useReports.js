import { useMutation } from '@tanstack/react-query';
import { createReport } from '../services/reportsApi';
import { FORM_META } from './useMutationForm';

export function useCreateReport(target) {
  return useMutation({ mutationFn: (report) => createReport(target, report), meta: FORM_META });
}
