import { findKey } from 'es-toolkit';
import { Router } from 'express';
import { FAULTS } from '../faults.js';
import { markup } from '../markup.js';
import { createPostStore } from './postStore.js';
import { encodeDocument, renderFeed } from './rendering.js';
import { SITES } from './sites.js';

const RENAMED_ROWS = 'renamed-rows';

export const BOARD_FAULTS = [...Object.keys(FAULTS), RENAMED_ROWS];

function renameClassesAndIds(body) {
  const renameAttribute = (attribute, name, value) =>
    ` ${name}="${value.replace(/\S+/g, 'next-$&')}"`;
  const html = body.toString('latin1').replace(/ (class|id)="([^"]*)"/g, renameAttribute);
  return Buffer.from(html, 'latin1');
}

function sendDocument(response, site, body) {
  response.type(`text/html; charset=${site.charset ?? 'utf-8'}`).send(body);
}

function sendPost(response, { site, route }, post) {
  if (!post) {
    // A post from before a restart is unknown, but must not be reported as deleted.
    sendDocument(response, site, encodeDocument(site, markup`<p>시뮬레이터에 없는 글입니다.</p>`));
  } else if (post.status === 'deleted') {
    const { status, content } = site.deletedPage;
    sendDocument(response.status(status), site, encodeDocument(site, content));
  } else if (route.kind === 'comments') {
    response.json(site.renderComments(post));
  } else if (route.kind === 'link') {
    response.redirect(post.shopUrl);
  } else {
    sendDocument(response, site, encodeDocument(site, site.renderPost(post)));
  }
}

/** Simulates the seven communities. See `createPostStore` for the methods that change posts. */
export function createBoardSimulator({ clock }) {
  const { clearPosts, ...store } = createPostStore({ clock });
  const faults = new Map();

  function sendList(response, { board, site, route }, fault) {
    const page = Number(route.page ?? 1);
    const posts = store
      .listPosts(board, route.section)
      .slice((page - 1) * site.pageSize, page * site.pageSize);
    if (route.kind === 'feed') {
      const publicPosts = posts.filter((post) => !post.isLocked);
      response.type('xml').send(String(renderFeed(publicPosts, site.buildPostUrl)));
      return;
    }
    const body = encodeDocument(site, site.renderList(posts, { now: clock.now(), page }));
    sendDocument(response, site, fault === RENAMED_ROWS ? renameClassesAndIds(body) : body);
  }

  function findFault(board, route) {
    const { fault, isAffected } = faults.get(board) ?? {};
    return isAffected?.(route) ? fault : undefined;
  }

  function handleRequest(request, response, next) {
    const board = findKey(SITES, ({ hostname }) => hostname === request.hostname);
    const site = SITES[board];
    if (request.path === '/robots.txt' && site?.robots) {
      return response.type('text').send(site.robots);
    }
    const route = site?.matchRoute(new URL(request.originalUrl, `https://${site.hostname}`));
    if (!route) return next();

    const fault = findFault(board, route);
    if (fault in FAULTS) return FAULTS[fault](request, response);
    const { postId } = route;
    if (postId) return sendPost(response, { site, route }, store.findPost({ board, postId }));
    return sendList(response, { board, site, route }, fault);
  }

  /** Makes `board` answer with one of `BOARD_FAULTS` on each route for which `isAffected`. */
  function breakBoard(board, fault, isAffected = () => true) {
    if (!BOARD_FAULTS.includes(fault)) {
      throw new Error(`Unknown fault=${fault}; expected one of ${BOARD_FAULTS.join(', ')}`);
    }
    faults.set(board, { fault, isAffected });
  }

  function reset() {
    clearPosts();
    faults.clear();
  }

  return {
    ...store,
    router: Router().use(handleRequest),
    reset,
    breakBoard,
    repairBoard: (board) => faults.delete(board),
    getFault: (board) => faults.get(board)?.fault,
  };
}
