import { z } from 'zod';

/** Creates the schema of a variable that holds values separated by commas or spaces, or "none". */
export function defineListVariable(valueSchema) {
  return z
    .string()
    .transform((text) => (text === 'none' ? [] : text.trim().split(/[\s,]+/)))
    .pipe(z.array(valueSchema));
}
