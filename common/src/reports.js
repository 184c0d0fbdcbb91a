import { z } from 'zod';

export const DEAL_REPORT_REASONS = ['ended', 'wrong_price', 'wrong_match'];
export const COMMENT_REPORT_REASONS = ['abuse', 'spam', 'other'];
const MAX_REPORT_NOTE_LENGTH = 200;

function createReportSchema(reasons) {
  return z.object({
    reason: z.enum(reasons, '신고 사유를 골라 주세요.'),
    note: z
      .string()
      .trim()
      .max(MAX_REPORT_NOTE_LENGTH, `설명은 ${MAX_REPORT_NOTE_LENGTH}자까지 쓸 수 있어요.`)
      .optional(),
  });
}

export const dealReportSchema = createReportSchema(DEAL_REPORT_REASONS);
export const commentReportSchema = createReportSchema(COMMENT_REPORT_REASONS);
