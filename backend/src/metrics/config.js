import { z } from 'zod';
import { portSchema } from '../core/config.js';

export const metricsConfigShape = {
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.default(9464),
};
