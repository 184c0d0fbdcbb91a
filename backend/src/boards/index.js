import { arca } from './arca.js';
import { clien } from './clien.js';
import { dealbada } from './dealbada.js';
import { eomisae } from './eomisae.js';
import { ppomppu } from './ppomppu.js';
import { quasarzone } from './quasarzone.js';
import { ruliweb } from './ruliweb.js';

/**
 * Where one community keeps each field. `parseListPage` and `parsePostPage` validate and convert
 * what it finds, so `time` and `image` are the page's raw text, and `body` and `comments` are
 * cheerio selections.
 *
 * @typedef {object} Board
 * @property {object[]} sections Each has `listUrl`, and optionally `pageUrlPrefix`, `feedUrl` and
 *   `isDatedByFeed` (its list gives no time of day).
 * @property {(postId: string) => string} buildPostUrl
 * @property {string} rowSelector
 * @property {(row: object) => object | null} parseRow
 * @property {($: object) => object | null} parsePost
 * @property {($: object, status: number) => boolean} isDeletedPage
 *   Asked only about a page on which no post was found.
 * @property {{ buildUrl: Function, parseResponse: Function }} [commentApi]
 *   For a board whose post page does not contain the comments.
 */

/** @type {Record<string, Board>} Keyed by `sources.board`. */
export const BOARDS = { ppomppu, ruliweb, clien, quasarzone, arca, eomisae, dealbada };

export const BOARD_NAMES = Object.keys(BOARDS);

export function buildPostUrl(board, postId) {
  return BOARDS[board].buildPostUrl(postId);
}

/** Returns the URL against which a board's relative links resolve. */
export function getBaseUrl(board) {
  return BOARDS[board].sections[0].listUrl;
}
