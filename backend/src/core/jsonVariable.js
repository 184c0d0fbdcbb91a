import { z } from 'zod';

function parseJson(text, refinement) {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message quotes the value, which may hold a secret.
    refinement.addIssue('expected valid JSON');
    return z.NEVER;
  }
}

/** Creates the schema of an environment variable that holds JSON of the shape `schema`. */
export function defineJsonVariable(schema) {
  return z.string().transform(parseJson).pipe(schema);
}
