import { hoursToMilliseconds } from 'date-fns';
import { chunk, groupBy, random } from 'es-toolkit';
import { enqueueJobs } from '../core/jobs.js';

/**
 * @typedef {object} PushBatch The payload of a push job. Tokens and texts are loaded when it runs.
 * @property {'ios' | 'android'} platform
 * @property {{deviceId: string, alertIds: string[]}[]} deliveries One push each.
 * @property {boolean} isDigest
 * @property {number} totalDelayMs The sum of the retry delays so far.
 */

export const PUSH_JOBS = { ios: 'send_ios_pushes', android: 'send_android_pushes' };

const BATCH_SIZE = 100;
const MAX_TOTAL_DELAY_MS = hoursToMilliseconds(1);
const MAX_JITTER_FACTOR = 1.2;

/** Enqueues one push per device of each alert's user. A digest carries all of a user's alerts. */
export async function enqueuePushes(context, { alerts, isDigest = false }, transaction) {
  if (alerts.length === 0) return;
  const alertsByUser = groupBy(alerts, (alert) => alert.userId);
  const devices = await context.db.select(
    'SELECT id, user_id, platform FROM devices WHERE user_id = ANY($userIds::uuid[])',
    { userIds: Object.keys(alertsByUser) },
    transaction,
  );
  function listDeliveries(device) {
    const userAlertIds = alertsByUser[device.userId].map((alert) => alert.id);
    const idLists = isDigest ? [userAlertIds] : userAlertIds.map((id) => [id]);
    return idLists.map((alertIds) => ({ deviceId: device.id, alertIds }));
  }

  const jobs = Object.entries(PUSH_JOBS).flatMap(([platform, name]) => {
    const platformDevices = devices.filter((device) => device.platform === platform);
    return chunk(platformDevices.flatMap(listDeliveries), BATCH_SIZE).map((deliveries) => ({
      name,
      payload: { platform, deliveries, isDigest, totalDelayMs: 0 },
    }));
  });
  await enqueueJobs(context, jobs, transaction);
}

/**
 * Builds the job that retries `batch`, or returns null when that would be over an hour late.
 * Waiting as long as all earlier delays together makes the back-off exponential.
 */
export function buildRetryJob(batch, retryAfterMs) {
  const delayMs = Math.ceil(
    Math.max(retryAfterMs, batch.totalDelayMs) * random(1, MAX_JITTER_FACTOR),
  );
  const totalDelayMs = batch.totalDelayMs + delayMs;
  if (totalDelayMs > MAX_TOTAL_DELAY_MS) return null;
  return { name: PUSH_JOBS[batch.platform], payload: { ...batch, totalDelayMs }, delayMs };
}
