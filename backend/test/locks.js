import { waitUntil } from './waitUntil.js';

/**
 * Holds the lock that `lockSql` takes until `callback` settles, to stop other sessions at a known
 * statement. `callback` receives `waitForBlockedSession`, which resolves with the application name
 * of a session that waits for the lock.
 */
export function withLockHeld({ db }, lockSql, callback) {
  return db.sequelize.transaction(async (transaction) => {
    await db.execute(lockSql, {}, transaction);
    const [holder] = await db.select('SELECT pg_backend_pid() AS pid', {}, transaction);

    async function findBlockedSession() {
      const sessions = await db.select(
        'SELECT application_name FROM pg_stat_activity WHERE $pid = ANY(pg_blocking_pids(pid))',
        holder,
      );
      return sessions[0];
    }

    return callback(async () => (await waitUntil(findBlockedSession)).applicationName);
  });
}
