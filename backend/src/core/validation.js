import { z } from 'zod';
import { NotFoundError, ValidationError } from './errors.js';

const uuidSchema = z.guid();

function describeIssue({ path = [] }) {
  return path.length > 0
    ? `${path.join('.')} 값이 올바르지 않아요.`
    : '요청 형식이 올바르지 않아요.';
}

/** Parses request input. A schema's own messages take precedence over the generic one. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input ?? {}, { error: describeIssue });
  if (result.success) return result.data;

  const { issues } = result.error;
  const fields = issues.toReversed().map(({ path, message }) => [path.join('.'), message]);
  throw new ValidationError(issues[0].message, Object.fromEntries(fields));
}

/** Parses an id from a URL path. A malformed id names no resource, so it is a 404. */
export function parseId(value) {
  if (!uuidSchema.safeParse(value).success) throw new NotFoundError();
  return value.toLowerCase();
}
