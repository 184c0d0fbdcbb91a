import { AuthenticationError, ForbiddenError } from '../core/errors.js';
import { findUserByAccessToken } from './sessions.js';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

async function authenticateRequest(context, request) {
  const accessToken = request.get('Authorization')?.match(BEARER_PATTERN)?.[1];
  const user = accessToken && (await findUserByAccessToken(context, accessToken));
  if (!user) throw new AuthenticationError();
  return user;
}

/** Middleware that sets `request.user` to the `users` row plus `sessionId`, or answers 401. */
export function requireUser(context) {
  return async (request, response, next) => {
    request.user = await authenticateRequest(context, request);
    response.set('Cache-Control', 'no-store');
    next();
  };
}

/** Like `requireUser`, but lets guests through. A bad token is still 401, so the app refreshes. */
export function allowGuest(context) {
  const authenticate = requireUser(context);
  return (request, response, next) =>
    request.get('Authorization') ? authenticate(request, response, next) : next();
}

export function requireModerator(context) {
  const authorize = (request, response, next) => {
    if (request.user.role !== 'moderator') throw new ForbiddenError();
    next();
  };
  return [requireUser(context), authorize];
}
