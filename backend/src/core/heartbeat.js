const HEARTBEAT_INTERVAL_MS = 15_000;
const HEARTBEAT_TIMEOUT_SECONDS = 90;

async function recordHeartbeats({ db }, poolIds) {
  await db.execute(
    `INSERT INTO worker_heartbeats (pool_id, updated_at) SELECT unnest($poolIds::text[]), now()
     ON CONFLICT (pool_id) DO UPDATE SET updated_at = excluded.updated_at`,
    { poolIds },
  );
}

/** Graphile Worker would keep a killed process's jobs locked for four hours. */
export async function unlockOrphanedJobs({ db }) {
  await db.execute(
    `WITH expired AS (
       DELETE FROM worker_heartbeats
       WHERE updated_at < now() - make_interval(secs => $timeoutSeconds)
       RETURNING pool_id
     )
     SELECT graphile_worker.force_unlock_workers(array_agg(pool_id))
     FROM expired HAVING count(*) > 0`,
    { timeoutSeconds: HEARTBEAT_TIMEOUT_SECONDS },
  );
}

/** Marks `poolIds` as alive and frees the jobs of dead pools. Returns a function that stops it. */
export async function startHeartbeat(context, poolIds) {
  async function sendHeartbeat() {
    try {
      await recordHeartbeats(context, poolIds);
      await unlockOrphanedJobs(context);
    } catch (error) {
      context.logger.warn({ err: error }, 'heartbeat failed');
    }
  }

  await sendHeartbeat();
  const timer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(timer);
}
