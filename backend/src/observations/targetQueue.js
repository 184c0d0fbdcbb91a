import { addDays, addMinutes } from 'date-fns';
import { Op } from 'sequelize';
import { acquireLock } from '../core/locks.js';
import { computeDueAt } from './schedule.js';
import { RETENTION_DAYS } from './targets.js';

/** How long the target of a killed worker, and with it its host, stays unavailable. */
export const LEASE_MINUTES = 2;
const LEASE_RENEWAL_INTERVAL_MS = 30_000;

const computeLeaseEnd = (clock) => addMinutes(clock.now(), LEASE_MINUTES);

export async function findDueHosts({ db, clock }, transaction) {
  const rows = await db.select(
    'SELECT DISTINCT host FROM observation_targets WHERE due_at <= $now',
    { now: clock.now() },
    transaction,
  );
  return rows.map((row) => row.host);
}

/**
 * Leases the most urgent due target of `host`. Returns undefined if none is due, or if another
 * worker holds a lease on the host: one mall never occupies more than one job slot. A page whose
 * lease expired goes last, in case it is what killed its worker.
 */
export function claimTarget(context, host) {
  const { db, clock } = context;
  return db.runTransaction(async (transaction) => {
    await acquireLock(context, `observation:${host}`, transaction);
    const [target] = await db.select(
      `UPDATE observation_targets SET leased_until = $leasedUntil
       WHERE id = (
         SELECT id FROM observation_targets WHERE host = $host AND due_at <= $now
         ORDER BY is_configured DESC, leased_until NULLS FIRST, is_priority DESC, due_at LIMIT 1
       ) AND NOT EXISTS (
         SELECT FROM observation_targets WHERE host = $host AND leased_until > $now
       )
       RETURNING *`,
      { host, now: clock.now(), leasedUntil: computeLeaseEnd(clock) },
      transaction,
    );
    return target;
  });
}

function updateTarget({ db }, { id }, changes, transaction) {
  return db.ObservationTarget.update(changes, { where: { id }, transaction });
}

/** Keeps the lease of `target` alive until `callback` settles. */
export async function withLeaseRenewal(context, target, callback) {
  const { db, clock, logger } = context;
  // A late renewal must not lease a target that has been completed in the meantime.
  const where = { id: target.id, leasedUntil: { [Op.ne]: null } };
  const renewLease = () =>
    db.ObservationTarget.update({ leasedUntil: computeLeaseEnd(clock) }, { where }).catch((err) =>
      logger.warn({ err, host: target.host }, 'observation lease renewal failed'),
    );

  const timer = setInterval(renewLease, LEASE_RENEWAL_INTERVAL_MS);
  try {
    return await callback();
  } finally {
    clearInterval(timer);
  }
}

/** Ends the lease of a target that was not checked, so it stays due. */
export function releaseTarget(context, target) {
  return updateTarget(context, target, { leasedUntil: null });
}

/** Ends the lease of a checked target and schedules its next check. */
export function completeTarget(context, target, { outcome, error, feedExtent }, transaction) {
  const now = context.clock.now();
  const hasPrice = outcome === 'ok';
  const changes = {
    leasedUntil: null,
    lastCheckedAt: now,
    lastOutcome: outcome,
    lastError: error ?? null,
    missCount: hasPrice ? 0 : target.missCount + 1,
    expiresAt: hasPrice ? addDays(now, RETENTION_DAYS) : target.expiresAt,
    feedExtent: feedExtent ?? target.feedExtent,
  };
  const dueAt = computeDueAt({ ...target, ...changes }, now);
  return updateTarget(context, target, { ...changes, dueAt }, transaction);
}
