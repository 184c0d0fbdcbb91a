import { Router } from 'express';
import { z } from 'zod';
import { requireUser } from '../accounts/authentication.js';
import { parseInput } from '../core/validation.js';
import { registerDevice, unregisterDevice } from './devices.js';

const MAX_TOKEN_LENGTH = 1024;

const deviceSchema = z.object({
  // An APNs token becomes part of a request path.
  pushInterestId: z
    .string()
    .max(MAX_TOKEN_LENGTH)
    .regex(/^[\w:-]+$/),
  platform: z.enum(['ios', 'android']),
});

export function createDeviceRouter(context) {
  const router = Router();
  const authenticate = requireUser(context);

  router.post('/devices', authenticate, async (request, response) => {
    const device = parseInput(deviceSchema, request.body);
    await registerDevice(context, request.user.sessionId, device);
    response.status(204).end();
  });

  router.delete('/devices/current', authenticate, async (request, response) => {
    await unregisterDevice(context, request.user.sessionId);
    response.status(204).end();
  });

  return router;
}
