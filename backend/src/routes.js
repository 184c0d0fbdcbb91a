import { createHealthRouter } from './core/healthRoutes.js';
import { createFeedRouter } from './deals/routes.js';

export function createRouters(context) {
  return [
    // The feed comes first, so that `/deals/new-count` is not taken for `/deals/:id`.
    createFeedRouter(context),
    createHealthRouter(context),
  ];
}
