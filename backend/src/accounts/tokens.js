import { addMinutes } from 'date-fns';
import { errors, jwtVerify, SignJWT } from 'jose';

export const ACCESS_TOKEN_LIFETIME_MINUTES = 15;

const ALGORITHM = 'HS256';
const ACCESS_AUDIENCE = 'salgak:access';
const REFRESH_AUDIENCE = 'salgak:refresh';

const getSigningKey = (config) => Buffer.from(config.AUTH_SECRET);

/** Signs the token pair of the session's current generation. */
export async function issueTokens({ config, clock }, { authSub }, session) {
  const signToken = (audience, expiresAt) =>
    new SignJWT({ sid: session.id, gen: session.generation })
      .setProtectedHeader({ alg: ALGORITHM })
      .setSubject(authSub)
      .setAudience(audience)
      .setExpirationTime(expiresAt)
      .sign(getSigningKey(config));

  const accessExpiresAt = addMinutes(clock.now(), ACCESS_TOKEN_LIFETIME_MINUTES);
  return {
    accessToken: await signToken(ACCESS_AUDIENCE, accessExpiresAt),
    refreshToken: await signToken(REFRESH_AUDIENCE, session.expiresAt),
  };
}

async function verifyToken({ config, clock }, token, audience) {
  try {
    const { payload } = await jwtVerify(token, getSigningKey(config), {
      algorithms: [ALGORITHM],
      audience,
      currentDate: clock.now(),
    });
    return { authSub: payload.sub, sessionId: payload.sid, generation: payload.gen };
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}

/** Returns `{ authSub, sessionId, generation }`, or null if the token is invalid or expired. */
export function verifyAccessToken(context, token) {
  return verifyToken(context, token, ACCESS_AUDIENCE);
}

export function verifyRefreshToken(context, token) {
  return verifyToken(context, token, REFRESH_AUDIENCE);
}
