import AsyncStorage from '@react-native-async-storage/async-storage';
import { ANDROID_CHANNEL_ID } from '@salgak/common/alerts';
import { isDevice } from 'expo-device';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { pushStrings } from '../../constants/strings/alerts';

const PROMPTED_KEY = 'salgak.hasPromptedForPush';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

const toDeviceToken = ({ type, data }) => ({ platform: type, token: data });

function toPush(notification) {
  const { title, body, data } = notification.request.content;
  return { title, body, url: data?.url };
}

const toUnsubscribe = (subscription) => () => subscription.remove();

/** Android lets the user switch the channel off while the app keeps its permission. */
async function isChannelDisabled() {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(ANDROID_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission() {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted' && (await isChannelDisabled())) return 'denied';

  // Android 13 and later also report 'denied' before the first prompt.
  const isUnprompted =
    status === 'denied' && canAskAgain && !(await AsyncStorage.getItem(PROMPTED_KEY));
  return isUnprompted ? 'undetermined' : status;
}

async function ensureAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: pushStrings.channelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function requestPermission() {
  await ensureAndroidChannel();
  const { status } = await Notifications.requestPermissionsAsync();
  await AsyncStorage.setItem(PROMPTED_KEY, 'true');
  return status;
}

async function getToken() {
  if (!isDevice) return null;
  await ensureAndroidChannel();
  return toDeviceToken(await Notifications.getDevicePushTokenAsync());
}

function onTokenChange(handler) {
  const handleToken = (token) => handler(toDeviceToken(token));
  return toUnsubscribe(Notifications.addPushTokenListener(handleToken));
}

function onReceive(handler) {
  const handleNotification = (notification) => handler(toPush(notification));
  return toUnsubscribe(Notifications.addNotificationReceivedListener(handleNotification));
}

function onOpen(handler) {
  let lastOpenedKey;

  function handleResponse({ notification }) {
    Notifications.clearLastNotificationResponse();
    // The tap that launched the app can be both the last response and an event.
    const key = `${notification.request.identifier}:${notification.date}`;
    if (key === lastOpenedKey) return;
    lastOpenedKey = key;
    handler(toPush(notification));
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return toUnsubscribe(subscription);
}

/**
 * Creates the `PushGateway`. A permission is 'granted', 'denied' or 'undetermined', a token is
 * `{ platform, token }` (null on a simulator), and a push is `{ title, body, url }`. Each `on…`
 * method returns a function that unsubscribes. `onOpen` includes the tap that launched the app.
 */
export function createPushGateway() {
  // Without a handler, a push that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    getPermission,
    requestPermission,
    openSettings: () => Linking.openSettings(),
    getToken,
    onTokenChange,
    onReceive,
    onOpen,
  };
}
