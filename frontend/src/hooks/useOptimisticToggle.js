import { useMutation } from '@tanstack/react-query';

/**
 * Returns `[value, setValue]` for a switch that is stored on the server. A change shows at once.
 * Requests with the same `queueId` are sent in order, so the last change wins, and a failure
 * falls back to `savedValue`. `save(value)` must update `savedValue` before it resolves.
 */
export function useOptimisticToggle({ queueId, savedValue, save }) {
  const { isPending, variables, mutate } = useMutation({
    scope: { id: queueId },
    mutationFn: save,
  });
  return [isPending ? variables : savedValue, mutate];
}
