import { MutationCache, onlineManager, QueryClient } from '@tanstack/react-query';
import { errorStrings } from '../constants/strings/errors';
import { showToast } from '../stores/toastStore';
import { createOfflineError, getErrorMessage } from './apiError';

const STALE_TIME_MS = 30_000;

function rejectWhileOffline() {
  if (!onlineManager.isOnline()) throw createOfflineError();
}

function showWriteError(error, meta) {
  if (error.isOffline) showToast(errorStrings.offlineWrite);
  else if (!meta?.hasInlineError) showToast(getErrorMessage(error));
}

/**
 * Every mutation is rejected while offline, before its own `onMutate`, and shows its error in a
 * toast. A form that displays errors itself sets `meta: { hasInlineError: true }`.
 */
const mutationCache = new MutationCache({
  onMutate: rejectWhileOffline,
  onError: (error, variables, onMutateResult, mutation) => showWriteError(error, mutation.meta),
});

// The 'always' network mode makes offline calls fail instead of waiting in a queue.
export const queryClient = new QueryClient({
  mutationCache,
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: STALE_TIME_MS,
      retry: (failureCount, error) => error.status >= 500 && failureCount === 0,
    },
    mutations: { networkMode: 'always' },
  },
});
