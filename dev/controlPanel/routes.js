import express, { Router } from 'express';
import { z } from 'zod';
import { BOARD_NAMES } from '../../backend/src/boards/index.js';
import { parseInput } from '../../backend/src/core/validation.js';
import { renderControlPanel } from './page.js';

const LISTED_ROW_COUNT = 10;

const postSchema = z.object({ board: z.enum(BOARD_NAMES), title: z.string().trim().min(1) });

const takeLatest = (items) => items.slice(-LISTED_ROW_COUNT).reverse();

/** The dev page, which drives the simulated boards, and the fake push gateway's inbox. */
export function createControlPanelRouter({ context, simulator, inbox, pollBoards }) {
  const { boards } = simulator;
  const { pushes } = context.pushSender;
  const router = Router();

  function addAction(path, performAction) {
    router.post(path, express.urlencoded(), async (request, response) => {
      await performAction(request);
      response.redirect(303, '/dev');
    });
  }

  router.get('/', async (request, response) => {
    const sources = await context.db.Source.findAll({ order: ['id'], raw: true });
    const page = renderControlPanel({
      sources: sources.map((source) => ({ ...source, fault: boards.getFault(source.board) })),
      posts: boards.listPosts().slice(0, LISTED_ROW_COUNT),
      messages: takeLatest(inbox.messages),
      pushes: takeLatest(pushes),
    });
    response.send(String(page));
  });

  router.get('/page.css', (request, response) => {
    response.sendFile('page.css', { root: import.meta.dirname });
  });

  router.get('/pushes', (request, response) => {
    response.json({ items: pushes.filter(({ token }) => token === request.query.token) });
  });

  addAction('/polls', () => pollBoards());

  addAction('/posts', ({ body }) => {
    const { board } = boards.addPost(parseInput(postSchema, body));
    return pollBoards([board]);
  });

  addAction('/boards/:board/posts/:postId/end', ({ params }) => {
    boards.endPost(params);
    return pollBoards([params.board]);
  });

  addAction('/boards/:board/fault', ({ params: { board }, body: { fault } }) =>
    fault ? boards.breakBoard(board, fault) : boards.repairBoard(board),
  );

  return router;
}
