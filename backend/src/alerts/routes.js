import { alertPreferencesSchema } from '@salgak/common/alerts';
import { Router } from 'express';
import { z } from 'zod';
import { requireUser } from '../accounts/authentication.js';
import { createCursorSchema, createLimitSchema } from '../core/pagination.js';
import { parseInput } from '../core/validation.js';
import { findHistoryPage } from './history.js';
import { createKeywordRouter } from './keywords/routes.js';
import { updateAlertPreferences } from './preferences.js';
import { serializeAlert, serializeAlertPreferences } from './serializer.js';
import { createWatchRouter } from './watches/routes.js';

const HISTORY_PAGE_SIZE = 30;

const historyQuerySchema = z.object({
  limit: createLimitSchema(HISTORY_PAGE_SIZE),
  cursor: createCursorSchema(
    z.object({ sentAt: z.iso.datetime().pipe(z.coerce.date()), id: z.guid() }),
  ),
});

export function createAlertRouter(context) {
  const router = Router();
  const authenticate = requireUser(context);

  router.use(createKeywordRouter(context), createWatchRouter(context));

  router.get('/alerts', authenticate, async (request, response) => {
    const query = parseInput(historyQuerySchema, request.query);
    const { items, nextCursor } = await findHistoryPage(context, request.user.id, query);
    response.json({ items: items.map(serializeAlert), nextCursor });
  });

  router.get('/alert-preferences', authenticate, (request, response) => {
    response.json(serializeAlertPreferences(request.user));
  });

  router.patch('/alert-preferences', authenticate, async (request, response) => {
    const changes = parseInput(alertPreferencesSchema, request.body);
    const user = await updateAlertPreferences(context, request.user.id, changes);
    response.json(serializeAlertPreferences(user));
  });

  return router;
}
