import { difference } from 'es-toolkit';

// Graphile Worker would keep the jobs of a dead pool locked for four hours. Heartbeats measure
// elapsed time between machines, so they use the database's clock, not `context.clock`.

const HEARTBEATS_PER_TIMEOUT = 10;

async function recordHeartbeats({ db }, poolIds) {
  await db.execute(
    `INSERT INTO worker_heartbeats (pool_id, updated_at) SELECT unnest($poolIds::text[]), now()
     ON CONFLICT (pool_id) DO UPDATE SET updated_at = excluded.updated_at`,
    { poolIds },
  );
}

/** Includes a pool that died between claiming a job and its first heartbeat. */
async function findDeadPoolIds({ db, config }) {
  const rows = await db.select(
    `SELECT DISTINCT pool_id FROM worker_heartbeats
     FULL JOIN (
       SELECT locked_by AS pool_id, locked_at FROM graphile_worker.jobs WHERE locked_by IS NOT NULL
     ) AS locks USING (pool_id)
     WHERE coalesce(updated_at, locked_at) < now() - $timeoutMs * interval '1 millisecond'`,
    { timeoutMs: config.HEARTBEAT_TIMEOUT_MS },
  );
  return rows.map((row) => row.poolId);
}

async function unlockPools({ db }, poolIds) {
  if (poolIds.length === 0) return;
  await db.execute(
    `WITH deleted AS (DELETE FROM worker_heartbeats WHERE pool_id = ANY($poolIds::text[]))
     SELECT graphile_worker.force_unlock_workers($poolIds::text[])`,
    { poolIds },
  );
}

/** Unlocks the jobs of pools that have been silent for the timeout. Returns those pools' ids. */
export async function unlockOrphanedJobs(context) {
  const poolIds = await findDeadPoolIds(context);
  await unlockPools(context, poolIds);
  if (poolIds.length > 0) context.logger.warn({ poolIds }, 'unlocked the jobs of dead pools');
  return poolIds;
}

/** Creates a function that returns for how long it has been called with no gap over `maxGapMs`. */
export function createStreakTimer(maxGapMs) {
  let startedAtMs;
  let lastCalledAtMs = -Infinity;
  return (nowMs) => {
    if (nowMs - lastCalledAtMs > maxGapMs) startedAtMs = nowMs;
    lastCalledAtMs = nowMs;
    return nowMs - startedAtMs;
  };
}

/**
 * Marks the added pools as alive, and unlocks the jobs of removed and dead pools. Calls `onUnlock`
 * after each unlock.
 */
export function startHeartbeat(context, onUnlock) {
  const timeoutMs = context.config.HEARTBEAT_TIMEOUT_MS;
  const measureStreakMs = createStreakTimer(timeoutMs / 2);
  let livePoolIds = [];
  let removedPoolIds = [];

  async function unlockRemovedPools() {
    const poolIds = removedPoolIds;
    await unlockPools(context, poolIds);
    removedPoolIds = difference(removedPoolIds, poolIds);
    return poolIds;
  }

  async function sendHeartbeat() {
    try {
      await recordHeartbeats(context, livePoolIds);
      // After an outage every heartbeat is old, so other workers get a whole timeout to send one.
      const isGracePeriodOver = measureStreakMs(performance.now()) >= timeoutMs;
      const ownPoolIds = await unlockRemovedPools();
      const otherPoolIds = isGracePeriodOver ? await unlockOrphanedJobs(context) : [];
      if (ownPoolIds.length > 0 || otherPoolIds.length > 0) onUnlock();
    } catch (error) {
      context.logger.warn({ reason: error.message }, 'heartbeat failed');
    }
  }

  function addPools(poolIds) {
    livePoolIds = [...livePoolIds, ...poolIds];
    return sendHeartbeat();
  }

  /** The pools must have no running job. */
  function removePools(poolIds) {
    livePoolIds = difference(livePoolIds, poolIds);
    removedPoolIds = [...removedPoolIds, ...poolIds];
    return sendHeartbeat();
  }

  const timer = setInterval(sendHeartbeat, timeoutMs / HEARTBEATS_PER_TIMEOUT);
  return { addPools, removePools, stop: () => clearInterval(timer) };
}
