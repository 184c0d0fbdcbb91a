import { buildSequencePage } from '../core/sequencePages.js';
import { getVisibleDeal } from '../deals/getVisibleDeal.js';

const THREAD_CONDITION = `
  deal_id = $dealId AND NOT EXISTS (
    SELECT FROM user_blocks
    WHERE user_blocks.user_id = $viewerId AND blocked_user_id = comments.user_id
  )`;

/** Loads a deal's comments without those that the viewer blocks. A guest's `viewerId` is null. */
export async function findCommentPage(context, { dealId, viewerId, cursor, limit }) {
  const { db } = context;
  const deal = await getVisibleDeal(context, dealId);
  const thread = { dealId: deal.id, viewerId };

  const rows = await db.select(
    `SELECT comments.*, nickname FROM comments LEFT JOIN users ON users.id = user_id
     WHERE ${THREAD_CONDITION} AND sequence < $cursor
     ORDER BY sequence DESC LIMIT $limit + 1`,
    { ...thread, cursor, limit },
  );
  const [{ total }] = await db.select(
    `SELECT count(*)::integer AS total FROM comments
     WHERE ${THREAD_CONDITION} AND status = 'visible'`,
    thread,
  );
  return { ...buildSequencePage(rows, limit), total };
}
