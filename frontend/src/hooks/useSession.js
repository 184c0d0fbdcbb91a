import { useIsFocused } from '@react-navigation/native';
import { buildUserKey } from '../services/userCache';
import { useSessionStore } from '../stores/sessionStore';

const useUserId = () => useSessionStore((state) => state.session?.userId ?? null);

export function useIsSignedIn() {
  return useUserId() !== null;
}

/** Scopes `resourceKey` to the current account, so that no account sees another's cache. */
export function useUserKey(resourceKey) {
  return buildUserKey(useUserId(), resourceKey);
}

/** The options of a query that needs a session. If stale, it reloads on a return to its screen. */
export function useUserQueryOptions(resourceKey) {
  const isSignedIn = useIsSignedIn();
  const isFocused = useIsFocused();
  return { queryKey: useUserKey(resourceKey), enabled: isSignedIn && isFocused };
}
