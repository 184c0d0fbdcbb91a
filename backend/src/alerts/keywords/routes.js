import { keywordSchema } from '@salgak/common/alerts';
import { Router } from 'express';
import { requireUser } from '../../accounts/authentication.js';
import { parseId, parseInput } from '../../core/validation.js';
import { serializeDealCard } from '../../deals/serializer.js';
import {
  countWeeklyAlerts,
  createKeyword,
  deleteKeyword,
  listKeywords,
  updateKeyword,
} from './keywords.js';
import { previewKeyword } from './previewKeyword.js';
import { serializeKeyword } from '../serializer.js';

export function createKeywordRouter(context) {
  const router = Router();
  const authenticate = requireUser(context);

  router.get('/keywords', authenticate, async (request, response) => {
    const keywords = await listKeywords(context, request.user.id);
    const counts = await countWeeklyAlerts(context, request.user.id);
    const items = keywords.map((keyword) => serializeKeyword(keyword, counts.get(keyword.id)));
    response.json({ items });
  });

  router.post('/keywords', authenticate, async (request, response) => {
    const fields = parseInput(keywordSchema, request.body);
    const keyword = await createKeyword(context, request.user.id, fields);
    response.status(201).json(serializeKeyword(keyword));
  });

  router.post('/keywords/preview', authenticate, async (request, response) => {
    const fields = parseInput(keywordSchema, request.body);
    const { count, deals } = await previewKeyword(context, fields);
    response.json({ count, items: deals.map(serializeDealCard) });
  });

  router.patch('/keywords/:id', authenticate, async (request, response) => {
    const userId = request.user.id;
    const keywordId = parseId(request.params.id);
    const keyword = await updateKeyword(context, { userId, keywordId }, request.body);
    const counts = await countWeeklyAlerts(context, userId);
    response.json(serializeKeyword(keyword, counts.get(keyword.id)));
  });

  router.delete('/keywords/:id', authenticate, async (request, response) => {
    const keywordId = parseId(request.params.id);
    await deleteKeyword(context, { userId: request.user.id, keywordId });
    response.status(204).end();
  });

  return router;
}
