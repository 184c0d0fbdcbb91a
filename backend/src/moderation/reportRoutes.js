import { commentReportSchema, dealReportSchema } from '@salgak/common/reports';
import { secondsInHour } from 'date-fns/constants';
import { Router } from 'express';
import { requireUser } from '../accounts/authentication.js';
import { createRateLimiter } from '../core/rateLimiter.js';
import { parseId, parseInput } from '../core/validation.js';
import { reportComment, reportDeal } from './reports.js';

const REPORT_LIMIT = { name: 'report', limit: 20, windowSeconds: secondsInHour };

export function createReportRouter(context) {
  const router = Router();
  const authenticate = requireUser(context);
  const limiter = createRateLimiter(context, REPORT_LIMIT);

  const createHandler = (schema, saveReport) => async (request, response) => {
    const reporterId = request.user.id;
    const targetId = parseId(request.params.id);
    const report = { ...parseInput(schema, request.body), reporterId };
    await limiter.consume(reporterId);
    await saveReport(context, targetId, report);
    response.status(204).end();
  };

  router.post('/deals/:id/reports', authenticate, createHandler(dealReportSchema, reportDeal));
  router.post(
    '/comments/:id/reports',
    authenticate,
    createHandler(commentReportSchema, reportComment),
  );

  return router;
}
