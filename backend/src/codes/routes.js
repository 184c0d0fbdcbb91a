import { CODE_KINDS } from '@salgak/common/codes';
import { Router } from 'express';
import { z } from 'zod';
import { parseInput } from '../core/validation.js';
import { findListedCodes } from './findCodes.js';
import { serializeCode } from './serializer.js';

export const codeQuerySchema = z.object({ kind: z.enum(CODE_KINDS).optional() });

export function createCodeRouter(context) {
  const router = Router();

  router.get('/codes', async (request, response) => {
    const codes = await findListedCodes(context, parseInput(codeQuerySchema, request.query));
    response.json({ items: codes.map(serializeCode) });
  });

  return router;
}
