import { codeActions } from './codeActions.js';
import { commentActions } from './commentActions.js';
import { dealActions } from './dealActions.js';
import { productActions } from './productActions.js';
import { reportActions } from './reportActions.js';

/**
 * A change that a moderator can make. The admin router is the only caller, and it logs each one.
 *
 * @typedef {object} Action
 * @property {string} name Its name in the action log.
 * @property {string} path Its POST route under /admin. Without `:id`, it creates its target.
 * @property {object} [inputShape] The zod shape of the request body.
 * @property {(context: object, input: object, transaction: object) => Promise<object | void>} apply
 *   `input` is the body plus the target's `id`. The result is logged along with the body.
 */

/** @type {Action[]} */
export const ACTIONS = [
  ...reportActions,
  ...commentActions,
  ...dealActions,
  ...productActions,
  ...codeActions,
];
