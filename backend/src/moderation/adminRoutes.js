import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { z } from 'zod';
import { requireModerator } from '../accounts/authentication.js';
import { findAllCodes } from '../codes/findCodes.js';
import { codeQuerySchema } from '../codes/routes.js';
import { createSequencePageSchema } from '../core/sequencePages.js';
import { parseId, parseInput } from '../core/validation.js';
import { getProduct, listProductKeys } from '../products/queries.js';
import { findActionPage, recordAction } from './actionLog.js';
import { ACTIONS } from './actions/index.js';
import { findCollectorHealth } from './health.js';
import { findReportPage } from './reports.js';
import { serializeAction, serializeAdminCode, serializeReport } from './serializer.js';

const PAGE_SIZE = 50;
const MAX_NOTE_LENGTH = 500;

const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH).optional();
const pageSchema = createSequencePageSchema(PAGE_SIZE);
const actionQuerySchema = pageSchema.extend({ targetId: z.guid().optional() });
const reportQuerySchema = pageSchema.extend({
  status: z.enum(['open', 'resolved', 'dismissed']).default('open'),
});

/** Applies an action and logs it in one transaction, and responds with the log entry. */
function createActionHandler(context, { name, inputShape, apply }) {
  // Strict, because a misspelled `isVoided: false` would otherwise do the opposite.
  const bodySchema = z.strictObject({ ...inputShape, note: noteSchema });

  return async (request, response) => {
    const { user, params } = request;
    const targetId = params.id ? parseId(params.id) : randomUUID();
    const { note, ...input } = parseInput(bodySchema, request.body);

    const entry = await context.db.runTransaction(async (transaction) => {
      const result = await apply(context, { id: targetId, ...input }, transaction);
      const details = { ...input, ...result };
      const fields = { moderatorId: user.id, action: name, targetId, details, note };
      return recordAction(context, fields, transaction);
    });
    response.json(serializeAction({ ...entry.get(), moderatorNickname: user.nickname }));
  };
}

export function createAdminRouter(context) {
  const router = Router();
  router.use('/admin', requireModerator(context));

  router.get('/admin/reports', async (request, response) => {
    const page = await findReportPage(context, parseInput(reportQuerySchema, request.query));
    response.json({ ...page, items: page.items.map(serializeReport) });
  });

  router.get('/admin/products/:id/keys', async (request, response) => {
    const product = await getProduct(context, parseId(request.params.id));
    response.json({ items: await listProductKeys(context, product.id) });
  });

  router.get('/admin/codes', async (request, response) => {
    const codes = await findAllCodes(context, parseInput(codeQuerySchema, request.query));
    response.json({ items: codes.map(serializeAdminCode) });
  });

  router.get('/admin/health', async (request, response) => {
    response.json(await findCollectorHealth(context));
  });

  router.get('/admin/actions', async (request, response) => {
    const page = await findActionPage(context, parseInput(actionQuerySchema, request.query));
    response.json({ ...page, items: page.items.map(serializeAction) });
  });

  for (const action of ACTIONS) {
    router.post(`/admin${action.path}`, createActionHandler(context, action));
  }

  return router;
}
