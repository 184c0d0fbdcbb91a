import { apiConfigSchema, workerConfigSchema } from '../backend/src/config.js';
import { parseConfig } from '../backend/src/core/config.js';

/** Values for the variables that production requires an operator to set. */
export const DEV_ENVIRONMENT = {
  AUTH_SECRET: 'development-secret-that-protects-nothing',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'no-reply@salgak.example',
  CRAWLER_CONTACT: 'crawler@salgak.example',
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
