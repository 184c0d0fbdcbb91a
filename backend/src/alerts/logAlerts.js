import { randomUUID } from 'node:crypto';
import { keyBy, uniqBy } from 'es-toolkit';
import { upsertRows } from '../core/bulkWrites.js';
import { findProbableCrossPostIds } from '../deals/probableCrossPosts.js';
import { lockUsers } from './lockUsers.js';
import { getQuietEnd } from './quietHours.js';

/** Finds those of `userIds` who have an alert for the deal or for any of its cross-posts. */
async function findAlertedUserIds(context, { dealId, userIds }, transaction) {
  if (dealId === null) return new Set();
  // A group's id can change, so alerts refer to deals and the group is resolved here.
  const crossPostIds = await findProbableCrossPostIds(context, dealId, transaction);
  const rows = await context.db.select(
    `SELECT user_id FROM alert_logs
     WHERE deal_id = ANY($dealIds::uuid[]) AND user_id = ANY($userIds::uuid[])`,
    { dealIds: [dealId, ...crossPostIds], userIds },
    transaction,
  );
  return new Set(rows.map((row) => row.userId));
}

function buildAlert({ content, match, user }, now) {
  const digestDueAt = getQuietEnd(user, now);
  const deferred = digestDueAt !== null;
  return { id: randomUUID(), ...content, ...match, sentAt: now, deferred, digestDueAt };
}

/**
 * Logs one alert for each matched user who has none for this deal yet, from that user's first
 * match. Alerts in quiet hours are deferred to a digest. Returns the new rows.
 */
export async function logAlerts(context, { content, matches }, transaction) {
  const userIds = matches.map((match) => match.userId);
  const usersById = keyBy(await lockUsers(context, userIds, transaction), (user) => user.id);
  const alertedUserIds = await findAlertedUserIds(
    context,
    { dealId: content.dealId, userIds },
    transaction,
  );

  const now = context.clock.now();
  const alerts = uniqBy(matches, (match) => match.userId)
    .filter(({ userId }) => userId in usersById && !alertedUserIds.has(userId))
    .map((match) => buildAlert({ content, match, user: usersById[match.userId] }, now));
  await upsertRows(context.db.AlertLog, alerts, transaction);
  return alerts;
}
