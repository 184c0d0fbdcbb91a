import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startFakeApns } from './fakeApns.js';
import { startFakeFcm } from './fakeFcm.js';

function formatServiceAccount({ projectId, email, key }) {
  return JSON.stringify({ project_id: projectId, client_email: email, private_key: key });
}

// These follow how expo-notifications turns each platform's payload into a notification.

function decodeApnsRequest({ token, payload }) {
  return { token, platform: 'ios', ...payload.aps.alert, data: payload.body };
}

function decodeFcmRequest({ token, message }) {
  return {
    token,
    platform: 'android',
    ...message.notification,
    data: JSON.parse(message.data.body),
  };
}

/**
 * Starts the fake APNs and FCM servers with fresh keys. Add `environment` to the config, and pass
 * `endpoints` to `createPushSender`. `listPushes` returns each request as the app would see it.
 */
export async function startPushProviders() {
  const [apns, fcm] = await Promise.all([startFakeApns(), startFakeFcm()]);
  const keyDirectory = await mkdtemp(join(tmpdir(), 'salgak-push-'));
  const environment = {
    APNS_KEY_FILE: join(keyDirectory, 'apns-key.p8'),
    APNS_KEY_ID: apns.credentials.keyId,
    APNS_TEAM_ID: apns.credentials.teamId,
    APNS_BUNDLE_ID: apns.credentials.bundleId,
    FCM_SERVICE_ACCOUNT_FILE: join(keyDirectory, 'service-account.json'),
  };
  await writeFile(environment.APNS_KEY_FILE, apns.credentials.key);
  await writeFile(environment.FCM_SERVICE_ACCOUNT_FILE, formatServiceAccount(fcm.credentials));

  function listPushes() {
    return [...apns.requests.map(decodeApnsRequest), ...fcm.requests.map(decodeFcmRequest)];
  }

  function reset() {
    apns.reset();
    fcm.reset();
  }

  async function stop() {
    await Promise.all([apns.stop(), fcm.stop(), rm(keyDirectory, { recursive: true })]);
  }

  const endpoints = { apns: apns.endpoint, fcm: fcm.endpoint };
  return { apns, fcm, environment, endpoints, listPushes, reset, stop };
}
