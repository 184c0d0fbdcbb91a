import { FEED_BATCH_SIZE } from '../../../src/collector/malls/observeFeed.js';
import { withLockHeld } from '../../locks.js';
import { collectSecondDay } from './workload.js';

/** Each `lockSql` stops a worker inside a transaction, with part of the phase's work done. */
export const PHASES = [
  {
    name: 'a poll',
    // The poll's last statement, after it has written deals and enqueued their alerts.
    lockSql: 'SELECT FROM sources FOR NO KEY UPDATE',
  },
  {
    name: 'an observation',
    clusterOptions: { itemCount: FEED_BATCH_SIZE + 20 },
    lockSql: 'SELECT FROM observed_items ORDER BY item_key DESC LIMIT 1 FOR UPDATE',
  },
  {
    name: 'a fan-out',
    clusterOptions: { subscriberCount: 1100 },
    // After the alerts are logged, and before their pushes are enqueued.
    lockSql: 'LOCK TABLE devices',
  },
];

/** Collects the second day, and calls `injectFault(worker)` while that worker is in the phase. */
export function interruptPhase(cluster, { lockSql }, injectFault) {
  return withLockHeld(cluster.context, lockSql, async (waitForBlockedSession) => {
    await collectSecondDay(cluster);
    return injectFault(cluster.findService(await waitForBlockedSession()));
  });
}
