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

export const httpServerConfigShape = {
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(4000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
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
