import { watchSchema } from '@salgak/common/alerts';
import { Router } from 'express';
import { requireUser } from '../../accounts/authentication.js';
import { parseId, parseInput } from '../../core/validation.js';
import { getProduct } from '../../products/queries.js';
import { serializeWatch } from '../serializer.js';
import { deleteWatch, listWatches, resetWatch, saveWatch } from './watches.js';

const optionalTargetSchema = watchSchema.partial();

function getRequestedProduct(context, request) {
  return getProduct(context, parseId(request.params.productId));
}

export function createWatchRouter(context) {
  const router = Router();
  const authenticate = requireUser(context);

  router.get('/watches', authenticate, async (request, response) => {
    const watches = await listWatches(context, request.user.id);
    response.json({ items: watches.map(serializeWatch) });
  });

  router.put('/watches/:productId', authenticate, async (request, response) => {
    const { baselinePrice } = parseInput(optionalTargetSchema, request.body);
    const product = await getRequestedProduct(context, request);
    const watch = await saveWatch(context, { userId: request.user.id, product, baselinePrice });
    response.json(serializeWatch({ watch, product }));
  });

  router.post('/watches/:productId/reset', authenticate, async (request, response) => {
    const product = await getRequestedProduct(context, request);
    const watch = await resetWatch(context, { userId: request.user.id, product });
    response.json(serializeWatch({ watch, product }));
  });

  router.delete('/watches/:productId', authenticate, async (request, response) => {
    const product = await getRequestedProduct(context, request);
    await deleteWatch(context, { userId: request.user.id, product });
    response.status(204).end();
  });

  return router;
}
