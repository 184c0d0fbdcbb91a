import { compact, countBy, groupBy, keyBy, partition } from 'es-toolkit';
import { deferAlerts } from '../alerts/digests.js';
import { findAlertsToPush } from '../alerts/history.js';
import { isQuietTime } from '../alerts/quietHours.js';
import { enqueueJob } from '../core/jobs.js';
import { recordPush } from '../metrics/recordPush.js';
import { buildPushMessage } from './buildPushMessage.js';
import { deleteUnregisteredDevices, findReachableDevices } from './devices.js';
import { buildRetryJob } from './pushQueue.js';

/** Resolves the batch's ids, and drops the pushes that became obsolete while it waited. */
async function loadPushes(context, { deliveries, isDigest }) {
  const deviceIds = deliveries.map((delivery) => delivery.deviceId);
  const alertIds = deliveries.flatMap((delivery) => delivery.alertIds);
  const devicesById = keyBy(await findReachableDevices(context, deviceIds), (device) => device.id);
  const alertsById = keyBy(await findAlertsToPush(context, alertIds), (alert) => alert.id);

  return deliveries
    .map((delivery) => ({
      delivery,
      device: devicesById[delivery.deviceId],
      alerts: compact(delivery.alertIds.map((id) => alertsById[id])),
    }))
    .filter(({ device, alerts }) => device && alerts.some((alert) => isDigest || alert.isOnSale));
}

async function sendPush(context, { delivery, device, alerts }, { isDigest, now }) {
  const { platform, token, quietStart, quietEnd } = device;
  const message = buildPushMessage({ alerts, isDigest, quietHours: { quietStart, quietEnd } }, now);
  const result = await context.pushSender.send({ platform, token }, message);
  recordPush(context, { platform, outcome: result.outcome, isDigest, loggedAt: alerts[0].sentAt });
  return { ...result, delivery, token };
}

const countReasons = (results) => countBy(results, (result) => result.reason);

async function scheduleRetries(context, batch, failures) {
  for (const group of Object.values(groupBy(failures, (failure) => failure.retryAfterMs))) {
    const deliveries = group.map((failure) => failure.delivery);
    const job = buildRetryJob({ ...batch, deliveries }, group[0].retryAfterMs);
    const logFields = { platform: batch.platform, reasons: countReasons(group) };
    if (job) {
      await enqueueJob(context, job);
      context.logger.warn({ ...logFields, delayMs: job.delayMs }, 'push failed, retry scheduled');
    } else {
      context.logger.error(logFields, 'push failed, retries exhausted');
    }
  }
}

async function handleFailures(context, batch, results) {
  const { retry = [], unregistered = [], rejected } = groupBy(results, (result) => result.outcome);
  await scheduleRetries(context, batch, retry);
  await deleteUnregisteredDevices(context, unregistered);
  if (rejected) {
    const logFields = { platform: batch.platform, reasons: countReasons(rejected) };
    context.logger.error(logFields, 'push rejected by the provider');
  }
}

/**
 * Sends all pushes of a batch at the same time. Those that fail move to a job of their own.
 *
 * @param {import('./pushQueue.js').PushBatch} batch
 */
export async function sendPushBatch(context, batch) {
  const pushes = await loadPushes(context, batch);
  const now = context.clock.now();

  // Quiet hours can begin between logging an alert and sending or retrying its push.
  const [quietPushes, duePushes] = partition(pushes, ({ device }) => isQuietTime(device, now));
  const quietAlerts = quietPushes.flatMap((push) => push.alerts);
  await deferAlerts(context, quietAlerts);

  const results = await Promise.all(
    duePushes.map((push) => sendPush(context, push, { isDigest: batch.isDigest, now })),
  );
  await handleFailures(context, batch, results);
}
