import Constants from 'expo-constants';
import { Platform } from 'react-native';

function getBundleOrigin() {
  return Platform.OS === 'web' ? window.location.origin : `http://${Constants.expoConfig.hostUri}`;
}

/** The API runs on the host that served the app: on EXPO_PUBLIC_API_PORT, or on the same port. */
export function getApiUrl() {
  const { origin, protocol, hostname } = new URL(getBundleOrigin());
  const port = process.env.EXPO_PUBLIC_API_PORT;
  return port ? `${protocol}//${hostname}:${port}` : origin;
}
