import { passwordChangeSchema, profileSchema } from '@salgak/common/accounts';
import { Router } from 'express';
import { parseInput } from '../core/validation.js';
import { requireUser } from './authentication.js';
import { deleteAccount } from './deleteAccount.js';
import { consumeCode } from './oneTimeCodes.js';
import { setPassword } from './passwords.js';
import { serializeUser } from './serializer.js';
import { createAddressLimits } from './signInLimits.js';
import { updateProfile } from './users.js';

export function createAccountRouter(context) {
  const router = Router();
  const addressLimits = createAddressLimits(context);

  router.use('/me', requireUser(context));

  router.get('/me', (request, response) => {
    response.json(serializeUser(request.user));
  });

  router.patch('/me', async (request, response) => {
    const profile = parseInput(profileSchema, request.body);
    response.json(serializeUser(await updateProfile(context, request.user.id, profile)));
  });

  router.put('/me/password', async (request, response) => {
    const { id: userId, email, sessionId } = request.user;
    const { code, password } = parseInput(passwordChangeSchema, request.body);
    await consumeCode(context, { email, code });
    await addressLimits.resetAll(email);
    const user = await setPassword(context, { userId, password, keptSessionId: sessionId });
    response.json(serializeUser(user));
  });

  router.delete('/me', async (request, response) => {
    await deleteAccount(context, request.user.id);
    response.status(204).end();
  });

  return router;
}
