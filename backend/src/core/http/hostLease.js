import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { FetchError } from './fetchError.js';

// Leases measure elapsed time between machines, so they use the database's clock, not
// `context.clock`. `available_at` is the lease's expiry while it is held, and the end of the
// interval between requests afterwards.

const LEASE_DURATION_MS = 30_000;
const RENEWAL_INTERVAL_MS = 10_000;
const RESERVATION_MS = 2000;
const RETRY_INTERVAL_MS = 200;

async function tryAcquireLease({ db }, lease, hasPriority) {
  const rows = await db.select(
    `INSERT INTO hosts (name, lease_id, available_at)
     VALUES ($name, $leaseId, now() + $durationMs * interval '1 millisecond')
     ON CONFLICT (name) DO UPDATE
       SET lease_id = excluded.lease_id, available_at = excluded.available_at, reserved_until = NULL
       WHERE hosts.available_at <= now()
         AND ($hasPriority OR hosts.reserved_until IS NULL OR hosts.reserved_until <= now())
     RETURNING name`,
    { ...lease, hasPriority, durationMs: LEASE_DURATION_MS },
  );
  return rows.length > 0;
}

function reserveNextLease({ db }, { name }) {
  return db.execute(
    `UPDATE hosts SET reserved_until = now() + $durationMs * interval '1 millisecond'
     WHERE name = $name`,
    { name, durationMs: RESERVATION_MS },
  );
}

async function acquireLease(context, { hostname, hasPriority, leaseTimeoutMs, signal }) {
  const lease = { name: hostname, leaseId: randomUUID() };
  const deadline = performance.now() + leaseTimeoutMs;
  while (!(await tryAcquireLease(context, lease, hasPriority))) {
    signal?.throwIfAborted();
    if (performance.now() >= deadline) {
      throw new FetchError('host_busy', `${hostname} exceeded leaseTimeoutMs=${leaseTimeoutMs}`);
    }
    if (hasPriority) await reserveNextLease(context, lease);
    await sleep(RETRY_INTERVAL_MS);
  }
  return lease;
}

function renewLease({ db }, lease) {
  return db.execute(
    `UPDATE hosts SET available_at = now() + $durationMs * interval '1 millisecond'
     WHERE name = $name AND lease_id = $leaseId`,
    { ...lease, durationMs: LEASE_DURATION_MS },
  );
}

function releaseLease({ db }, lease, intervalMs) {
  return db.execute(
    `UPDATE hosts SET lease_id = NULL, available_at = now() + $intervalMs * interval '1 millisecond'
     WHERE name = $name AND lease_id = $leaseId`,
    { ...lease, intervalMs },
  );
}

/**
 * Runs `callback` as the only request to `hostname` in any process, then keeps the host idle for
 * `intervalMs`. A waiting caller with `hasPriority` goes before every caller without it.
 *
 * @param {{ hostname: string, intervalMs: number, hasPriority: boolean, leaseTimeoutMs: number,
 *   signal?: AbortSignal }} options
 */
export async function withHostLease(context, options, callback) {
  const lease = await acquireLease(context, options);
  const logFailure = (err) => context.logger.warn({ err, ...lease }, 'host lease renewal failed');
  const timer = setInterval(
    () => renewLease(context, lease).catch(logFailure),
    RENEWAL_INTERVAL_MS,
  );
  try {
    return await callback();
  } finally {
    clearInterval(timer);
    await releaseLease(context, lease, options.intervalMs);
  }
}
