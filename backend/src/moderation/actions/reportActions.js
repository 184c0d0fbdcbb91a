import { z } from 'zod';
import { ConflictError, NotFoundError } from '../../core/errors.js';
import { closeReports } from '../reports.js';

/** Closes a report together with the other open ones of the same target and reason. */
async function closeReport(context, { id, status }, transaction) {
  const report = await context.db.Report.findByPk(id, { lock: true, transaction });
  if (!report) throw new NotFoundError('신고를 찾을 수 없어요.');
  if (report.status !== 'open') throw new ConflictError('이미 처리된 신고예요.');

  const { dealId, commentId, reason } = report;
  const filter = { dealId, commentId, reason };
  return { closedCount: await closeReports(context, { ...filter, status }, transaction) };
}

export const reportActions = [
  {
    name: 'close_report',
    path: '/reports/:id/close',
    inputShape: { status: z.enum(['resolved', 'dismissed']) },
    apply: closeReport,
  },
];
