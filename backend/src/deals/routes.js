import { Router } from 'express';
import { cacheResults } from '../core/cache.js';
import { parseInput } from '../core/validation.js';
import { countNewDeals, findFeedPage } from './feed.js';
import { findFeedMalls } from './feedMalls.js';
import { feedQuerySchema, newCountQuerySchema } from './schemas.js';
import { serializeDealCard, serializeSource } from './serializer.js';

async function renderFeedPage(context, query) {
  const page = await findFeedPage(context, query);
  return Buffer.from(JSON.stringify({ ...page, items: page.items.map(serializeDealCard) }));
}

export function createFeedRouter(context) {
  const { db, config } = context;
  const router = Router();
  const ttlMs = config.FEED_CACHE_TTL_MS;
  const getFeedPage = cacheResults((query) => renderFeedPage(context, query), ttlMs);
  const getMalls = cacheResults(() => findFeedMalls(context), ttlMs);

  router.get('/deals', async (request, response) => {
    const query = parseInput(feedQuerySchema, request.query);
    response.type('json').send(await getFeedPage(query));
  });

  router.get('/deals/new-count', async (request, response) => {
    const query = parseInput(newCountQuerySchema, request.query);
    response.json({ count: await countNewDeals(context, query) });
  });

  router.get('/malls', async (request, response) => {
    response.json({ items: await getMalls() });
  });

  router.get('/sources', async (request, response) => {
    const sources = await db.Source.findAll({ where: { active: true }, order: ['id'], raw: true });
    response.json({ items: sources.map(serializeSource) });
  });

  return router;
}
