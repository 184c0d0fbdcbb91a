import { apiConfigSchema, workerConfigSchema } from '../backend/src/config.js';
import { parseConfig } from '../backend/src/core/config.js';

/** Values for the variables that production requires an operator to set. */
export const DEV_ENVIRONMENT = {
  FEED_CACHE_TTL_MS: '0',
};

/** Builds one config that serves both the API and the worker, for development and tests. */
export function createDevConfig(overrides) {
  const environment = { ...DEV_ENVIRONMENT, ...overrides };
  return {
    ...parseConfig(apiConfigSchema, environment),
    ...parseConfig(workerConfigSchema, environment),
  };
}
