import AsyncStorage from '@react-native-async-storage/async-storage';
import { showToast } from '@salgak/frontend/src/stores/toastStore';
import { Platform } from 'react-native';

const PERMISSION_KEY = 'salgak.dev.pushPermission';
const POLL_INTERVAL_MS = 1000;

function createEmitter() {
  const handlers = new Set();
  return {
    emit: (value) => handlers.forEach((handler) => handler(value)),
    subscribe(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}

/** Passes each push that the dev server's fake sender records for `token` to `onPush`. */
async function pollPushes(apiUrl, token, onPush) {
  let deliveredCount = 0;
  let hasRoute = true;

  async function deliverNewPushes() {
    const response = await fetch(`${apiUrl}/dev/pushes?token=${token}`);
    // The stub API, and a dev server on real data, send no pushes.
    hasRoute = response.status !== 404;
    const { items = [] } = await response.json();
    for (const { title, body, data } of items.slice(deliveredCount)) {
      onPush({ title, body, url: data.url });
    }
    deliveredCount = items.length;
  }

  while (hasRoute) {
    // The server may be restarting.
    await deliverNewPushes().catch(() => {});
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

/**
 * A `PushGateway` for browsers and Expo Go, where remote push does not exist. `promptAnswer` is
 * the user's answer to the permission prompt, and `launchPush` a push whose tap started the app.
 * `setPermission`, `receive` and `open` play the operating system's part.
 */
export function createFakePushGateway({ apiUrl, promptAnswer = 'granted', launchPush }) {
  const receivedPushes = createEmitter();
  const openedPushes = createEmitter();
  let pendingLaunchPush = launchPush;
  let token;

  const setPermission = (permission) => AsyncStorage.setItem(PERMISSION_KEY, permission);

  async function getToken() {
    if (!token) {
      // A new token per start has no earlier pushes to replay.
      token = `fake-${Math.random().toString(36).slice(2)}`;
      pollPushes(apiUrl, token, receivedPushes.emit);
    }
    return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token };
  }

  function onOpen(handler) {
    if (pendingLaunchPush) handler(pendingLaunchPush);
    pendingLaunchPush = undefined;
    return openedPushes.subscribe(handler);
  }

  return {
    getPermission: async () => (await AsyncStorage.getItem(PERMISSION_KEY)) ?? 'undetermined',
    requestPermission: () => setPermission(promptAnswer).then(() => promptAnswer),
    openSettings: () => showToast('휴대폰에서는 시스템 설정이 열려요.'),
    getToken,
    onTokenChange: createEmitter().subscribe,
    onReceive: receivedPushes.subscribe,
    onOpen,
    setPermission,
    receive: receivedPushes.emit,
    open: openedPushes.emit,
  };
}
