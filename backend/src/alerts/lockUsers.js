import { AuthenticationError } from '../core/errors.js';

/**
 * Locks the users' rows until the transaction ends, and returns the ids and quiet hours of those
 * that still exist. Whatever counts a user's keywords or watches, logs an alert or schedules a
 * digest holds this lock, so limits and de-duplication hold across processes.
 */
export function lockUsers({ db }, userIds, transaction) {
  // A fixed order prevents deadlocks between two fan-outs.
  return db.select(
    `SELECT id, quiet_start, quiet_end FROM users WHERE id = ANY($userIds::uuid[])
     ORDER BY id FOR NO KEY UPDATE`,
    { userIds },
    transaction,
  );
}

/** Runs a signed-in user's write in a transaction that holds the lock on that user. */
export function withUserLock(context, userId, callback) {
  return context.db.runTransaction(async (transaction) => {
    const [user] = await lockUsers(context, [userId], transaction);
    if (!user) throw new AuthenticationError();
    return callback(transaction);
  });
}
