import express from 'express';
import { createErrorHandler } from '../../backend/src/core/errorHandler.js';
import {
  AuthenticationError,
  NotFoundError,
  RateLimitError,
} from '../../backend/src/core/errors.js';
import { createLogger } from '../../backend/src/core/logger.js';
import { DEAL_FIXTURES } from './dealFixtures.js';
import { USER_FIXTURES } from './userFixtures.js';

export const FIXTURES = { ...DEAL_FIXTURES, ...USER_FIXTURES };

const FAULT_HANDLERS = {
  unauthenticated: (request, next) => next(new AuthenticationError()),
  'rate-limited': (request, next) => next(new RateLimitError('10초 뒤에 다시 시도해 주세요.', 10)),
  'server-error': (request, next) => next(new Error('Injected server error')),
  'network-failure': (request) => request.socket.destroy(),
};

export const FAULT_TYPES = Object.keys(FAULT_HANDLERS);

/** Creates an API without a database. Any credentials sign in as one user with a fixed token. */
export function createStubApi() {
  const app = express();
  const requestedRoutes = [];
  let faults = [];

  /** Affects the next `count` requests for `route` (a key of FIXTURES), or for every route. */
  function injectFault({ route, type, delayMs = 0, count = Infinity }) {
    faults.push({ route, type, delayMs, count });
  }

  function clearFaults() {
    faults = [];
  }

  function applyFault(route, request, next) {
    const fault = faults.find((item) => item.count > 0 && (item.route ?? route) === route);
    if (!fault) return next();
    fault.count -= 1;
    const respond = () => (fault.type ? FAULT_HANDLERS[fault.type](request, next) : next());
    setTimeout(respond, fault.delayMs).unref();
  }

  for (const [route, body] of Object.entries(FIXTURES)) {
    const [method, path] = route.split(' ');
    app[method.toLowerCase()](
      path,
      (request, response, next) => {
        requestedRoutes.push(route);
        applyFault(route, request, next);
      },
      (request, response) => (body === null ? response.sendStatus(204) : response.json(body)),
    );
  }
  app.use((request, response, next) => next(new NotFoundError()));
  app.use(createErrorHandler({ logger: createLogger({ LOG_LEVEL: 'silent' }) }));

  return { app, requestedRoutes, injectFault, clearFaults };
}
