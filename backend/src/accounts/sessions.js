import { addHours, differenceInSeconds } from 'date-fns';
import { AuthenticationError } from '../core/errors.js';
import { issueTokens, verifyAccessToken, verifyRefreshToken } from './tokens.js';

const SESSION_IDLE_HOURS = 90 * 24;
const ROTATION_GRACE_SECONDS = 60;

const createExpiredError = () =>
  new AuthenticationError('로그인이 만료됐어요. 다시 로그인해 주세요.', 'session_expired');

function buildLifetime(now) {
  return { rotatedAt: now, expiresAt: addHours(now, SESSION_IDLE_HOURS) };
}

/** Signs `user` in and returns `{ accessToken, refreshToken }`. */
export async function startSession(context, user, transaction) {
  const { db, clock } = context;
  const fields = { userId: user.id, ...buildLifetime(clock.now()) };
  return issueTokens(context, user, await db.Session.create(fields, { transaction }));
}

/** Returns the user of a valid access token, with `sessionId`, or null. */
export async function findUserByAccessToken(context, accessToken) {
  const { db } = context;
  const claims = await verifyAccessToken(context, accessToken);
  if (!claims) return null;

  const [row] = await db.select(
    `SELECT users.*, sessions.id AS session_id, confirmed_generation
     FROM sessions JOIN users ON users.id = user_id
     WHERE sessions.id = $sessionId AND auth_sub = $authSub`,
    claims,
  );
  if (!row) return null;

  const { confirmedGeneration, ...user } = row;
  if (claims.generation > confirmedGeneration) {
    await db.execute(
      `UPDATE sessions SET confirmed_generation = greatest(confirmed_generation, $generation)
       WHERE id = $sessionId`,
      claims,
    );
  }
  return user;
}

/**
 * The previous refresh token is a retry, not a theft, while nobody has used its successor (the
 * response was lost) and just after a rotation (a timed-out request arrived late).
 */
function isRetry(session, generation, now) {
  const isSuccessorUnused = session.confirmedGeneration < session.generation;
  const isWithinGrace = differenceInSeconds(now, session.rotatedAt) < ROTATION_GRACE_SECONDS;
  return generation === session.generation - 1 && (isSuccessorUnused || isWithinGrace);
}

async function rotateSession({ db, clock }, { sessionId, generation }, transaction) {
  const now = clock.now();
  const session = await db.Session.findByPk(sessionId, { lock: true, transaction });
  if (!session) return null;

  if (generation === session.generation) {
    return session.update({ generation: generation + 1, ...buildLifetime(now) }, { transaction });
  }
  if (isRetry(session, generation, now)) return session;

  await session.destroy({ transaction });
  return null;
}

/** Exchanges a refresh token for the next token pair. Reusing a spent token ends the session. */
export async function refreshSession(context, refreshToken) {
  const { db } = context;
  const claims = await verifyRefreshToken(context, refreshToken);
  if (!claims) throw createExpiredError();

  const session = await db.runTransaction((transaction) =>
    rotateSession(context, claims, transaction),
  );
  if (!session) throw createExpiredError();
  return issueTokens(context, claims, session);
}

/** Ends the session of `refreshToken`, if there is one. */
export async function endSession(context, refreshToken) {
  const claims = await verifyRefreshToken(context, refreshToken);
  if (claims) await context.db.Session.destroy({ where: { id: claims.sessionId } });
}
