import { keyBy, uniqBy } from 'es-toolkit';
import { Op } from 'sequelize';
import { updateRows } from '../core/bulkWrites.js';
import { lockUsers } from './lockUsers.js';
import { getQuietEnd } from './quietHours.js';

const getDigestDueTime = (user, now) => getQuietEnd(user, now) ?? now;

/** Moves alerts that were logged for an immediate push to their users' next digest. */
export async function deferAlerts(context, alerts) {
  if (alerts.length === 0) return;
  const { db, clock } = context;
  const userIds = alerts.map((alert) => alert.userId);
  await db.runTransaction(async (transaction) => {
    const usersById = keyBy(await lockUsers(context, userIds, transaction), (user) => user.id);
    const rows = uniqBy(alerts, (alert) => alert.id)
      .filter(({ userId }) => userId in usersById)
      .map(({ id, userId }) => ({
        id,
        deferred: true,
        digestDueAt: getDigestDueTime(usersById[userId], clock.now()),
      }));
    await updateRows(db.AlertLog, rows, transaction);
  });
}

/** Makes the user's waiting digest due when their quiet hours end, or now if they are over. */
export async function rescheduleDigest({ db, clock }, user, transaction) {
  await db.AlertLog.update(
    { digestDueAt: getDigestDueTime(user, clock.now()) },
    { where: { userId: user.id, digestDueAt: { [Op.not]: null } }, transaction },
  );
}

export async function findUserIdsWithDueDigest({ db, clock }) {
  const rows = await db.select(
    'SELECT DISTINCT user_id FROM alert_logs WHERE digest_due_at <= $now',
    { now: clock.now() },
  );
  return rows.map((row) => row.userId);
}

/** Returns the users' alerts whose digest is due, and marks them as no longer waiting. */
export async function claimDigestAlerts(context, userIds, transaction) {
  await lockUsers(context, userIds, transaction);
  return context.db.select(
    `WITH claimed AS (
       UPDATE alert_logs SET digest_due_at = NULL
       WHERE user_id = ANY($userIds::uuid[]) AND digest_due_at <= $now
       RETURNING id, user_id, sent_at
     )
     SELECT id, user_id FROM claimed ORDER BY sent_at DESC, id`,
    { userIds, now: context.clock.now() },
    transaction,
  );
}
