import { createAuthRouter } from './accounts/authRoutes.js';
import { createAccountRouter } from './accounts/routes.js';
import { createAlertRouter } from './alerts/routes.js';
import { createCodeRouter } from './codes/routes.js';
import { createCommentRouter } from './comments/routes.js';
import { createHealthRouter } from './core/healthRoutes.js';
import { createFeedRouter } from './deals/routes.js';
import { createDetailRouter } from './details/routes.js';
import { createAdminRouter } from './moderation/adminRoutes.js';
import { createReportRouter } from './moderation/reportRoutes.js';
import { createDeviceRouter } from './push/routes.js';
import { createWishRouter } from './wishes/routes.js';

export function createRouters(context) {
  return [
    // The feed comes first, so that `/deals/new-count` is not taken for `/deals/:id`.
    createFeedRouter(context),
    createDetailRouter(context),
    createHealthRouter(context),
    createAuthRouter(context),
    createAccountRouter(context),
    createCommentRouter(context),
    createWishRouter(context),
    createAlertRouter(context),
    createDeviceRouter(context),
    createCodeRouter(context),
    createReportRouter(context),
    createAdminRouter(context),
  ];
}
