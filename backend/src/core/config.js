import { pickBy } from 'es-toolkit';
import { z } from 'zod';
import { OperatorError } from './errors.js';

export const portSchema = z.coerce.number().int().min(0).max(65535);

export const baseConfigShape = {
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'expected a PostgreSQL URL such as postgres://user:password@host:5432/salgak',
  }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
};

const createTimeoutSchema = (minimumMs) => z.coerce.number().pipe(z.int32().min(minimumMs));

export const httpServerConfigShape = {
  // Below the app's request timeout, so that the app receives a 503.
  DATABASE_TIMEOUT_MS: createTimeoutSchema(0).default(10_000),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(4000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
};

export const jobRunnerConfigShape = {
  DATABASE_TIMEOUT_MS: createTimeoutSchema(0).default(60_000),
  HEARTBEAT_TIMEOUT_MS: createTimeoutSchema(1000).default(60_000),
};

const describeMissingValue = (issue) => (issue.input === undefined ? 'is required' : undefined);

/** Validates environment variables against `schema`. A blank variable counts as unset. */
export function parseConfig(schema, environment) {
  const variables = pickBy(environment, (value) => String(value ?? '').trim() !== '');
  const result = schema.safeParse(variables, { error: describeMissingValue });
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new OperatorError(['Invalid configuration:', ...lines].join('\n'));
}
