import apn from '@parse/node-apn';
import { getUnixTime, minutesToMilliseconds, secondsToMilliseconds } from 'date-fns';

const CONNECTION_RETRY_MS = secondsToMilliseconds(10);
const THROTTLED_RETRY_MS = minutesToMilliseconds(1);
const SERVER_ERROR_RETRY_MS = minutesToMilliseconds(15);

// node-apn reports some of Apple's answers as `error` instead of `response`.
const getReason = (failure) => failure.response?.reason ?? failure.error?.message;

// `status` is missing, or a text such as "(timeout)", when no answer arrived.
const isConnectionFailure = (failure) =>
  !Number.isInteger(failure.status) || getReason(failure) === 'IdleTimeout';

function classifyFailure(failure, sentAt) {
  const { status, response } = failure;
  if (isConnectionFailure(failure)) return { outcome: 'retry', retryAfterMs: CONNECTION_RETRY_MS };
  if (status === 410) {
    return { outcome: 'unregistered', unregisteredAt: new Date(response.timestamp ?? sentAt) };
  }
  if (status === 429) return { outcome: 'retry', retryAfterMs: THROTTLED_RETRY_MS };
  if (status >= 500) return { outcome: 'retry', retryAfterMs: SERVER_ERROR_RETRY_MS };
  // This includes BadDeviceToken, which a wrong APNS_ENVIRONMENT causes for every valid token.
  return { outcome: 'rejected' };
}

function buildNotification(message, bundleId, now) {
  return new apn.Notification({
    topic: bundleId,
    pushType: 'alert',
    collapseId: message.collapseId,
    expiry: getUnixTime(now) + message.ttlSeconds,
    alert: { title: message.title, body: message.body },
    sound: 'default',
    // expo-notifications presents the top-level `body` object as `content.data`.
    payload: { body: { url: message.url } },
  });
}

export function createApnsSender({ config, clock }, { bundleId, ...signingKey }, endpoint) {
  const createProvider = () =>
    new apn.Provider({
      ...endpoint,
      token: signingKey,
      requestTimeout: config.PUSH_TIMEOUT_MS,
      // By default node-apn repeats a 429 or 5xx request at once, against Apple's advice.
      connectionRetryLimit: 0,
    });
  let currentProvider = createProvider();

  /** Returns node-apn's failure, or undefined on success. */
  async function postNotification(notification, token) {
    const provider = currentProvider;
    const { failed } = await provider.send(notification, token);
    // node-apn would keep using a connection that has stopped answering.
    if (failed.some(isConnectionFailure) && provider === currentProvider) {
      currentProvider = createProvider();
      provider.shutdown();
    }
    return failed[0];
  }

  async function send(token, message) {
    const sentAt = clock.now();
    const notification = buildNotification(message, bundleId, sentAt);
    let failure = await postNotification(notification, token);
    if (failure && getReason(failure) === 'ExpiredProviderToken') {
      // node-apn has signed a new provider token by now.
      failure = await postNotification(notification, token);
    }
    if (!failure) return { outcome: 'sent' };
    return { ...classifyFailure(failure, sentAt), reason: getReason(failure) };
  }

  return { send, close: () => currentProvider.shutdown() };
}
