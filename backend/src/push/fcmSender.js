import { ANDROID_CHANNEL_ID } from '@salgak/common/alerts';
import { minutesToMilliseconds, secondsToMilliseconds } from 'date-fns';
import { JWT } from 'google-auth-library';
import { Pool } from 'undici';
import { parseRetryAfterMs } from '../core/http/responses.js';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const FCM_ERROR_TYPE = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';
const MAX_CONNECTION_COUNT = 200;
const MIN_RETRY_MS = secondsToMilliseconds(10);
const THROTTLED_RETRY_MS = minutesToMilliseconds(1);

function buildRequestBody(token, { title, body, url, collapseId, ttlSeconds }) {
  const message = {
    token,
    notification: { title, body },
    // After a tap, expo-notifications rebuilds the content from these keys alone, and presents
    // the JSON in `body` as `content.data`.
    data: {
      title,
      message: body,
      body: JSON.stringify({ url }),
      channelId: ANDROID_CHANNEL_ID,
      tag: collapseId,
    },
    android: {
      priority: 'HIGH',
      ttl: `${ttlSeconds}s`,
      notification: { channel_id: ANDROID_CHANNEL_ID, tag: collapseId },
    },
  };
  return JSON.stringify({ message });
}

function classifyResponse({ status, headers, error }, sentAt) {
  if (status === 200) return { outcome: 'sent' };
  const errorCode = error?.details?.find((detail) => detail['@type'] === FCM_ERROR_TYPE)?.errorCode;
  const reason = errorCode ?? error?.status ?? `HTTP ${status}`;

  // A 404 without this code can mean a wrong project, and says nothing about the token.
  if (errorCode === 'UNREGISTERED')
    return { outcome: 'unregistered', reason, unregisteredAt: sentAt };
  if (status !== 429 && status < 500) return { outcome: 'rejected', reason };

  const defaultDelayMs = status === 429 ? THROTTLED_RETRY_MS : MIN_RETRY_MS;
  const delayMs = parseRetryAfterMs(headers['retry-after'], sentAt) ?? defaultDelayMs;
  return { outcome: 'retry', reason, retryAfterMs: Math.max(delayMs, MIN_RETRY_MS) };
}

export function createFcmSender({ config, clock }, { projectId, email, key }, endpoint) {
  const timeout = config.PUSH_TIMEOUT_MS;
  const pool = new Pool(endpoint.origin, {
    connections: MAX_CONNECTION_COUNT,
    connectTimeout: timeout,
    headersTimeout: timeout,
    bodyTimeout: timeout,
  });

  // google-auth-library has no option for the token URL, and no timeout by default.
  const fetchImplementation = (url, options) => fetch(endpoint.tokenUrl, options);
  const createAuthClient = () =>
    new JWT({
      email,
      key,
      scopes: MESSAGING_SCOPE,
      transporterOptions: { timeout, fetchImplementation },
    });
  let currentAuthClient = createAuthClient();

  async function postMessage(requestBody) {
    const authClient = currentAuthClient;
    const { token: accessToken } = await authClient.getAccessToken();
    const { statusCode, headers, body } = await pool.request({
      method: 'POST',
      path: `/v1/projects/${projectId}/messages:send`,
      headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
      body: requestBody,
    });
    // A client keeps its access token until it expires, so a revoked one needs a new client.
    if (statusCode === 401 && authClient === currentAuthClient) {
      currentAuthClient = createAuthClient();
    }
    // A load balancer's error page is not JSON.
    const { error } = await body.json().catch(() => ({}));
    return { status: statusCode, headers, error };
  }

  async function send(token, message) {
    const sentAt = clock.now();
    const requestBody = buildRequestBody(token, message);
    try {
      let response = await postMessage(requestBody);
      if (response.status === 401) response = await postMessage(requestBody);
      return classifyResponse(response, sentAt);
    } catch (error) {
      return { outcome: 'retry', reason: error.message, retryAfterMs: MIN_RETRY_MS };
    }
  }

  return { send, close: () => pool.destroy() };
}
