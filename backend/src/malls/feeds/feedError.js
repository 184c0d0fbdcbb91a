import { OperatorError } from '../../core/errors.js';

/** The feed as a whole is malformed or cut off. The rows that came before it are still valid. */
export class FeedError extends OperatorError {}
