import { cloneDeep, flattenObject, pick } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { anyValueArbitrary, createSameKindArbitrary, MALFORMED_PARTS } from './values.js';

const ROLES = ['guest', 'user', 'moderator'];

function createFieldMutation(request, [fieldPath, validValue]) {
  const valueArbitrary = fc.oneof(
    { weight: 5, arbitrary: createSameKindArbitrary(validValue) },
    { weight: 3, arbitrary: anyValueArbitrary },
    // In a query, an array is a repeated parameter.
    { weight: 1, arbitrary: fc.constant([validValue, validValue]) },
  );
  return valueArbitrary.map((value) => set(cloneDeep(request), fieldPath, value));
}

/** Generates variants of a valid request, mostly with one field changed so that the rest passes. */
export function createRequestArbitrary(request) {
  const fields = Object.entries(flattenObject(pick(request, ['id', 'query', 'body'])));
  const mutationArbitrary = fc.oneof(
    ...fields.map((field) => createFieldMutation(request, field)),
    fc.constantFrom(...MALFORMED_PARTS).map((part) => ({ ...request, ...part })),
  );
  const roleArbitrary = fc.oneof(
    { weight: 2, arbitrary: fc.constant(request.role) },
    { weight: 1, arbitrary: fc.constantFrom(...ROLES) },
  );
  const arbitrary = fc
    .tuple(mutationArbitrary, roleArbitrary)
    .map(([mutation, role]) => ({ ...mutation, role }));
  return { arbitrary, fieldCount: fields.length };
}
