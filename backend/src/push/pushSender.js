import { truncate } from 'es-toolkit/compat';
import { createApnsSender } from './apnsSender.js';
import { loadApnsCredentials, loadFcmCredentials } from './credentials.js';
import { createFcmSender } from './fcmSender.js';

/**
 * @typedef {object} PushMessage
 * @property {string} title
 * @property {string} body
 * @property {string} url The in-app path that a tap opens.
 * @property {string} collapseId A phone shows only the latest push with the same id.
 * @property {number} ttlSeconds How long the provider keeps the push for an offline phone.
 *
 * @typedef {object} PushResult
 * @property {'sent' | 'retry' | 'unregistered' | 'rejected' | 'unconfigured'} outcome
 * @property {string} [reason] The provider's error code.
 * @property {number} [retryAfterMs] With `retry`: the shortest delay that the provider allows.
 * @property {Date} [unregisteredAt] With `unregistered`: when the token was known to be invalid.
 *
 * @typedef {object} PushSender
 * @property {(device: {platform: string, token: string}, message: PushMessage) => Promise<PushResult>} send
 *   Reports a failure as a result and never rejects.
 * @property {() => Promise<void>} close
 */

// Both providers accept 4,096 bytes. FCM carries the text twice, at up to 6 bytes a character.
const MAX_TITLE_LENGTH = 80;
const MAX_BODY_LENGTH = 200;

function truncateMessage(message) {
  return {
    ...message,
    title: truncate(message.title, { length: MAX_TITLE_LENGTH, omission: '…' }),
    body: truncate(message.body, { length: MAX_BODY_LENGTH, omission: '…' }),
  };
}

/**
 * Creates the sender for each platform whose credentials are configured.
 *
 * @returns {PushSender}
 */
export function createPushSender(context, endpoints) {
  const apnsCredentials = loadApnsCredentials(context.config);
  const fcmCredentials = loadFcmCredentials(context.config);
  const senders = {
    ios: apnsCredentials && createApnsSender(context, apnsCredentials, endpoints.apns),
    android: fcmCredentials && createFcmSender(context, fcmCredentials, endpoints.fcm),
  };
  for (const [platform, sender] of Object.entries(senders)) {
    if (!sender) context.logger.warn({ platform }, 'push is not configured');
  }

  async function send({ platform, token }, message) {
    const sender = senders[platform];
    return sender ? sender.send(token, truncateMessage(message)) : { outcome: 'unconfigured' };
  }

  async function close() {
    await Promise.all(Object.values(senders).map((sender) => sender?.close()));
  }

  return { send, close };
}
