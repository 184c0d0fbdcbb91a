import { z } from 'zod';
import { baseConfigShape, httpServerConfigShape } from './core/config.js';
import { feedConfigShape } from './deals/config.js';

export const cliConfigSchema = z.object(baseConfigShape);

export const apiConfigSchema = z.object({
  ...baseConfigShape,
  ...httpServerConfigShape,
  ...feedConfigShape,
});

export const workerConfigSchema = z.object({
  ...baseConfigShape,
});
