import { useQuery, useQueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useServices } from './useServices';

const PERMISSION_KEY = ['pushPermission'];

/** Returns the permission, or undefined until known. It is re-read on each return to the app. */
export function usePushPermission() {
  const { pushGateway } = useServices();
  const { data } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => pushGateway.getPermission(),
    refetchOnWindowFocus: 'always',
  });
  return data;
}

/** Returns a function that shows the system's prompt, unless the user has already answered it. */
export function useRequestPushPermission() {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();

  async function requestIfUndetermined() {
    if ((await pushGateway.getPermission()) !== 'undetermined') return;
    queryClient.setQueryData(PERMISSION_KEY, await pushGateway.requestPermission());
  }

  // No caller waits for the answer. After a failure, the Alerts banner offers the prompt again.
  return () => {
    requestIfUndetermined().catch(noop);
  };
}
