import { z } from 'zod';

export const feedConfigShape = {
  FEED_CACHE_TTL_MS: z.coerce.number().int().min(0).default(1000),
};
