import { buildSequencePage } from '../core/sequencePages.js';

/** Logs `{ moderatorId, action, targetId, details, note }` in the transaction of the change. */
export function recordAction({ db, clock }, entry, transaction) {
  return db.ModerationAction.create({ ...entry, createdAt: clock.now() }, { transaction });
}

export async function findActionPage({ db }, { targetId = null, cursor, limit }) {
  const rows = await db.select(
    `SELECT moderation_actions.*, nickname AS moderator_nickname
     FROM moderation_actions LEFT JOIN users ON users.id = moderator_id
     WHERE sequence < $cursor AND ($targetId::uuid IS NULL OR target_id = $targetId)
     ORDER BY sequence DESC LIMIT $limit + 1`,
    { targetId, cursor, limit },
  );
  return buildSequencePage(rows, limit);
}
