import { DEAL_ALERTS_JOB, WATCH_ALERTS_JOB } from '../../alerts/enqueueChecks.js';
import { deleteExpiredAlerts } from '../../alerts/history.js';
import { PUSH_JOBS } from '../../push/pushQueue.js';
import { sendPushBatch } from '../../push/sendPushBatch.js';
import { sendDealAlerts, sendDueDigests, sendWatchAlerts } from './sendAlerts.js';

/** @type {import('../../core/jobs.js').Job[]} */
export const alertJobs = [
  { name: DEAL_ALERTS_JOB, pool: 'alerts', run: sendDealAlerts },
  { name: WATCH_ALERTS_JOB, pool: 'alerts', run: sendWatchAlerts },
  { name: 'send_due_digests', pool: 'alerts', cron: '* * * * *', run: sendDueDigests },
  // Separate pools, so that a provider that stops answering cannot occupy the other's slots.
  { name: PUSH_JOBS.ios, pool: 'iosPushes', run: sendPushBatch },
  { name: PUSH_JOBS.android, pool: 'androidPushes', run: sendPushBatch },
  {
    name: 'delete_expired_alerts',
    pool: 'maintenance',
    cron: '17 * * * *',
    run: deleteExpiredAlerts,
  },
];
