import { addEventListener, configure } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { AppState } from 'react-native';
import { errorStrings } from '../constants/strings/errors';
import { showToast } from '../stores/toastStore';
import { api } from './apiClient';

const HEALTH_PATH = '/health/live';
const OFFLINE_PROBE_INTERVAL_MS = 3000;

/** The API client records the outcome in `onlineManager`, so the result is not needed here. */
function probeApi() {
  api.get(HEALTH_PATH).catch(noop);
}

function probeApiWhileOffline() {
  if (!onlineManager.isOnline() && focusManager.isFocused()) probeApi();
}

/**
 * Only API calls decide whether the app is online. NetInfo can be wrong in both directions, so
 * a disagreement merely triggers a probe. Returns a function that stops the monitoring.
 */
export function monitorConnectivity(apiUrl) {
  configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}${HEALTH_PATH}`,
    reachabilityTest: async (response) => response.ok,
  });
  const unsubscribe = addEventListener(({ isConnected }) => {
    if (isConnected !== onlineManager.isOnline()) probeApi();
  });
  const interval = setInterval(probeApiWhileOffline, OFFLINE_PROBE_INTERVAL_MS);

  return () => {
    unsubscribe();
    clearInterval(interval);
  };
}

/** Makes stale queries refetch on a return to the foreground. Returns a function that stops it. */
export function monitorAppFocus() {
  const subscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
  });
  return () => subscription.remove();
}

/** Guards a step that precedes a write, such as sign-in. Offline, shows the toast and returns false. */
export function ensureOnline() {
  if (!onlineManager.isOnline()) showToast(errorStrings.offlineWrite);
  return onlineManager.isOnline();
}
