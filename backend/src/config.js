import { z } from 'zod';
import { accountConfigShape } from './accounts/config.js';
import { codeConfigShape } from './codes/config.js';
import { baseConfigShape, httpServerConfigShape, jobRunnerConfigShape } from './core/config.js';
import { fetcherConfigShape } from './core/http/config.js';
import { feedConfigShape } from './deals/config.js';
import { metricsConfigShape } from './metrics/config.js';
import { observationConfigShape } from './observations/config.js';
import { affiliateConfigShape } from './prices/config.js';
import { pushConfigShape } from './push/config.js';

export const cliConfigSchema = z.object(baseConfigShape);

export const apiConfigSchema = z.object({
  ...baseConfigShape,
  ...httpServerConfigShape,
  ...metricsConfigShape,
  ...feedConfigShape,
  ...affiliateConfigShape,
  ...accountConfigShape,
});

export const workerConfigSchema = z.object({
  ...baseConfigShape,
  ...jobRunnerConfigShape,
  ...metricsConfigShape,
  ...codeConfigShape,
  ...fetcherConfigShape,
  ...observationConfigShape,
  ...pushConfigShape,
});
