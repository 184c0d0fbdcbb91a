import { Router } from 'express';
import { parseId, parseInput } from '../core/validation.js';
import { getProduct } from '../products/queries.js';
import { buildChart } from './chart.js';
import { loadDealDetail, loadProductDetail } from './details.js';
import { findDropPage } from './dropList.js';
import { findProductsByText } from './productSearch.js';
import { loadProductPricing } from './queries.js';
import { chartQuerySchema, dropQuerySchema, productQuerySchema } from './schemas.js';
import {
  serializeChart,
  serializeDealDetail,
  serializeDrop,
  serializeProductCard,
  serializeProductDetail,
} from './serializer.js';

export function createDetailRouter(context) {
  const { config } = context;
  const router = Router();

  router.get('/deals/:id', async (request, response) => {
    const detail = await loadDealDetail(context, parseId(request.params.id));
    response.json(serializeDealDetail(config, detail));
  });

  router.get('/products', async (request, response) => {
    const { q } = parseInput(productQuerySchema, request.query);
    const { matchedBy, products } = await findProductsByText(context, q);
    response.json({ matchedBy, items: products.map(serializeProductCard) });
  });

  router.get('/products/:id', async (request, response) => {
    const detail = await loadProductDetail(context, parseId(request.params.id));
    response.json(serializeProductDetail(config, detail));
  });

  router.get('/products/:id/prices', async (request, response) => {
    const { range } = parseInput(chartQuerySchema, request.query);
    const product = await getProduct(context, parseId(request.params.id));
    const pricing = await loadProductPricing(context, product.id);
    response.json(serializeChart(buildChart(pricing, range)));
  });

  router.get('/drops', async (request, response) => {
    const page = await findDropPage(context, parseInput(dropQuerySchema, request.query));
    response.json({ ...page, items: page.items.map(serializeDrop) });
  });

  return router;
}
