import { subMinutes } from 'date-fns';
import { createFakeClock } from '../../dev/fakes/fakeClock.js';
import { startSession } from '../src/accounts/sessions.js';
import { ACCESS_TOKEN_LIFETIME_MINUTES } from '../src/accounts/tokens.js';

let userCount = 0;

export const buildAuthHeaders = (accessToken) => ({ Authorization: `Bearer ${accessToken}` });

/** Starts a session at the clock's time. Pass the result's `headers` to supertest's `set`. */
export async function signIn(context, user) {
  const tokens = await startSession(context, user);
  return { ...user, ...tokens, headers: buildAuthHeaders(tokens.accessToken) };
}

/** Creates a signed-in user: the `users` row with `accessToken`, `refreshToken` and `headers`. */
export async function createUser(context, fields = {}) {
  userCount += 1;
  const user = await context.db.User.create({
    email: `user${userCount}@example.com`,
    nickname: `사용자${userCount}`,
    createdAt: context.clock.now(),
    ...fields,
  });
  return signIn(context, user.get());
}

export function createModerator(context, fields = {}) {
  return createUser(context, { role: 'moderator', ...fields });
}

/** Returns headers whose access token has just expired, in a session that is still alive. */
export async function createExpiredHeaders(context, user) {
  const clock = createFakeClock(subMinutes(context.clock.now(), ACCESS_TOKEN_LIFETIME_MINUTES));
  const { headers } = await signIn({ ...context, clock }, user);
  return headers;
}
