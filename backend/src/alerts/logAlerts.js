import { randomUUID } from 'node:crypto';
import { compact, uniq, uniqBy } from 'es-toolkit';
import { upsertRows } from '../core/bulkWrites.js';
import { findProbableCrossPostIds } from '../deals/probableCrossPosts.js';
import { lockUsers } from './lockUsers.js';
import { getQuietEnd } from './quietHours.js';

/** Identifies an alert by its recipient and its subject. */
export function getAlertKey({ userId, dealId, productId }) {
  return `${userId}/${dealId ?? productId}`;
}

/** Returns the keys of the drafts whose user has an alert for the deal or one of its cross-posts. */
async function findAnnouncedKeys(context, drafts, transaction) {
  const keys = new Set();
  const userIds = drafts.map((draft) => draft.userId);
  for (const dealId of compact(uniq(drafts.map((draft) => draft.dealId)))) {
    // A group's id can change, so alerts refer to deals and the group is resolved here.
    const crossPostIds = await findProbableCrossPostIds(context, dealId, transaction);
    const rows = await context.db.select(
      `SELECT user_id FROM alert_logs
       WHERE deal_id = ANY($dealIds::uuid[]) AND user_id = ANY($userIds::uuid[])`,
      { dealIds: [dealId, ...crossPostIds], userIds },
      transaction,
    );
    for (const { userId } of rows) keys.add(getAlertKey({ userId, dealId }));
  }
  return keys;
}

function buildAlert(draft, user, now) {
  const digestDueAt = getQuietEnd(user, now);
  return { id: randomUUID(), sentAt: now, deferred: digestDueAt !== null, digestDueAt, ...draft };
}

/**
 * Logs each user's first draft on a subject, unless that deal has been announced to the user.
 * Alerts in quiet hours are deferred to a digest. Returns the new rows.
 */
export async function logAlerts(context, drafts, transaction) {
  const userIds = drafts.map((draft) => draft.userId);
  const users = await lockUsers(context, userIds, transaction);
  const usersById = new Map(users.map((user) => [user.id, user]));
  const announcedKeys = await findAnnouncedKeys(context, drafts, transaction);

  const now = context.clock.now();
  const alerts = uniqBy(drafts, getAlertKey)
    .filter((draft) => usersById.has(draft.userId) && !announcedKeys.has(getAlertKey(draft)))
    .map((draft) => buildAlert(draft, usersById.get(draft.userId), now));
  await upsertRows(context.db.AlertLog, alerts, transaction);
  return alerts;
}
