/** Larger transactions would delay their own first pushes, and other alerts to the same users. */
export const USERS_PER_TRANSACTION = 250;

/**
 * Locks the users' rows until the transaction ends, and returns the ids and quiet hours of those
 * that still exist. Whatever counts a user's keywords or watches, logs an alert or schedules a
 * digest holds this lock, so limits and de-duplication hold across processes.
 */
export function lockUsers({ db }, userIds, transaction) {
  // A fixed order prevents deadlocks between two fan-outs.
  return db.select(
    `SELECT id, quiet_start, quiet_end FROM users
     WHERE id = ANY($userIds::uuid[]) AND deleted_at IS NULL
     ORDER BY id FOR NO KEY UPDATE`,
    { userIds },
    transaction,
  );
}
