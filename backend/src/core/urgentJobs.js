import { setTimeout as sleep } from 'node:timers/promises';

/** The `priority` of the jobs between a post and its alerts. Lower numbers run first. */
export const URGENT_PRIORITY = -1;

// A poll of a site that hangs must not stop all bulk work.
const MAX_WAIT_MS = 10_000;
const CHECK_INTERVAL_MS = 100;

async function isUrgentJobRunning({ db }) {
  const jobs = await db.select(
    `SELECT id FROM graphile_worker.jobs
     WHERE priority = $priority AND locked_at > now() - $maxAgeMs * interval '1 millisecond'
     LIMIT 1`,
    { priority: URGENT_PRIORITY, maxAgeMs: MAX_WAIT_MS },
  );
  return jobs.length > 0;
}

/**
 * Waits while any worker runs an urgent job. Bulk work calls this between batches, because each
 * statement and commit of an alert would queue behind its use of the CPU and the write-ahead log.
 */
export async function yieldToUrgentJobs(context) {
  const deadlineMs = performance.now() + MAX_WAIT_MS;
  while (performance.now() < deadlineMs && (await isUrgentJobRunning(context))) {
    await sleep(CHECK_INTERVAL_MS);
  }
}
