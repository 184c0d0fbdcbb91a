import { isDatabaseUnavailable } from './database.js';

/** A shutdown or a database outage says nothing about the work that it interrupts. */
export function isInterruption(error) {
  return error.name === 'AbortError' || isDatabaseUnavailable(error);
}
