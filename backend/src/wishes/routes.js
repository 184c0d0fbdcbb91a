import { WISH_PAGE_SIZE } from '@salgak/common/wishes';
import { Router } from 'express';
import { requireUser } from '../accounts/authentication.js';
import { createSequencePageSchema } from '../core/sequencePages.js';
import { parseId, parseInput } from '../core/validation.js';
import { findWishedIds, findWishPage } from './findWishes.js';
import { removeWish, saveWish } from './saveWishes.js';
import { serializeWish } from './serializer.js';

const TARGET_PATHS = ['/wishes/deals/:dealId', '/wishes/products/:productId'];

const pageSchema = createSequencePageSchema(WISH_PAGE_SIZE);

function parseTarget({ dealId, productId }) {
  return dealId ? { dealId: parseId(dealId) } : { productId: parseId(productId) };
}

export function createWishRouter(context) {
  const router = Router();

  router.use('/wishes', requireUser(context));

  router.get('/wishes', async (request, response) => {
    const query = parseInput(pageSchema, request.query);
    const page = await findWishPage(context, { userId: request.user.id, ...query });
    response.json({ ...page, items: page.items.map(serializeWish) });
  });

  router.get('/wishes/ids', async (request, response) => {
    response.json(await findWishedIds(context, request.user.id));
  });

  router.put(TARGET_PATHS, async (request, response) => {
    await saveWish(context, request.user.id, parseTarget(request.params));
    response.status(204).end();
  });

  router.delete(TARGET_PATHS, async (request, response) => {
    await removeWish(context, request.user.id, parseTarget(request.params));
    response.status(204).end();
  });

  return router;
}
