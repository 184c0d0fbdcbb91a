import express from 'express';
import helmet from 'helmet';
import { createErrorHandler } from './core/errorHandler.js';
import { NotFoundError } from './core/errors.js';
import { createRequestLogger } from './core/requestLogger.js';
import { parseJsonBody, parseQueryString } from './core/requestParsers.js';
import { createRequestTimer } from './metrics/requestTimer.js';
import { createRouters } from './routes.js';

export function createApp(context) {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
  app.set('query parser', parseQueryString);

  app.use(createRequestLogger(context));
  app.use(createRequestTimer(context));
  app.use(helmet());
  app.use(parseJsonBody);
  app.use(createRouters(context));
  app.use(() => {
    throw new NotFoundError();
  });
  app.use(createErrorHandler(context));
  return app;
}
