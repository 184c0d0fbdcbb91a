import { withUserLock } from '../accounts/users.js';
import { lockComment } from '../comments/writeComments.js';
import { NotFoundError, ValidationError } from '../core/errors.js';
import { buildSequencePage } from '../core/sequencePages.js';
import { getVisibleDeal } from '../deals/getVisibleDeal.js';

async function insertReport({ db, clock }, report, transaction) {
  const rows = [{ ...report, createdAt: clock.now() }];
  await db.Report.bulkCreate(rows, { ignoreDuplicates: true, transaction });
}

/** Queues `report` (`{ reporterId, reason, note }`), unless the same one is still open. */
export function reportDeal(context, dealId, report) {
  return withUserLock(context, report.reporterId, async (transaction) => {
    const deal = await getVisibleDeal(context, dealId, transaction);
    await insertReport(context, { ...report, dealId: deal.id }, transaction);
  });
}

/** Copies the comment's text, so that its author cannot evade the report by an edit. */
export function reportComment(context, commentId, report) {
  return withUserLock(context, report.reporterId, async (transaction) => {
    const { userId, dealId, body, status } = await lockComment(context, commentId, transaction);
    if (status !== 'visible') throw new NotFoundError('이미 삭제되거나 가려진 댓글이에요.');
    if (userId === report.reporterId) throw new ValidationError('내 댓글은 신고할 수 없어요.');
    await insertReport(context, { ...report, commentId, dealId, reportedBody: body }, transaction);
  });
}

export function eraseReportedBodies({ db }, authorId, transaction) {
  return db.execute(
    `UPDATE reports SET reported_body = NULL FROM comments
     WHERE comments.id = comment_id AND comments.user_id = $authorId`,
    { authorId },
    transaction,
  );
}

/** Closes the open reports whose fields equal `filter`, and returns how many there were. */
export async function closeReports({ db, clock }, { status = 'resolved', ...filter }, transaction) {
  const [closedCount] = await db.Report.update(
    { status, closedAt: clock.now(), reportedBody: null },
    { where: { ...filter, status: 'open' }, transaction },
  );
  return closedCount;
}

export async function findReportPage({ db }, { status, cursor, limit }) {
  const rows = await db.select(
    `SELECT reports.*, reporter.nickname AS reporter_nickname,
       deals.title, deals.url, deals.price, deals.status AS deal_status, deals.product_id,
       comments.body, comments.status AS comment_status, comments.edited_at,
       comments.user_id AS author_id
     FROM reports
     JOIN users AS reporter ON reporter.id = reporter_id
     JOIN deals ON deals.id = reports.deal_id
     LEFT JOIN comments ON comments.id = comment_id
     WHERE reports.status = $status AND reports.sequence < $cursor
     ORDER BY reports.sequence DESC LIMIT $limit + 1`,
    { status, cursor, limit },
  );
  return { ...buildSequencePage(rows, limit), total: await db.Report.count({ where: { status } }) };
}
