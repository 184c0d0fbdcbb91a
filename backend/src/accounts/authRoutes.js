import {
  CODE_LIFETIME_MINUTES,
  CODE_RESEND_SECONDS,
  codeRequestSchema,
  codeSignInSchema,
  passwordResetSchema,
  passwordSignInSchema,
} from '@salgak/common/accounts';
import { minutesToSeconds } from 'date-fns';
import { Router } from 'express';
import { z } from 'zod';
import { parseInput } from '../core/validation.js';
import { consumeCode, issueCode } from './oneTimeCodes.js';
import { setPassword, signInWithPassword } from './passwords.js';
import { serializeSession } from './serializer.js';
import { endSession, refreshSession, startSession } from './sessions.js';
import { createAddressLimits, createClientLimits } from './signInLimits.js';
import { findOrCreateUser } from './users.js';

const refreshTokenSchema = z.object({ refreshToken: z.string() });

export function createAuthRouter(context) {
  const router = Router();
  const addressLimits = createAddressLimits(context);
  const { limitCodeRequests, limitSignInAttempts } = createClientLimits(context);

  async function authenticateWithCode({ email, code }) {
    await consumeCode(context, { email, code });
    await addressLimits.resetAll(email);
    return findOrCreateUser(context, email);
  }

  router.post('/auth/otp/request', limitCodeRequests, async (request, response) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    await addressLimits.consumeCodeRequest(email);
    try {
      await issueCode(context, email);
    } catch (error) {
      await addressLimits.refundCodeRequest(email);
      throw error;
    }
    response.json({
      expiresInSeconds: minutesToSeconds(CODE_LIFETIME_MINUTES),
      resendInSeconds: CODE_RESEND_SECONDS,
    });
  });

  router.post('/auth/otp/verify', limitSignInAttempts, async (request, response) => {
    const user = await authenticateWithCode(parseInput(codeSignInSchema, request.body));
    response.json(serializeSession({ user, tokens: await startSession(context, user) }));
  });

  router.post('/auth/login', limitSignInAttempts, async (request, response) => {
    const { email, password } = parseInput(passwordSignInSchema, request.body);
    await addressLimits.consumePasswordAttempt(email);
    const session = await signInWithPassword(context, { email, password });
    await addressLimits.resetAll(email);
    response.json(serializeSession(session));
  });

  router.post('/auth/password/reset', limitSignInAttempts, async (request, response) => {
    const { email, code, password } = parseInput(passwordResetSchema, request.body);
    const { id: userId } = await authenticateWithCode({ email, code });
    const user = await setPassword(context, { userId, password });
    response.json(serializeSession({ user, tokens: await startSession(context, user) }));
  });

  router.post('/auth/refresh', async (request, response) => {
    const { refreshToken } = parseInput(refreshTokenSchema, request.body);
    response.json(await refreshSession(context, refreshToken));
  });

  router.post('/auth/logout', async (request, response) => {
    const { refreshToken } = parseInput(refreshTokenSchema, request.body);
    await endSession(context, refreshToken);
    response.status(204).end();
  });

  return router;
}
