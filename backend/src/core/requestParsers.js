import querystring from 'node:querystring';
import { omitBy } from 'es-toolkit';
import express from 'express';
import { ValidationError } from './errors.js';

const MAX_BODY_SIZE = '16kb';

// PostgreSQL can store neither NUL nor an unpaired surrogate.
function assertStorableText(value) {
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    throw new ValidationError('사용할 수 없는 문자가 들어 있어요.');
  }
}

/** Parses a query string. An empty parameter, as in `?cursor=&q=`, counts as absent. */
export function parseQueryString(text) {
  const query = querystring.parse(text ?? '');
  Object.values(query).flat().forEach(assertStorableText);
  return omitBy(query, (value) => value === '');
}

function reviveValue(key, value) {
  assertStorableText(value);
  return value;
}

// The body parser strips every property but the message from an error that a reviver throws.
function restoreValidationError(error, request, response, next) {
  next(error instanceof ValidationError ? new ValidationError(error.message) : error);
}

export const parseJsonBody = [
  express.json({ limit: MAX_BODY_SIZE, reviver: reviveValue }),
  restoreValidationError,
];
