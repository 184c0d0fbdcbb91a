import { arca } from './arca.js';
import { clien } from './clien.js';
import { dealbada } from './dealbada.js';
import { eomisae } from './eomisae.js';
import { ppomppu } from './ppomppu.js';
import { quasarzone } from './quasarzone.js';
import { ruliweb } from './ruliweb.js';

/**
 * The URLs and markup of one simulated community.
 *
 * @typedef {object} Site
 * @property {string} hostname
 * @property {string[]} sections
 * @property {number} pageSize
 * @property {string} [charset]
 * @property {string} [robots] The text of robots.txt. Without it, that URL answers 404.
 * @property {(url: URL) => Route | undefined} matchRoute
 * @property {(posts: object[], view: { now: Date, page: number }) => object} renderList
 * @property {(post: object) => object} renderPost
 * @property {{ status: number, content: object }} deletedPage
 *
 * @typedef {object} Route
 * @property {'list' | 'feed' | 'post' | 'comments' | 'link'} kind
 * @property {string} [section]
 * @property {string} [page]
 * @property {string} [postId]
 */

/** @type {Record<string, Site>} */
export const SITES = { ppomppu, ruliweb, clien, quasarzone, arca, eomisae, dealbada };
