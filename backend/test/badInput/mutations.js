import { cloneDeep, flattenObject, pick } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { anyValueArbitrary, createSameKindArbitrary, MALFORMED_PARTS } from './values.js';

const ROLES = ['guest', 'user', 'moderator'];
const OVERSIZED_BODY = JSON.stringify({ note: 'a'.repeat(50_000) });

const replaceField = (request, fieldPath, value) => set(cloneDeep(request), fieldPath, value);

/** Returns a `[path, value]` pair for the id, and for each leaf of the query and the body. */
export function listFields(request) {
  return Object.entries(flattenObject(pick(request, ['id', 'query', 'body'])));
}

/** Lists the variants of a valid request that are sent whatever the seed. */
export function listFixedMutations(request) {
  const fieldMutations = listFields(request).flatMap(([fieldPath, validValue]) => {
    // In a query, an array is a repeated parameter.
    const values = [`${validValue}\0`, '%', '😀', 2 ** 52, [validValue, validValue]];
    return values.map((value) => replaceField(request, fieldPath, value));
  });
  return [
    ...fieldMutations,
    ...ROLES.map((role) => ({ ...request, role })),
    { ...request, rawBody: OVERSIZED_BODY },
  ];
}

function createFieldMutationArbitrary(request, [fieldPath, validValue]) {
  return fc
    .oneof(createSameKindArbitrary(validValue), anyValueArbitrary)
    .map((value) => replaceField(request, fieldPath, value));
}

/** Generates variants of a valid request. One part changes, so that the rest passes validation. */
export function createMutationArbitrary(request) {
  const mutationArbitrary = fc.oneof(
    ...listFields(request).map((field) => createFieldMutationArbitrary(request, field)),
    fc.constantFrom(...MALFORMED_PARTS).map((part) => ({ ...request, ...part })),
  );
  const roleArbitrary = fc.oneof(
    { weight: 2, arbitrary: fc.constant(request.role) },
    { weight: 1, arbitrary: fc.constantFrom(...ROLES) },
  );
  return fc
    .tuple(mutationArbitrary, roleArbitrary)
    .map(([mutation, role]) => ({ ...mutation, role }));
}
